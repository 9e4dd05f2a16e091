import {useState} from 'react';
import {useApiQuery} from '../../../api/hooks';
import {Button} from '../../../components/controls/Button';
import {PillGroup, PillScroller} from '../../../components/controls/Pill';
import {Screen} from '../../../components/layout/Screen';
import {QueryContent} from '../../../components/status/QueryContent';
import {buildCaseFilter, EMPTY_CASE_FILTER, isFilterActive} from '../../../domain/cases/caseFilter';
import {describeStanding} from '../../../domain/progress/roster';
import {getSemiannualRange} from '../../../domain/reports/reportPeriod';
import {listOptions} from '../../../domain/text/labels';
import {useIsWideLayout} from '../../../theme/theme';
import {ExportButton} from '../../exports/ExportButton';
import {useServerExport} from '../../exports/useServerExport';
import {FellowSignedLogs} from '../../signedLogs/staff/FellowSignedLogs';
import {shareFellowCases, shareReviewReport} from '../staffExports';
import {FellowActivities, hasActivities} from './FellowActivities';
import {FellowCases, hasCases} from './FellowCases';
import {FellowLeaves} from './FellowLeaves';
import {FellowStats} from './FellowStats';
import {StaffSummarySheet} from './StaffSummarySheet';

const SECTION_OPTIONS = listOptions({
  cases: 'Cases',
  stats: 'Stats',
  activities: 'Activities',
  leave: 'Leave',
  signed: 'Signed logs',
});

function ExportCsvButton({overview, filter}) {
  const [runExport, isExporting] = useServerExport();
  return (
    <ExportButton
      label={isFilterActive(filter) ? 'Export results as CSV' : 'Export CSV'}
      isExporting={isExporting}
      onPress={() => runExport(shareFellowCases(overview, filter))}
    />
  );
}

function ReviewReportButton({overview: {log, today}, isCompact}) {
  const [runExport, isExporting] = useServerExport();
  return (
    <Button
      label="Review report"
      icon="file-account-outline"
      isCompact={isCompact}
      isLoading={isExporting}
      onPress={() => runExport(shareReviewReport(log.fellow, getSemiannualRange(log.fellow.fellowship, today)))}
    />
  );
}

/** The params `attendingKey`, `from` and `to` set the initial filter of the case log. */
export function FellowScreen({navigation, route: {params}}) {
  const {fellowId, attendingKey = null, from = null, to = null} = params;
  const section = SECTION_OPTIONS.find((option) => option.value === params.section)?.value ?? 'cases';
  const isWide = useIsWideLayout();
  const [filter, setFilter] = useState({...EMPTY_CASE_FILTER, attendingKey, from, to});
  const [activityType, setActivityType] = useState(null);
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);
  const query = useApiQuery('/oversight/fellows/{fellowId}', {path: {fellowId}});
  const overview = query.currentData;

  const showSection = (name) => navigation.setParams({section: name});

  function openCases(filterParams) {
    setFilter(buildCaseFilter(filterParams));
    showSection('cases');
  }

  function openActivities(type) {
    setActivityType(type);
    showSection('activities');
  }

  if (!overview) {
    return (
      <Screen title="Fellow" width="full" onRefresh={query.refetch}>
        <QueryContent query={query} />
      </Screen>
    );
  }

  const {log, history, today} = overview;
  const hasOwnList = section === 'cases' || (section === 'activities' && hasActivities(history));
  const actions = (
    <>
      <ExportButton label="Share PDF" icon="file-chart-outline" onPress={() => setIsSummaryOpen(true)} />
      {section === 'cases' && hasCases(log) && <ExportCsvButton overview={overview} filter={filter} />}
      {isWide && <ReviewReportButton isCompact overview={overview} />}
    </>
  );
  return (
    <Screen
      title={log.fellow.name}
      eyebrow={describeStanding(log.fellow, today)}
      width="full"
      actions={actions}
      isScrollable={!hasOwnList}
      floatingAction={!isWide && <ReviewReportButton overview={overview} />}
      onRefresh={query.refetch}>
      <PillScroller>
        <PillGroup label="Section" options={SECTION_OPTIONS} value={section} onChange={showSection} />
      </PillScroller>
      {section === 'cases' && <FellowCases overviewQuery={query} filter={filter} onChangeFilter={setFilter} />}
      {section === 'stats' && (
        <QueryContent query={query}>
          {() => <FellowStats overview={overview} onOpenCases={openCases} onOpenActivities={openActivities} />}
        </QueryContent>
      )}
      {section === 'activities' && (
        <QueryContent query={query}>
          {() => (
            <FellowActivities
              overview={overview}
              type={activityType}
              onChangeType={setActivityType}
              onRefresh={query.refetch}
            />
          )}
        </QueryContent>
      )}
      {section === 'leave' && <QueryContent query={query}>{() => <FellowLeaves overview={overview} />}</QueryContent>}
      {section === 'signed' && <FellowSignedLogs fellowId={fellowId} />}
      {isSummaryOpen && (
        <StaffSummarySheet
          overview={overview}
          filter={section === 'cases' ? filter : EMPTY_CASE_FILTER}
          onDismiss={() => setIsSummaryOpen(false)}
        />
      )}
    </Screen>
  );
}
