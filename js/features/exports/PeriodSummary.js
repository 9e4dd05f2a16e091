import {Text} from '../../components/content/Text';
import {Stack} from '../../components/layout/Layout';
import {formatLongPeriod} from '../../domain/documents/periods';
import {formatCount, joinDetails} from '../../domain/text/formatting';

/** States what a document will cover. `log` is `{cases, activities}`. */
export function PeriodSummary({period, log: {cases, activities}}) {
  const activityText = activities.length > 0 && formatCount(activities.length, 'activity', 'activities');
  return (
    <Stack gap="none">
      <Text role="status" weight="semibold" align="center">
        {joinDetails(formatCount(cases.length, 'case'), activityText)}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {formatLongPeriod(period)}
      </Text>
    </Stack>
  );
}
