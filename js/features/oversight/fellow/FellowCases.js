import {useCallback, useMemo, useState} from 'react';
import {combineQueries} from '../../../api/combineQueries';
import {useApiPages, useApiQuery} from '../../../api/hooks';
import {buildStaffCaseColumns} from '../../../components/cases/caseColumns';
import {CaseRow} from '../../../components/cases/CaseRow';
import {CaseSheet} from '../../../components/cases/CaseSheet';
import {useDebouncedValue} from '../../../components/hooks/useDebouncedValue';
import {PagedDayList} from '../../../components/lists/PagedDayList';
import {EmptyState} from '../../../components/status/EmptyState';
import {QueryContent} from '../../../components/status/QueryContent';
import {getSurgeryDate} from '../../../domain/cases/caseFields';
import {isFilterActive} from '../../../domain/cases/caseFilter';
import {createSearchBuilder, MAX_QUERY_LENGTH} from '../../../domain/cases/staffSearch';
import {validateLength} from '../../../domain/text/deidentification';
import {CaseFilterBar, NoMatchingCases} from '../../cases/CaseFilterBar';
import {listSharedMenus} from '../../cases/filterMenus';

const NO_VALUES = {procedures: [], diagnoses: [], locations: []};
const COLUMNS = buildStaffCaseColumns('Attending', 'attendingName');

export const hasCases = (log) => log.summary.procedureCounts.length > 0;

function FellowCaseRow({record, onPress}) {
  return (
    <CaseRow record={record} procedure={record.procedure} subtitleLineCount={2} hasChevron={false} onPress={onPress} />
  );
}

function NoCases() {
  return <EmptyState title="No cases yet" message="Cases appear here as this fellow logs them." />;
}

/** A fellow's read-only case log. `overviewQuery` has loaded, and `onChangeFilter` is the state setter of `filter`. */
export function FellowCases({overviewQuery, filter, onChangeFilter}) {
  const {log, requirements, today} = overviewQuery.currentData;
  const params = {path: {fellowId: log.fellow.id}};
  const [openCase, setOpenCase] = useState(null);
  const valuesQuery = useApiQuery('/oversight/fellows/{fellowId}/cases/values', params);
  const logValues = valuesQuery.currentData ?? NO_VALUES;
  const buildSearch = useMemo(() => createSearchBuilder(logValues, requirements), [logValues, requirements]);
  const menus = useMemo(
    () => listSharedMenus({...logValues, requirements, attendingCounts: log.summary.attendingCounts}),
    [logValues, requirements, log],
  );
  const queryError = validateLength(filter.query, MAX_QUERY_LENGTH);
  const sentFilter = {...filter, query: useDebouncedValue(queryError ? '' : filter.query)};
  // The whole log does not wait for the values, but a search without them would miss cases.
  const isWaiting = !valuesQuery.currentData && isFilterActive(sentFilter);
  const casesQuery = useApiPages('/oversight/fellows/{fellowId}/cases/search', params, {
    body: buildSearch(sentFilter),
    skip: isWaiting,
  });
  const renderRow = useCallback((record) => <FellowCaseRow record={record} onPress={() => setOpenCase(record)} />, []);
  return (
    <>
      {hasCases(log) && (
        <CaseFilterBar
          filter={filter}
          today={today}
          menus={menus}
          resultCount={sentFilter.query === filter.query ? casesQuery.currentData?.pages[0].totalCount : undefined}
          queryError={queryError}
          onChange={onChangeFilter}
        />
      )}
      {isWaiting && <QueryContent query={valuesQuery} />}
      {!isWaiting && !queryError && (
        <PagedDayList
          // A new filter gets a new list, which starts at its top.
          key={JSON.stringify(sentFilter)}
          listQuery={casesQuery}
          query={combineQueries(casesQuery, overviewQuery, valuesQuery)}
          today={today}
          getDate={getSurgeryDate}
          renderRow={renderRow}
          tableProps={{label: 'Cases', columns: COLUMNS, onPressRow: setOpenCase}}
          emptyState={hasCases(log) ? <NoMatchingCases /> : <NoCases />}
        />
      )}
      {openCase && <CaseSheet record={openCase} today={today} onDismiss={() => setOpenCase(null)} />}
    </>
  );
}
