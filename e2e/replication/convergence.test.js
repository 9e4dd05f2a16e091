// Two real sync engines against the real server. SYNC_FIRST_SEED and SYNC_SEED_COUNT choose the seeds.
import fc from 'fast-check';
import {indexById} from '../../js/domain/collections';
import {selectCases, selectConflicts, selectFeedbackRequests} from '../../js/sync/recordSelectors';
import {selectPendingEntries, selectRefusedEntries} from '../../js/sync/statusSelectors';
import {SYNCED} from '../../js/sync/versions';
import {startFaultyDevice} from './faultyDevice';
import {startReplicationServer} from './replicationServer';
import {
  buildUniqueValues,
  LINKABLE_NAME,
  pullServerLog,
  runStep,
  saveEdit,
  shareFirstCase,
  stepArbitrary,
} from './steps';
import {createValueHistory, TRACKED_FIELDS} from './valueHistory';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 20);
const SEEDS = Array.from({length: SEED_COUNT}, (_, index) => FIRST_SEED + index);
const MAX_STEP_COUNT = 50;
// Leaves time to shrink a failing sequence.
const SEED_TIMEOUT_MS = 600_000;
const START_TIME = Date.parse('2026-07-14T18:00:00.000Z');

let server;

beforeAll(async () => {
  server = await startReplicationServer();
  // The engine logs each injected storage failure.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterAll(() => server.stop());

async function startSimulation() {
  const program = await server.runCommand('create_program');
  const devices = await Promise.all(program.deviceTokens.map((tokens) => startFaultyDevice(server.url, tokens)));
  return {
    program,
    devices,
    server,
    history: createValueHistory(),
    saveCount: 0,
    linkedMemberId: null,
    backupLinkedMemberId: null,
  };
}

/** Ends all faults: the fellow corrects each refused case, and each device receives the other's last upload. */
async function settleDevices(simulation) {
  for (const device of simulation.devices) {
    await device.syncOnline();
    for (const {record} of device.app.select(selectRefusedEntries)) {
      const refusedFields = TRACKED_FIELDS.filter((field) => record[field].startsWith('MRN'));
      await saveEdit(simulation, device, record, buildUniqueValues(simulation, refusedFields));
    }
    await device.syncOnline();
  }
  await simulation.devices[0].syncOnline();
}

function expectReplicasToMatch({devices}, page) {
  const indexSynced = (records) =>
    indexById(records.filter((record) => !record.deletedAt).map((record) => ({...record, ...SYNCED})));
  for (const {app} of devices) {
    expect([...app.select(selectPendingEntries), ...app.select(selectRefusedEntries)]).toEqual([]);
    expect(indexById(app.select(selectCases))).toEqual(indexSynced(page.cases));
    expect(indexById(app.select(selectFeedbackRequests))).toEqual(indexSynced(page.feedbackRequests));
  }
}

/** A conflict or a deleted case with a value that the server refuses exists only on its device. */
function expectNoMissingValue({devices, history}) {
  const cases = devices.flatMap(({app}) => app.select(({records}) => records.cases));
  const conflicts = devices.flatMap(({app}) => app.select(selectConflicts));
  expect(history.listMissingValues({cases, conflicts})).toEqual([]);
}

function expectCasesToFollowLink({linkedMemberId}, page) {
  for (const record of page.cases.filter(({deletedAt}) => !deletedAt)) {
    expect(record.attendingMemberId).toBe(record.attendingName === LINKABLE_NAME ? linkedMemberId : null);
  }
}

async function runSimulation(steps) {
  const simulation = await startSimulation();
  const clock = jest.spyOn(Date, 'now');
  try {
    clock.mockReturnValue(START_TIME - 1001);
    await shareFirstCase(simulation);
    for (const [index, step] of steps.entries()) {
      clock.mockReturnValue(START_TIME + index * 1001 + step.clockSkewMs);
      await runStep(simulation, step);
    }
    await settleDevices(simulation);
    const page = await pullServerLog(simulation);
    expectReplicasToMatch(simulation, page);
    expectNoMissingValue(simulation);
    expectCasesToFollowLink(simulation, page);
  } finally {
    clock.mockRestore();
    simulation.devices.forEach((device) => device.app.stop());
  }
}

test.each(SEEDS)(
  'after random saves, faults and restores, both devices match the server and no value is lost without a notice (seed %i)',
  (seed) => {
    const stepsArbitrary = fc.array(stepArbitrary, {maxLength: MAX_STEP_COUNT, size: 'max'});
    return fc.assert(fc.asyncProperty(stepsArbitrary, runSimulation), {seed, numRuns: 1, unbiased: true});
  },
  SEED_TIMEOUT_MS,
);

describe('an edit that another device deletes unseen stays restorable', () => {
  const buildStep = (type, deviceIndex, parameters) => ({
    type,
    deviceIndex,
    clockSkewMs: 0,
    caseIndex: 0,
    ...parameters,
  });
  const editSteps = [
    buildStep('editCase', 1, {fieldNames: ['diagnosis'], attendingName: LINKABLE_NAME}),
    buildStep('sync', 1),
  ];

  test.each([
    [
      'when the deletion is saved during the pull of the edit',
      [buildStep('deleteDuringSync', 0, {faultPath: '/sync/pull'})],
    ],
    [
      'when a restored server receives the deletion without the edit',
      [
        buildStep('deleteCase', 0),
        buildStep('syncWithFault', 0, {fault: 'loseResponse', faultPath: '/sync/push', faultIndex: 0}),
        buildStep('sync', 1),
        buildStep('restoreBackup', 0),
      ],
    ],
    [
      'when a restore discards the conflict before a device has pulled it',
      [
        buildStep('deleteCase', 0),
        buildStep('syncWithFault', 0, {fault: 'loseRequest', faultPath: '/sync/pull', faultIndex: 0}),
        buildStep('restoreBackup', 0),
      ],
    ],
  ])('%s', (_description, steps) => runSimulation([...editSteps, ...steps]));
});
