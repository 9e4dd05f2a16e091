import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {Screen} from '../../components/Screen';
import {Skeleton, SkeletonRows} from '../../components/Skeleton';
import {EMPTY_CASE_FILTER, filterCases, isFilterActive} from '../../domain/caseFilter';
import {usePermission} from '../../session/usePermission';
import {selectToday} from '../../state/deviceSlice';
import {selectCases, selectProcedureLookup} from '../../sync/recordSelectors';
import {selectIsLogLoading} from '../../sync/statusSelectors';
import {UnfinishedImportBanner} from '../caseImport/UnfinishedImportBanner';
import {selectCaseSummary} from '../stats/figureSelectors';
import {SyncBanner} from '../syncStatus/SyncBanner';
import {CaseFilterBar} from './CaseFilterBar';
import {CaseLogMenu} from './CaseLogMenu';
import {EmptyLog} from './EmptyLog';
import {LogButton} from './LogButton';
import {OwnCaseList} from './OwnCaseList';

export function CasesScreen() {
  const cases = useSelector(selectCases);
  const getProcedure = useSelector(selectProcedureLookup);
  const {attendingCounts} = useSelector(selectCaseSummary);
  const today = useSelector(selectToday);
  const isLoading = useSelector(selectIsLogLoading);
  const canLog = usePermission('log_cases');
  const [filter, setFilter] = useState(EMPTY_CASE_FILTER);
  const results = useMemo(() => filterCases(cases, filter, getProcedure), [cases, filter, getProcedure]);
  const hasCases = cases.length > 0;

  return (
    <Screen
      title="Cases"
      width="list"
      actions={<CaseLogMenu filteredCases={isFilterActive(filter) ? results : null} />}
      isScrollable={!hasCases}
      floatingAction={canLog && (hasCases || isLoading) && <LogButton />}>
      <SyncBanner />
      <UnfinishedImportBanner />
      {hasCases && (
        <>
          <CaseFilterBar
            hasSyncFilter
            filter={filter}
            today={today}
            attendingCounts={attendingCounts}
            resultCount={results.length}
            onChange={setFilter}
          />
          <OwnCaseList cases={results} filter={filter} />
        </>
      )}
      {!hasCases && isLoading && (
        <Skeleton>
          <SkeletonRows />
        </Skeleton>
      )}
      {!hasCases && !isLoading && <EmptyLog />}
    </Screen>
  );
}
