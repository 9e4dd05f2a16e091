import {useState} from 'react';
import {useApiQuery} from '../../../api/hooks';
import {Button, IconButton} from '../../../components/controls/Button';
import {PillGroup, PillScroller} from '../../../components/controls/Pill';
import {Screen} from '../../../components/layout/Screen';
import {QueryContent} from '../../../components/status/QueryContent';
import {buildCaseFilter, EMPTY_CASE_FILTER, isFilterActive} from '../../../domain/cases/caseFilter';
import {describeStanding} from '../../../domain/progress/roster';
import {getSemiannualRange} from '../../../domain/reports/reportPeriod';
import {listOptions} from '../../../domain/text/labels';
import {useIsWideLayout} from '../../../theme/theme';
import {FellowSignedLogs} from '../../signedLogs/staff/FellowSignedLogs';
import {shareFellowCases, shareReviewReport, useStaffExport} from '../staffExports';
import {FellowActivities} from './FellowActivities';
import {FellowCases, hasCases} from './FellowCases';
import {FellowLeaves} from './FellowLeaves';
import {FellowStats} from './FellowStats';
import {SummaryPdfButton} from './SummaryPdfButton';

const SECTION_OPTIONS = listOptions({
  cases: 'Cases',
  stats: 'Stats',
  activities: 'Activities',
  leave: 'Leave',
  signed: 'Signed logs',
});

function ExportCsvButton({overview, filter}) {
  const [runExport, isExporting] = useStaffExport();
  const buttonProps = {
    label: isFilterActive(filter) ? 'Export results as CSV' : 'Export CSV',
    icon: 'export-variant',
    onPress: () => runExport(shareFellowCases(overview, filter)),
  };
  return useIsWideLayout() ? (
    <Button isCompact variant="outlined" isLoading={isExporting} {...buttonProps} />
  ) : (
    <IconButton isDisabled={isExporting} {...buttonProps} />
  );
}

function ReviewReportButton({overview: {log, today}, isCompact}) {
  const [runExport, isExporting] = useStaffExport();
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
  const query = useApiQuery('/oversight/fellows/{fellowId}', {path: {fellowId}});
  const overview = query.currentData;

  const showSection = (name) => navigation.setParams({section: name});

  function openCases(filterParams) {
    setFilter(buildCaseFilter(filterParams));
    showSection('cases');
  }

  if (!overview) {
    return (
      <Screen title="Fellow" width="full" onRefresh={query.refetch}>
        <QueryContent query={query} />
      </Screen>
    );
  }

  const {log, today} = overview;
  const actions = (
    <>
      <SummaryPdfButton overview={overview} filter={section === 'cases' ? filter : EMPTY_CASE_FILTER} />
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
      isScrollable={section !== 'cases' && section !== 'activities'}
      floatingAction={!isWide && <ReviewReportButton overview={overview} />}
      onRefresh={query.refetch}>
      <PillScroller>
        <PillGroup label="Section" options={SECTION_OPTIONS} value={section} onChange={showSection} />
      </PillScroller>
      {section === 'cases' && <FellowCases overviewQuery={query} filter={filter} onChangeFilter={setFilter} />}
      {section === 'stats' && (
        <QueryContent query={query}>
          {() => (
            <FellowStats
              overview={overview}
              onOpenCases={openCases}
              onOpenActivities={() => showSection('activities')}
            />
          )}
        </QueryContent>
      )}
      {section === 'activities' && <FellowActivities overviewQuery={query} />}
      {section === 'leave' && <QueryContent query={query}>{() => <FellowLeaves overview={overview} />}</QueryContent>}
      {section === 'signed' && <FellowSignedLogs fellowId={fellowId} />}
    </Screen>
  );
}
