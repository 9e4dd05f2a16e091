import {createSelector} from '@reduxjs/toolkit';
import {memo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {LevelBars} from '../../components/LevelBars';
import {useAsyncAction} from '../../components/useAsyncAction';
import {useOpenScreen} from '../../components/useOpenScreen';
import {retryEntries} from '../../sync/recordActions';
import {selectFeedbackRequests, selectProcedureLookup} from '../../sync/recordSelectors';
import {CaseRow} from './CaseRow';

const selectLevelsByCaseId = createSelector([selectFeedbackRequests], (requests) => {
  const answeredOldestFirst = requests.filter((request) => request.zwischLevel).reverse();
  return new Map(answeredOldestFirst.map((request) => [request.caseId, request.zwischLevel]));
});

export function RetryButton({record, ...props}) {
  const dispatch = useDispatch();
  const [retryUpload] = useAsyncAction(() => dispatch(retryEntries([{collection: 'cases', record}])));
  return <Button isCompact label="Retry" icon="refresh" variant="destructive" onPress={retryUpload} {...props} />;
}

/** One of the user's own cases, with its sync state or its autonomy level. It opens Case detail. */
export const OwnCaseRow = memo(({record, ...props}) => {
  const openScreen = useOpenScreen();
  const procedure = useSelector(selectProcedureLookup)(record.procedureId);
  const level = useSelector((state) => selectLevelsByCaseId(state).get(record.id));
  const indicators = {
    pending: <Badge label="Pending" tone="warning" />,
    synced: level ? <LevelBars level={level} /> : null,
    error: null,
  };
  return (
    <CaseRow
      record={record}
      procedure={procedure}
      trailing={indicators[record.syncState]}
      action={record.syncState === 'error' && <RetryButton record={record} />}
      onPress={() => openScreen('CaseDetail', {caseId: record.id})}
      {...props}
    />
  );
});
