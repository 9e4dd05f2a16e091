import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {Screen} from '../../components/layout/Screen';
import {Banner} from '../../components/status/Banner';
import {SkeletonBlock, SkeletonRows} from '../../components/status/Skeleton';
import {EMPTY_CASE_FILTER, filterCases, isFilterActive} from '../../domain/cases/caseFilter';
import {usePermission} from '../../session/usePermission';
import {selectToday} from '../../state/deviceSlice';
import {selectCases, selectProcedureLookup} from '../../sync/recordSelectors';
import {selectIsLogComplete, selectIsLogLoading} from '../../sync/statusSelectors';
import {useIsWideLayout} from '../../theme/theme';
import {UnfinishedImportBanner} from '../caseImport/UnfinishedImportBanner';
import {CompleteLogGate} from '../syncStatus/CompleteLogGate';
import {SyncBanner} from '../syncStatus/SyncBanner';
import {CaseFilterBar} from './CaseFilterBar';
import {CaseLogMenu} from './CaseLogMenu';
import {selectAttendingCounts} from './caseSelectors';
import {EmptyLog} from './EmptyLog';
import {LogButton} from './LogButton';
import {OwnCaseList} from './OwnCaseList';

const SKELETON = (
  <>
    <SkeletonBlock height={48} />
    <SkeletonRows rowCount={6} />
  </>
);

function FilteredLog({filter, results, onChangeFilter}) {
  const attendingCounts = useSelector(selectAttendingCounts);
  const today = useSelector(selectToday);
  const isLoading = useSelector(selectIsLogLoading);
  return (
    <>
      <SyncBanner />
      <UnfinishedImportBanner />
      {isLoading && <Banner icon="cloud-download-outline" message="The rest of your log is downloading." />}
      <CaseFilterBar
        hasSyncFilter
        filter={filter}
        today={today}
        attendingCounts={attendingCounts}
        resultCount={results.length}
        onChange={onChangeFilter}
      />
      <OwnCaseList cases={results} filter={filter} />
    </>
  );
}

export function CasesScreen() {
  const isWide = useIsWideLayout();
  const cases = useSelector(selectCases);
  const getProcedure = useSelector(selectProcedureLookup);
  const isLogComplete = useSelector(selectIsLogComplete);
  const canLog = usePermission('log_cases');
  const [filter, setFilter] = useState(EMPTY_CASE_FILTER);
  const results = useMemo(() => filterCases(cases, filter, getProcedure), [cases, filter, getProcedure]);
  const hasCases = cases.length > 0;
  // EmptyLog has its own button.
  const hasLogButton = canLog && (hasCases || !isLogComplete);

  const actions = (
    <>
      <CaseLogMenu filteredCases={isFilterActive(filter) ? results : null} />
      {hasLogButton && isWide && <LogButton />}
    </>
  );
  return (
    <Screen
      title="Cases"
      width="full"
      actions={actions}
      isScrollable={!hasCases}
      floatingAction={hasLogButton && !isWide && <LogButton isFloating />}>
      {hasCases ? (
        <FilteredLog filter={filter} results={results} onChangeFilter={setFilter} />
      ) : (
        <CompleteLogGate skeleton={SKELETON}>
          <SyncBanner />
          <EmptyLog />
        </CompleteLogGate>
      )}
    </Screen>
  );
}
