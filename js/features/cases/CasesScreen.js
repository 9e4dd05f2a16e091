import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useDeferredValue, useMemo} from 'react';
import {useSelector} from 'react-redux';
import {Button} from '../../components/controls/Button';
import {Screen} from '../../components/layout/Screen';
import {Banner} from '../../components/status/Banner';
import {SkeletonBlock, SkeletonRows} from '../../components/status/Skeleton';
import {filterCases, isFilterActive} from '../../domain/cases/caseFilter';
import {usePermission} from '../../session/usePermission';
import {selectToday} from '../../state/deviceSlice';
import {selectCases} from '../../sync/recordSelectors';
import {selectIsLogComplete, selectIsLogLoading} from '../../sync/statusSelectors';
import {useIsWideLayout} from '../../theme/theme';
import {UnfinishedImportBanner} from '../caseImport/UnfinishedImportBanner';
import {CompleteLogGate} from '../syncStatus/CompleteLogGate';
import {SyncBanner} from '../syncStatus/SyncBanner';
import {CaseFilterBar} from './CaseFilterBar';
import {CaseLogMenu} from './CaseLogMenu';
import {selectFilterMenus, selectSearchIndex} from './caseSelectors';
import {EmptyLog} from './EmptyLog';
import {LogButton} from './LogButton';
import {OwnCaseList} from './OwnCaseList';
import {SelectionContext} from './selection/rowSelection';
import {SelectionFooter} from './selection/SelectionFooter';
import {SelectionHeader} from './selection/SelectionHeader';
import {useSelectedCases, useSelection} from './selection/useSelection';
import {useCaseFilter} from './useCaseFilter';

// The screen is shown before its search index is built.
const INDEXING_DELAY_MS = 200;

const SKELETON = (
  <>
    <SkeletonBlock height={48} />
    <SkeletonRows rowCount={6} />
  </>
);

function useSearchIndex(cases) {
  const searchIndex = useSelector(selectSearchIndex);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => searchIndex.getTextIndex(cases), INDEXING_DELAY_MS);
      return () => clearTimeout(timer);
    }, [searchIndex, cases]),
  );
  return searchIndex;
}

function FilteredLog({filter, results, isSelecting, onChangeFilter}) {
  const menus = useSelector(selectFilterMenus);
  const today = useSelector(selectToday);
  const isLoading = useSelector(selectIsLogLoading);
  // The rows of a new filter render in the background, so that they never delay the next keystroke.
  const listedFilter = useDeferredValue(filter);
  const previousResults = useDeferredValue(results);
  const listedCases = listedFilter === filter ? results : previousResults;
  return (
    <>
      <SyncBanner />
      <UnfinishedImportBanner />
      {isLoading && <Banner icon="cloud-download-outline" message="The rest of your log is downloading." />}
      <CaseFilterBar
        filter={filter}
        today={today}
        menus={menus}
        hasPills={!isSelecting || isFilterActive({...filter, query: ''})}
        resultCount={results.length}
        onChange={onChangeFilter}
      />
      <OwnCaseList cases={listedCases} filter={listedFilter} isSelecting={isSelecting} />
    </>
  );
}

export function CasesScreen({navigation, route}) {
  const isWide = useIsWideLayout();
  const cases = useSelector(selectCases);
  const searchIndex = useSearchIndex(cases);
  const isLogComplete = useSelector(selectIsLogComplete);
  const canLog = usePermission('log_cases');
  const [filter, setFilter] = useCaseFilter(navigation, route.params);
  const results = useMemo(() => filterCases(cases, filter, searchIndex), [cases, filter, searchIndex]);
  const selection = useSelection(navigation);
  const {selectedIds, setSelectedIds} = selection;
  const isSelecting = selectedIds !== null;
  const selectedCases = useSelectedCases(cases, selectedIds);
  const hasCases = cases.length > 0;
  // EmptyLog has its own button.
  const hasLogButton = canLog && !isSelecting && (hasCases || !isLogComplete);

  const actions = (
    <>
      {canLog && hasCases && <Button label="Select" variant="text" onPress={() => setSelectedIds(new Set())} />}
      <CaseLogMenu filter={filter} filteredCases={results} isLogComplete={isLogComplete} />
      {hasLogButton && isWide && <LogButton />}
    </>
  );
  return (
    <Screen
      title="Cases"
      width="full"
      actions={actions}
      header={
        isSelecting && (
          <SelectionHeader selection={selection} selectedCount={selectedCases.length} listedCases={results} />
        )
      }
      footer={isSelecting && <SelectionFooter records={selectedCases} onComplete={() => setSelectedIds(null)} />}
      isScrollable={!hasCases}
      floatingAction={hasLogButton && !isWide && <LogButton isFloating />}>
      {hasCases ? (
        <SelectionContext value={canLog ? selection : null}>
          <FilteredLog filter={filter} results={results} isSelecting={isSelecting} onChangeFilter={setFilter} />
        </SelectionContext>
      ) : (
        <CompleteLogGate skeleton={SKELETON}>
          <SyncBanner />
          <EmptyLog />
        </CompleteLogGate>
      )}
    </Screen>
  );
}
