import {startSignedInDevice} from '../../testing/device';
import {buildCase} from '../../testing/fixtures';
import {deleteRecords, saveRecords} from './recordActions';
import {selectFeedbackRequests} from './recordSelectors';
import {selectUnsyncedEntries} from './statusSelectors';

const REQUEST = {id: 'request-1', caseId: 'case-1', status: 'pending', createdAt: '2027-01-02T00:00:00.000Z'};
const LATER = '2027-02-01T00:00:00.000Z';

let device;
let syncStore;

beforeEach(async () => {
  ({device, syncStore} = await startSignedInDevice({records: {cases: [buildCase({id: 'case-1'})]}}));
  device.services.connectivity.setOnline(false);
  await device.dispatch(saveRecords({feedbackRequests: [REQUEST]}));
});

afterEach(() => device.stop());

function refuseRequest(status) {
  syncStore.validateRecord = ({caseId, deletedAt}) => caseId && !deletedAt && {status, message: 'Refused.'};
}

async function syncOnline() {
  device.services.connectivity.setOnline(true);
  await device.sync();
}

test.each([422, 424])('a feedback request with status %i is deleted with its case', async (status) => {
  refuseRequest(status);
  await syncOnline();
  await device.dispatch(deleteRecords({cases: ['case-1']}));
  await device.sync();
  expect(device.select(selectFeedbackRequests)).toEqual([]);
  expect(device.select(selectUnsyncedEntries)).toEqual([]);
});

test('a refused feedback request is deleted when another device deletes its case', async () => {
  refuseRequest(422);
  await syncOnline();
  syncStore.writeRecords({cases: [{id: 'case-1', deletedAt: LATER, updatedAt: LATER}]});
  await device.sync();
  expect(device.select(selectFeedbackRequests)).toEqual([]);
});

test('an unsent feedback request uploads when a later edit undoes the deletion of its case', async () => {
  await device.dispatch(deleteRecords({cases: ['case-1']}));
  syncStore.writeRecords({cases: [{id: 'case-1', diagnosis: 'Remote', updatedAt: LATER}]});
  await syncOnline();
  expect(syncStore.listRecords('feedbackRequests')).toMatchObject([{status: 'pending', deletedAt: null}]);
});
