import {flushPromises, startSignedInDevice} from '../../testing/device';
import {buildCase} from '../../testing/fixtures';
import {saveUserValue, selectUserValue} from '../storage/userValues';
import {selectConflictNotices} from './conflictSelectors';
import {deleteRecords, restoreConflict, saveRecords} from './recordActions';
import {selectCases, selectConflicts} from './recordSelectors';
import {PULL_STATE_KEY} from './valueKeys';

const BEFORE_THE_EDIT = '2027-01-02T00:00:00.000Z';
const AFTER_THE_EDIT = '2027-02-01T00:00:00.000Z';
const id = 'case-1';

let device;
let server;
let syncStore;

beforeEach(async () => {
  ({device, server, syncStore} = await startSignedInDevice({records: {cases: [buildCase({id, role: 'primary'})]}}));
});

afterEach(() => device.stop());

async function dispatchAndSync(thunk) {
  await device.dispatch(thunk);
  await flushPromises();
}

const editCase = (fields) => dispatchAndSync(saveRecords({cases: [{id, ...fields}]}));
const editOnOtherDevice = (fields) => syncStore.writeRecords({cases: [{id, ...fields}]});

test.each([BEFORE_THE_EDIT, AFTER_THE_EDIT])('an edit keeps a change to another field from %s', async (updatedAt) => {
  editOnOtherDevice({role: 'assisting', updatedAt});
  await editCase({patientCode: 'A-17'});
  expect(device.select(selectCases)).toMatchObject([{role: 'assisting', patientCode: 'A-17', syncState: 'synced'}]);
});

test('edits of different fields with an equal updatedAt are both kept', async () => {
  editOnOtherDevice({role: 'assisting', updatedAt: new Date().toISOString()});
  await editCase({patientCode: 'A-17'});
  expect(syncStore.listRecords('cases')).toMatchObject([{role: 'assisting', patientCode: 'A-17'}]);
});

test('an edit is not reapplied to a field that another device changed back', async () => {
  editOnOtherDevice({role: 'primary', updatedAt: AFTER_THE_EDIT});
  server.setRoute('POST /sync/push', (request, commitPush) => {
    const {results, syncEpoch} = commitPush(request);
    return {results: results.map((result) => (result.record ? {...result, laterFields: ['role']} : result)), syncEpoch};
  });
  await editCase({role: 'assisting'});
  expect(device.select(selectConflictNotices)).toMatchObject([
    {record: {role: 'primary'}, lostValues: {role: 'assisting'}},
  ]);
});

test('a value that the server normalized creates no conflict', async () => {
  server.setRoute('POST /sync/push', (request, commitPush) => {
    commitPush(request);
    editOnOtherDevice({diagnosis: 'ERM'});
    return {results: [{id, status: 200, record: syncStore.listRecords('cases')[0]}], syncEpoch: syncStore.epoch};
  });
  await editCase({diagnosis: 'ERM '});
  expect(device.select(selectConflicts)).toEqual([]);
});

test('a new conflict uploads in the same sync', async () => {
  editOnOtherDevice({diagnosis: 'Remote', updatedAt: AFTER_THE_EDIT});
  await editCase({diagnosis: 'Local'});
  expect(syncStore.listRecords('conflicts')).toMatchObject([{lostValues: {diagnosis: 'Local'}}]);
});

test('a conflict has no notice once the case has the lost value again', async () => {
  editOnOtherDevice({diagnosis: 'Remote', updatedAt: AFTER_THE_EDIT});
  await editCase({diagnosis: 'Local'});
  await editCase({diagnosis: 'Local'});
  expect(device.select(selectConflictNotices)).toEqual([]);
});

test('deleting a case dismisses its conflicts', async () => {
  editOnOtherDevice({diagnosis: 'Remote', updatedAt: AFTER_THE_EDIT});
  await editCase({diagnosis: 'Local'});
  await dispatchAndSync(deleteRecords({cases: [id]}));
  expect(device.select(selectConflicts)).toEqual([]);
});

test('undoing a deletion reopens the conflicts of the case', async () => {
  editOnOtherDevice({diagnosis: 'Remote', updatedAt: AFTER_THE_EDIT});
  await editCase({diagnosis: 'Local'});
  const undoChanges = await device.dispatch(deleteRecords({cases: [id]}));
  await device.sync();
  await dispatchAndSync(saveRecords(undoChanges));
  expect(device.select(selectConflictNotices).map(({lostValues}) => lostValues)).toEqual([{diagnosis: 'Local'}]);
});

test('an accepted deletion uploads again if the server receives an earlier version afterwards', async () => {
  await dispatchAndSync(deleteRecords({cases: [id]}));
  editOnOtherDevice({deletedAt: null, updatedAt: BEFORE_THE_EDIT});
  await device.sync();
  expect(syncStore.listRecords('cases')).toMatchObject([{deletedAt: expect.any(String)}]);
});

test('saving the stored values uploads nothing', async () => {
  await editCase({role: 'primary'});
  expect(server.listRequests('POST /sync/push')).toEqual([]);
});

test('a conflict holds only the replaced value', async () => {
  editOnOtherDevice({locationId: 'Closed clinic', updatedAt: AFTER_THE_EDIT});
  await editCase({locationId: 'Location B', patientCode: 'A-17'});
  expect(device.select(selectConflicts)[0].lostValues).toEqual({locationId: 'Location B'});
});

test('restoring a conflict uploads the replaced value', async () => {
  editOnOtherDevice({diagnosis: 'Remote', updatedAt: AFTER_THE_EDIT});
  await editCase({diagnosis: 'Local'});
  await dispatchAndSync(restoreConflict(device.select(selectConflictNotices)[0]));
  expect(syncStore.listRecords('cases')).toMatchObject([{diagnosis: 'Local'}]);
});

test('a deletion that a later edit undid can be restored', async () => {
  editOnOtherDevice({diagnosis: 'Remote', updatedAt: AFTER_THE_EDIT});
  await dispatchAndSync(deleteRecords({cases: [id]}));
  await dispatchAndSync(restoreConflict(device.select(selectConflictNotices)[0]));
  expect(device.select(selectCases)).toEqual([]);
});

test('an edit that a later deletion replaced can be restored', async () => {
  editOnOtherDevice({deletedAt: AFTER_THE_EDIT, updatedAt: AFTER_THE_EDIT});
  await editCase({diagnosis: 'Local'});
  await dispatchAndSync(restoreConflict(device.select(selectConflictNotices)[0]));
  expect(device.select(selectCases)).toMatchObject([{diagnosis: 'Local'}]);
});

test('a synced value that a restore lost and a later version replaced becomes a conflict', async () => {
  await editCase({role: 'assisting'});
  syncStore.restoreEmptyBackup();
  syncStore.writeRecords({cases: [buildCase({id, role: 'primary', updatedAt: AFTER_THE_EDIT})]});
  await device.sync();
  expect(device.select(selectConflicts)).toMatchObject([{lostValues: {role: 'assisting'}}]);
});

test('a cursor from a release that read other fields is not used', async () => {
  const {cursor, epoch} = device.select((state) => selectUserValue(state, PULL_STATE_KEY));
  await device.dispatch(saveUserValue(PULL_STATE_KEY, {cursor, epoch, isComplete: true}));
  await device.sync();
  expect(server.requests.at(-1)).toEqual({route: 'GET /sync/pull', query: {limit: '50'}, body: null});
});
