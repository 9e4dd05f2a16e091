import {useCallback, useState} from 'react';
import {combineQueries} from '../../../api/combineQueries';
import {useApiPages} from '../../../api/hooks';
import {CaseRow} from '../../../components/cases/CaseRow';
import {StaffCaseRow} from '../../../components/cases/StaffCaseRow';
import {useDebouncedValue} from '../../../components/hooks/useDebouncedValue';
import {PagedDayList} from '../../../components/lists/PagedDayList';
import {EmptyState} from '../../../components/status/EmptyState';
import {getSurgeryDate} from '../../../domain/cases/caseFields';
import {useIsStaffTableLayout} from '../../../theme/layout';
import {CaseFilterBar, NoMatchingCases} from '../../cases/CaseFilterBar';
import {CaseSheet} from '../CaseSheet';

export const hasCases = (log) => log.summary.procedureCounts.length > 0;

function FellowCaseRow({record, onPress}) {
  const rowProps = {record, procedure: record.procedure, onPress};
  return useIsStaffTableLayout() ? (
    <StaffCaseRow {...rowProps} personName={record.attendingName} />
  ) : (
    <CaseRow {...rowProps} />
  );
}

function NoCases() {
  return <EmptyState title="No cases yet" message="Cases appear here as this fellow logs them." />;
}

/** A fellow's read-only case log. `overviewQuery` has loaded. */
export function FellowCases({overviewQuery, filter, onChangeFilter}) {
  const {log, today} = overviewQuery.currentData;
  const [openCase, setOpenCase] = useState(null);
  const sentFilter = {...filter, query: useDebouncedValue(filter.query)};
  const casesQuery = useApiPages(
    '/oversight/fellows/{fellowId}/cases/search',
    {path: {fellowId: log.fellow.id}},
    {body: sentFilter},
  );
  const renderRow = useCallback((record) => <FellowCaseRow record={record} onPress={() => setOpenCase(record)} />, []);
  return (
    <>
      {hasCases(log) && (
        <CaseFilterBar
          filter={filter}
          today={today}
          attendingCounts={log.summary.attendingCounts}
          resultCount={sentFilter.query === filter.query ? casesQuery.currentData?.pages[0].totalCount : undefined}
          onChange={onChangeFilter}
        />
      )}
      <PagedDayList
        // A new filter gets a new list, which starts at its top.
        key={JSON.stringify(sentFilter)}
        listQuery={casesQuery}
        query={combineQueries(casesQuery, overviewQuery)}
        today={today}
        getDate={getSurgeryDate}
        renderRow={renderRow}
        emptyState={hasCases(log) ? <NoMatchingCases /> : <NoCases />}
      />
      {openCase && <CaseSheet record={openCase} today={today} onDismiss={() => setOpenCase(null)} />}
    </>
  );
}
