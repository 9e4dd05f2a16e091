import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {Button} from '../../components/controls/Button';
import {selectProcedureLookup} from '../../sync/recordSelectors';
import {useIsNarrowLayout} from '../../theme/layout';

export function RepeatButton({record}) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const getProcedure = useSelector(selectProcedureLookup);

  function repeatCase() {
    // `pop` returns to the form that opened Recents. With `pop`, the router would not open a preloaded form.
    const isFormOpen = navigation.getState().routes.some(({name}) => name === 'LogCase');
    navigation.navigate('LogCase', {repeat: record.id}, {pop: isFormOpen});
  }

  return (
    <Button
      isCompact
      label="Repeat"
      accessibilityLabel={`Repeat ${getProcedure(record.procedureId).name}`}
      icon={isNarrow ? undefined : 'repeat'}
      variant="subtle"
      onPress={repeatCase}
    />
  );
}
