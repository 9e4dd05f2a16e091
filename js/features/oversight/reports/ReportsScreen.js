import {StyleSheet} from 'react-native';
import {Avatar, Thumbnail} from '../../../components/content/Thumbnail';
import {Button} from '../../../components/controls/Button';
import {RowGroup} from '../../../components/layout/Card';
import {Columns, Row, Stack} from '../../../components/layout/Layout';
import {Screen} from '../../../components/layout/Screen';
import {ListRow, ValueRow} from '../../../components/lists/ListRow';
import {EmptyState} from '../../../components/status/EmptyState';
import {QueryContent} from '../../../components/status/QueryContent';
import {SkeletonCard, SkeletonRows} from '../../../components/status/Skeleton';
import {computeInsights} from '../../../domain/progress/insights';
import {countBothRoles, sumRoleCounts} from '../../../domain/progress/logSummary';
import {describeStanding} from '../../../domain/progress/roster';
import {listProgramTotals} from '../../../domain/reports/programTotals';
import {formatCount, joinDetails} from '../../../domain/text/formatting';
import {usePermission} from '../../../session/usePermission';
import {useIsNarrowLayout} from '../../../theme/layout';
import {SPACING} from '../../../theme/tokens';
import {useServerExport} from '../../exports/useServerExport';
import {shareCohortReport, shareReviewReport} from '../staffExports';
import {useInsightsQuery} from '../useInsightsQuery';
import {usePeriodPicker} from '../usePeriodPicker';

function CohortReportCard({logs, range}) {
  const [runExport, isExporting] = useServerExport();
  return (
    <RowGroup>
      <ListRow
        leading={<Thumbnail icon="file-chart-outline" />}
        title="Cohort report"
        subtitle="Totals, each fellow’s requirement progress, case mix and attendings"
      />
      {listProgramTotals(computeInsights(logs)).map(([label, value]) => (
        <ValueRow key={label} label={label} value={value} />
      ))}
      <Stack style={styles.footer}>
        <Button
          label="Create cohort PDF"
          icon="export-variant"
          isDisabled={logs.length === 0}
          isLoading={isExporting}
          onPress={() => runExport(shareCohortReport(range))}
        />
      </Stack>
    </RowGroup>
  );
}

function ReviewRow({log: {fellow, period}, range, today}) {
  const [runExport, isExporting] = useServerExport();
  const hasAvatar = !useIsNarrowLayout();
  const caseCount = countBothRoles(sumRoleCounts(period.procedureCounts));
  return (
    <ListRow
      leading={hasAvatar && <Avatar name={fellow.name} />}
      title={fellow.name}
      subtitle={joinDetails(describeStanding(fellow, today), formatCount(caseCount, 'case'))}
      action={
        <Button
          isCompact
          label="PDF"
          accessibilityLabel={`Review PDF for ${fellow.name}`}
          icon="export-variant"
          variant="subtle"
          isLoading={isExporting}
          onPress={() => runExport(shareReviewReport(fellow, range))}
        />
      }
    />
  );
}

function ReviewReportsCard({logs, range, today}) {
  const description = usePermission('review_feedback')
    ? 'Progress, gaps, projected completion, autonomy trend and comments'
    : 'Progress, gaps and projected completion. Only a director’s copy has feedback.';
  return (
    <RowGroup>
      <ListRow leading={<Thumbnail icon="file-account-outline" />} title="Fellow reviews" subtitle={description} />
      {logs.map((log) => (
        <ReviewRow key={log.fellow.id} log={log} range={range} today={today} />
      ))}
      {logs.length === 0 && (
        <EmptyState
          isCompact
          icon="account-group-outline"
          title="No fellows in this period"
          message="Choose dates when a fellow was in training."
        />
      )}
    </RowGroup>
  );
}

function ReportsSkeleton() {
  return (
    <Columns>
      <SkeletonCard height={280} />
      <SkeletonRows />
    </Columns>
  );
}

export function ReportsScreen() {
  const {query, today, range, setRange} = useInsightsQuery('Last 6 months');
  const {periodPill, periodSheet} = usePeriodPicker({range, today, onChange: setRange});
  return (
    <Screen title="Reports" width="full" onRefresh={query.refetch}>
      <Row>{periodPill}</Row>
      <QueryContent query={query} skeleton={<ReportsSkeleton />}>
        {({logs}) => (
          <Columns>
            <CohortReportCard logs={logs} range={range} />
            <ReviewReportsCard logs={logs} range={range} today={today} />
          </Columns>
        )}
      </QueryContent>
      {periodSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({footer: {padding: SPACING.lg}});
