import {useCallback, useState} from 'react';
import {useApiPages} from '../../../api/hooks';
import {EmptyState} from '../../../components/EmptyState';
import {useDebouncedValue} from '../../../components/useDebouncedValue';
import {isFilterActive} from '../../../domain/caseFilter';
import {CaseFilterBar, NoMatchingCases} from '../../cases/CaseFilterBar';
import {CaseSheet} from '../CaseSheet';
import {FellowCaseRow} from './FellowCaseRow';
import {PagedDayList} from './PagedDayList';

const getSurgeryDate = (record) => record.surgeryDate;

function NoCases() {
  return <EmptyState isCompact title="No cases yet" message="Cases appear here as this fellow logs them." />;
}

/** A fellow's read-only case log. */
export function FellowCases({log: {fellow, summary}, today, filter, onChangeFilter}) {
  const [openCase, setOpenCase] = useState(null);
  const sentFilter = {...filter, query: useDebouncedValue(filter.query)};
  const query = useApiPages(
    '/oversight/fellows/{fellowId}/cases/search',
    {path: {fellowId: fellow.id}},
    {body: sentFilter},
  );
  const renderRow = useCallback((record) => <FellowCaseRow record={record} onPress={() => setOpenCase(record)} />, []);
  return (
    <>
      <CaseFilterBar
        filter={filter}
        today={today}
        attendingCounts={summary.attendingCounts}
        resultCount={sentFilter.query === filter.query ? query.currentData?.pages[0].totalCount : undefined}
        onChange={onChangeFilter}
      />
      <PagedDayList
        // A new filter gets a new list, which starts at its top.
        key={JSON.stringify(sentFilter)}
        query={query}
        today={today}
        getDate={getSurgeryDate}
        renderRow={renderRow}
        ListEmptyComponent={isFilterActive(sentFilter) ? NoMatchingCases : NoCases}
      />
      {openCase && <CaseSheet record={openCase} today={today} onDismiss={() => setOpenCase(null)} />}
    </>
  );
}
