import {startSignedInDevice} from '../../../../testing/device';
import {buildCase} from '../../../../testing/fixtures';
import {deleteRecords, saveRecords} from '../../../sync/recordActions';
import {selectUnsyncedEntries} from '../../../sync/statusSelectors';
import {requestFeedback} from './feedbackActions';

let device;
let syncStore;

/** Like the server, refuses a case for its date, and a request whose case it does not have. */
function validateRecord(record) {
  if (record.deletedAt) {
    return null;
  }
  if (record.caseId) {
    return syncStore.listRecords('cases').some(({deletedAt}) => !deletedAt) ? null : {status: 424, message: 'No case.'};
  }
  return record.surgeryDate < '2026-07-01' ? {status: 422, message: 'Too early.'} : null;
}

beforeEach(async () => {
  ({device, syncStore} = await startSignedInDevice());
  syncStore.validateRecord = validateRecord;
  await device.dispatch(saveRecords({cases: [buildCase({id: 'case-1', surgeryDate: '2020-01-01'})]}));
  await device.dispatch(requestFeedback('case-1', ''));
  await device.sync();
});

afterEach(() => device.stop());

test('the request of a refused case uploads with the corrected case', async () => {
  await device.dispatch(saveRecords({cases: [{id: 'case-1', surgeryDate: '2027-01-12'}]}));
  await device.sync();
  expect(syncStore.listRecords('feedbackRequests')).toMatchObject([{caseId: 'case-1', status: 'pending'}]);
});

test('deleting a refused case leaves no request waiting to upload', async () => {
  await device.dispatch(deleteRecords({cases: ['case-1']}));
  await device.sync();
  expect(device.select(selectUnsyncedEntries)).toEqual([]);
});
