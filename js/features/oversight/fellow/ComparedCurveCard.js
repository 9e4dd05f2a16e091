import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import {useApiQuery} from '../../../api/hooks';
import {LegendItem} from '../../../components/charts/LegendItem';
import {Text} from '../../../components/content/Text';
import {SwitchRow} from '../../../components/controls/SwitchRow';
import {Row, Stack} from '../../../components/layout/Layout';
import {QueryContent} from '../../../components/status/QueryContent';
import {SkeletonBlock} from '../../../components/status/Skeleton';
import {parseDate} from '../../../domain/calendar/dates';
import {compareWithEarlierFellows} from '../../../domain/progress/curves';
import {formatNumber, joinDetails} from '../../../domain/text/formatting';
import {getSeriesColor, SPACING} from '../../../theme/tokens';
import {CurveCard} from '../../stats/curve/CurveCard';

function LegendRow({color, label, count}) {
  return (
    <Row spread accessible role="img" aria-label={`${label}: ${formatNumber(count)}`}>
      <LegendItem color={color} label={label} />
      <Text weight="semibold">{formatNumber(count)}</Text>
    </Row>
  );
}

function ComparisonLegend({fellowName, count, comparison: {monthNumber, curves}}) {
  if (curves.length === 0) {
    return <Text color="textMuted">No earlier fellow in Plana has a log that reaches month {monthNumber}.</Text>;
  }
  return (
    <Stack gap="xs">
      <Text variant="caption" weight="semibold">
        At the same point in month {monthNumber} of training
      </Text>
      <LegendRow color="chartPrimary" label={fellowName} count={count} />
      {curves.map(({fellow, ...curve}, index) => (
        <LegendRow
          key={fellow.id}
          color={getSeriesColor(index)}
          label={joinDetails(fellow.name, `Class of ${parseDate(fellow.fellowship.end).year()}`)}
          count={curve.count}
        />
      ))}
    </Stack>
  );
}

/** A CurveCard of `fellow`, to which staff can add the curves of the program's earlier fellows. */
export function ComparedCurveCard({fellow, today, progress, figures, ...props}) {
  const {id: fellowId, name, fellowship} = fellow;
  const [isComparing, setIsComparing] = useState(false);
  const query = useApiQuery('/oversight/fellows/{fellowId}/earlier-fellows', {path: {fellowId}}, {skip: !isComparing});
  const earlierFellows = isComparing ? query.currentData?.items : undefined;
  const comparison = useMemo(
    () =>
      earlierFellows && compareWithEarlierFellows(earlierFellows, progress, fellowship, {date: figures.date, today}),
    [earlierFellows, progress, fellowship, figures.date, today],
  );
  return (
    <CurveCard
      {...props}
      progress={progress}
      figures={figures}
      fellowship={fellowship}
      earlierCurves={comparison?.curves}>
      <Divider style={styles.divider} />
      <Stack style={styles.switchRow}>
        <SwitchRow title="Compare with earlier fellows" value={isComparing} onChange={setIsComparing} />
      </Stack>
      {isComparing && (
        <QueryContent query={query} skeleton={<SkeletonBlock height={64} />}>
          {() => <ComparisonLegend fellowName={name} count={progress.count} comparison={comparison} />}
        </QueryContent>
      )}
    </CurveCard>
  );
}

const styles = StyleSheet.create({
  divider: {marginTop: SPACING.xs},
  switchRow: {marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm},
});
