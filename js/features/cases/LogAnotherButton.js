import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Button} from '../../components/controls/Button';
import {parseDate} from '../../domain/calendar/dates';
import {validateRecordDate} from '../../domain/cases/caseValidation';
import {selectToday} from '../../state/deviceSlice';
import {selectFellowship} from '../../sync/accountSelectors';
import {useIsNarrowLayout} from '../../theme/layout';
import {useIsWideLayout} from '../../theme/theme';
import {SPACING} from '../../theme/tokens';

/** Replaces Case detail with a new form. An earlier `date` is kept, for that day's other cases. */
export function LogAnotherButton({date}) {
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const isNarrow = useIsNarrowLayout();
  const today = useSelector(selectToday);
  const fellowship = useSelector(selectFellowship);
  const keepsDate = date < today && !validateRecordDate(date, fellowship, today);
  return (
    <Button
      label={keepsDate ? `Another for ${parseDate(date).format('MMM D')}` : 'Log another'}
      icon={isNarrow ? undefined : 'plus'}
      onPress={() => navigation.replace('LogCase', keepsDate ? {date} : undefined)}
      style={!isWide && styles.phoneButton}
    />
  );
}

const styles = StyleSheet.create({phoneButton: {flex: 1, paddingHorizontal: SPACING.xs}});
