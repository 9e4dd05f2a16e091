import {memo} from 'react';
import {useSelector} from 'react-redux';
import {CaseRow} from '../../components/cases/CaseRow';
import {LevelBars} from '../../components/charts/LevelBars';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {selectProcedureLookup} from '../../sync/recordSelectors';
import {SyncStateBadge} from '../syncStatus/SyncStateBadge';
import {selectZwischLevel} from './caseSelectors';
import {RetryButton} from './RetryButton';

/** One of the user's own cases, with its sync state or its autonomy level. It opens Case detail. */
export const OwnCaseRow = memo(({record}) => {
  const openScreen = useOpenScreen();
  const getProcedure = useSelector(selectProcedureLookup);
  const level = useSelector((state) => selectZwischLevel(state, record.id));
  const indicators = {
    pending: <SyncStateBadge syncState="pending" />,
    synced: level ? <LevelBars level={level} /> : null,
    error: null,
  };
  return (
    <CaseRow
      record={record}
      procedure={getProcedure(record.procedureId)}
      trailing={indicators[record.syncState]}
      action={record.syncState === 'error' && <RetryButton record={record} />}
      onPress={() => openScreen('CaseDetail', {caseId: record.id})}
    />
  );
});
