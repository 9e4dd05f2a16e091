// Two real sync engines against the real server. SYNC_FIRST_SEED and SYNC_SEED_COUNT choose the seeds.
import fc from 'fast-check';
import {runPythonModule} from '../../dev/serverEnvironment';
import {groupItems, indexById} from '../../js/domain/collections';
import {selectCases, selectFeedbackRequests} from '../../js/sync/recordSelectors';
import {selectRefusedEntries, selectUnsyncedEntries} from '../../js/sync/statusSelectors';
import {SYNCED} from '../../js/sync/versions';
import {startTestServer} from '../support/testServer';
import {startFaultyDevice} from './faultyDevice';
import {LINKABLE_NAME, runStep, saveEdit, stepArbitrary} from './steps';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 20);
const SEEDS = Array.from({length: SEED_COUNT}, (_, index) => FIRST_SEED + index);
const MAX_STEP_COUNT = 30;
const PROGRAM_BATCH_SIZE = Math.min(SEED_COUNT, 50);
// Leaves time to shrink a failing sequence.
const SEED_TIMEOUT_MS = 600_000;
const START_TIME = Date.parse('2026-07-14T18:00:00.000Z');

let server;
const unusedPrograms = [];

beforeAll(async () => {
  server = await startTestServer();
  runPythonModule(['flask', 'db', 'upgrade'], server.environment);
});

afterAll(() => server.stop());

function takeUnusedProgram() {
  if (unusedPrograms.length === 0) {
    const moduleArguments = ['e2e.replication.create_programs', String(PROGRAM_BATCH_SIZE)];
    unusedPrograms.push(...JSON.parse(runPythonModule(moduleArguments, server.environment)));
  }
  return unusedPrograms.pop();
}

async function startSimulation() {
  const program = takeUnusedProgram();
  const devices = await Promise.all(program.deviceTokens.map((tokens) => startFaultyDevice(server.url, tokens)));
  return {program, devices, server, savedVersions: [], linkedMemberId: null};
}

/** Ends all faults: the fellow corrects each refused case, and each device receives the other's last upload. */
async function settleDevices(simulation) {
  for (const device of simulation.devices) {
    await device.syncOnline();
    for (const {record} of device.app.select(selectRefusedEntries)) {
      await saveEdit(simulation, device, record.id, {diagnosis: 'Corrected'});
      await device.syncOnline();
    }
  }
  await simulation.devices[0].syncOnline();
}

function expectReplicasToMatch({devices}, page) {
  const indexSynced = (records) =>
    indexById(records.filter((record) => !record.deletedAt).map((record) => ({...record, ...SYNCED})));
  for (const {app} of devices) {
    expect(app.select(selectUnsyncedEntries)).toEqual([]);
    expect(indexById(app.select(selectCases))).toEqual(indexSynced(page.cases));
    expect(indexById(app.select(selectFeedbackRequests))).toEqual(indexSynced(page.feedbackRequests));
  }
}

/** The server must hold a saved version with the latest updatedAt, and never one that a later save was based on. */
function expectNoLostSave({savedVersions}, page) {
  const identifyVersion = (record) => (!record || record.deletedAt ? 'deleted' : record.patientCode);
  const serverCases = indexById(page.cases);
  for (const [id, versions] of groupItems(savedVersions, (version) => version.id)) {
    const latestVersions = versions.filter((version) =>
      versions.every((other) => other.updatedAt <= version.updatedAt),
    );
    const serverVersion = identifyVersion(serverCases.get(id));
    expect(latestVersions.map(identifyVersion)).toContain(serverVersion);
    expect(versions.map((version) => version.previousVersion?.patientCode)).not.toContain(serverVersion);
  }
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
    for (const [index, step] of steps.entries()) {
      clock.mockReturnValue(START_TIME + index * 1001 + step.clockSkewMs);
      await runStep(simulation, step);
    }
    await settleDevices(simulation);
    const page = await server.sendRequest(simulation.program.fellowToken, 'GET', '/sync/pull');
    expectReplicasToMatch(simulation, page);
    expectNoLostSave(simulation, page);
    expectCasesToFollowLink(simulation, page);
  } finally {
    clock.mockRestore();
    simulation.devices.forEach((device) => device.app.stop());
  }
}

test.each(SEEDS)(
  'after random saves, relinks and faults, both devices match the server and no save is lost (seed %i)',
  (seed) => {
    const stepsArbitrary = fc.array(stepArbitrary, {maxLength: MAX_STEP_COUNT, size: 'max'});
    return fc.assert(fc.asyncProperty(stepsArbitrary, runSimulation), {seed, numRuns: 1, unbiased: true});
  },
  SEED_TIMEOUT_MS,
);
