import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {Button} from '../../components/controls/Button';
import {selectProcedureLookup} from '../../sync/recordSelectors';
import {useIsNarrowLayout} from '../../theme/layout';

export function RepeatButton({record}) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const getProcedure = useSelector(selectProcedureLookup);
  return (
    <Button
      isCompact
      label="Repeat"
      accessibilityLabel={`Repeat ${getProcedure(record.procedureId).name}`}
      icon={isNarrow ? undefined : 'repeat'}
      variant="subtle"
      // `pop` returns to the form if Recents was opened from it.
      onPress={() => navigation.navigate('LogCase', {repeat: record.id}, {pop: true})}
    />
  );
}
