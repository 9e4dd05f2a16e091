import {startSignedInDevice} from '../../../testing/device';
import {buildCase} from '../../../testing/fixtures';
import {saveRecords} from '../../sync/recordActions';
import {selectConflicts, selectFeedbackRequests} from '../../sync/recordSelectors';
import {requestFeedback} from '../feedback/fellow/feedbackActions';
import {deleteCases} from './deleteCases';

test('undoing a deletion renews the case’s open feedback request', async () => {
  const {device} = await startSignedInDevice({records: {cases: [buildCase({id: 'case-1'})]}});
  device.services.connectivity.setOnline(false);
  await device.dispatch(requestFeedback('case-1', 'How was my peel?'));
  const undoAction = await device.dispatch(deleteCases(['case-1']));
  await device.dispatch(undoAction);
  expect(device.select(selectFeedbackRequests)).toMatchObject([{note: 'How was my peel?', status: 'pending'}]);
});

test('undoing a deletion reopens the case’s conflicts', async () => {
  const conflict = {id: 'conflict-1', collection: 'cases', recordId: 'case-1', lostValues: {diagnosis: 'VMT'}};
  const {device} = await startSignedInDevice({records: {cases: [buildCase({id: 'case-1'})]}});
  await device.dispatch(saveRecords({conflicts: [conflict]}));
  const undoAction = await device.dispatch(deleteCases(['case-1']));
  await device.dispatch(undoAction);
  expect(device.select(selectConflicts)).toMatchObject([conflict]);
});
