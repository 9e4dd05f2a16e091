import {memo} from 'react';
import {useSelector} from 'react-redux';
import {CaseRow} from '../../components/cases/CaseRow';
import {LevelBars} from '../../components/charts/LevelBars';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {selectProcedureLookup} from '../../sync/recordSelectors';
import {SyncStateBadge} from '../syncStatus/SyncStateBadge';
import {selectZwischLevel} from './caseSelectors';
import {RetryButton} from './RetryButton';
import {buildSelectionProps, SelectionMark} from './selection/rowSelection';

/**
 * One of the user's own cases, with its sync state or its autonomy level. It opens Case detail.
 * In a list that allows selection, `isSelected` and `toggleCase` come from useRowSelection.
 */
export const OwnCaseRow = memo(({record, isSwiped, isSelected, toggleCase}) => {
  const openScreen = useOpenScreen();
  const getProcedure = useSelector(selectProcedureLookup);
  const level = useSelector((state) => selectZwischLevel(state, record.id));
  const isSelecting = isSelected !== undefined;
  const indicators = {
    pending: <SyncStateBadge syncState="pending" />,
    synced: level ? <LevelBars level={level} /> : null,
    error: null,
  };
  return (
    <CaseRow
      record={record}
      procedure={getProcedure(record.procedureId)}
      trailing={isSelecting ? <SelectionMark isSelected={isSelected} /> : indicators[record.syncState]}
      action={!isSelecting && record.syncState === 'error' && <RetryButton record={record} />}
      onPress={() => isSwiped || openScreen('CaseDetail', {caseId: record.id})}
      {...buildSelectionProps(record.id, isSelected, toggleCase)}
    />
  );
});
