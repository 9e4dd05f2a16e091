// The stored data and the requests of release 1.1.0, against the real server.
import {randomUUID} from 'node:crypto';
import {pickFields} from '../../js/domain/collections';
import {selectCases, selectConflicts} from '../../js/sync/recordSelectors';
import {createTestServices, startDevice} from '../../testing/device';
import version1 from '../../testing/storage/version1.json';
import {startReplicationServer} from './replicationServer';

const RELEASED_CASE_FIELDS = [
  ...['id', 'updatedAt', 'deletedAt', 'loggedAt', 'loggedLocalDate', 'importBatchId'],
  ...['procedureId', 'diagnosis', 'role', 'locationId', 'attendingName', 'surgeryDate', 'patientCode'],
];
const NEW_FIELDS = {stepKeys: ['sf6'], eye: 'left', privateNote: 'Go slower'};
const NEW_FIELDS_UPDATED_AT = '2026-07-15T00:00:00.000Z';
const ROLE_EDIT = {role: 'assisting', updatedAt: '2026-07-16T00:00:00.000Z'};

let server;
let program;
// The device's stored values, parsed, by their key below the user's prefix.
let storedValues;
let syncedCase;

const sendRequest = (method, path, body) => server.sendRequest(program.fellowToken, method, path, body);
const pushCase = (item) => sendRequest('POST', '/sync/push', {cases: [item]});
const pullLog = () => sendRequest('GET', '/sync/pull');
const pullSyncedCase = async () => (await pullLog()).cases.find(({id}) => id === syncedCase.id);

/** Returns the user's values of version1.json, with the ids of `program` and with new record ids. */
async function buildStoredValues() {
  const prefix = `users/${version1.signedInUserId}/`;
  const entries = Object.entries(version1).filter(([key]) => key.startsWith(prefix));
  const values = Object.fromEntries(entries.map(([key, text]) => [key.slice(prefix.length), JSON.parse(text)]));
  const [storedLocation] = values['cache/catalog'].locations;
  const [location] = (await sendRequest('GET', '/catalog')).locations;
  const recordKeys = Object.keys(values).filter((key) => key.startsWith('records/'));
  const replacements = [
    [version1.signedInUserId, program.fellowId],
    [storedLocation.id, location.id],
    [storedLocation.programId, location.programId],
    ['2027-01-09', '2026-07-14'],
    ...recordKeys.map((key) => [values[key].id, randomUUID()]),
  ];
  return JSON.parse(replacements.reduce((text, [from, to]) => text.replaceAll(from, to), JSON.stringify(values)));
}

async function syncUpgradedDevice() {
  const sendToServer = async (request) =>
    fetch(request.url, {method: request.method, headers: request.headers, body: (await request.text()) || undefined});
  const services = {...createTestServices({fetch: sendToServer}), serverUrl: server.url};
  const entries = Object.entries(storedValues).map(([key, value]) => [
    `users/${program.fellowId}/${key}`,
    JSON.stringify(value),
  ]);
  await services.storage.setMany({
    schemaVersion: '1',
    signedInUserId: program.fellowId,
    ...Object.fromEntries(entries),
  });
  await services.tokenStorage.saveTokens(program.deviceTokens[0]);
  const device = await startDevice(services);
  await device.sync();
  device.stop();
  return device;
}

beforeAll(async () => {
  server = await startReplicationServer();
});

afterAll(() => server.stop());

// Another device has added NEW_FIELDS to the synced case, and the stored cursor is past that change.
beforeEach(async () => {
  program = await server.runCommand('create_program');
  storedValues = await buildStoredValues();
  syncedCase = Object.values(storedValues).find(({diagnosis}) => diagnosis === 'Giant tear');
  await pushCase({...syncedCase, ...NEW_FIELDS, updatedAt: NEW_FIELDS_UPDATED_AT});
  const {nextCursor, syncEpoch} = await pullLog();
  storedValues['cache/pullState'] = {cursor: nextCursor, epoch: syncEpoch, isComplete: true};
});

test('a stored pending case uploads', async () => {
  await syncUpgradedDevice();
  expect((await pullLog()).cases.map(({diagnosis}) => diagnosis)).toEqual(['Giant tear', 'Retinal dialysis']);
});

test('fields from before the stored cursor are downloaded', async () => {
  const device = await syncUpgradedDevice();
  expect(device.select(selectCases).find(({id}) => id === syncedCase.id)).toMatchObject(NEW_FIELDS);
});

describe('a stored pending edit', () => {
  beforeEach(() => {
    Object.assign(syncedCase, ROLE_EDIT, {syncState: 'pending'});
  });

  test('keeps the fields that it lacks', async () => {
    await syncUpgradedDevice();
    expect(await pullSyncedCase()).toMatchObject({...NEW_FIELDS, role: 'assisting'});
  });

  test('creates no conflict', async () => {
    expect((await syncUpgradedDevice()).select(selectConflicts)).toEqual([]);
  });
});

test('a stored replaced edit uploads as a conflict', async () => {
  storedValues['cache/replacedEdits'] = [{collection: 'cases', record: {...syncedCase, diagnosis: 'ERM'}}];
  await syncUpgradedDevice();
  expect((await pullLog()).conflicts.map(({lostValues}) => lostValues)).toEqual([{diagnosis: 'ERM'}]);
});

test('a push in the released format keeps the fields that it lacks', async () => {
  await pushCase(pickFields({...syncedCase, ...ROLE_EDIT}, RELEASED_CASE_FIELDS));
  expect(await pullSyncedCase()).toMatchObject({...NEW_FIELDS, role: 'assisting'});
});
