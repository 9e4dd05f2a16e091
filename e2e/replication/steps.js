// The random steps of a simulation. Each is plain data, so that fast-check can print and shrink a failing sequence.
import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {selectCatalog} from '../../js/sync/accountSelectors';
import {selectConflictNotices} from '../../js/sync/conflictSelectors';
import {selectPullState} from '../../js/sync/pullState';
import {deleteRecords, dismissConflicts, restoreConflict, saveRecords} from '../../js/sync/recordActions';
import {selectCases, selectConflicts} from '../../js/sync/recordSelectors';
import {FAULTS} from './faultyDevice';
import {TRACKED_FIELDS} from './valueHistory';

export const LINKABLE_NAME = 'okafer';
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** Returns a value that no other save has used for each of `fieldNames`. The server refuses one with "MRN". */
export function buildUniqueValues(simulation, fieldNames, isRefused = false) {
  simulation.saveCount += 1;
  return Object.fromEntries(fieldNames.map((field) => [field, `${isRefused ? 'MRN ' : 'V'}${simulation.saveCount}`]));
}

function createCase(simulation, device, {isRefused, attendingName, hasFeedbackRequest}) {
  const {procedures, locations} = device.app.select(selectCatalog);
  const loggedAt = new Date(Date.now()).toISOString();
  const record = {
    id: randomUUID(),
    procedureId: procedures[0].id,
    locationId: locations[0].id,
    role: 'primary',
    attendingName,
    surgeryDate: '2026-07-14',
    loggedAt,
    stepKeys: [],
    complicationKeys: [],
    ...buildUniqueValues(simulation, TRACKED_FIELDS, isRefused),
  };
  const request = {id: randomUUID(), caseId: record.id, status: 'pending', createdAt: loggedAt};
  simulation.history.recordSave(record);
  return device.app.dispatch(saveRecords({cases: [record], feedbackRequests: hasFeedbackRequest ? [request] : []}));
}

export function saveEdit(simulation, device, record, fields) {
  const changes = {id: record.id, ...fields};
  simulation.history.recordSave(changes, record);
  return device.app.dispatch(saveRecords({cases: [changes]}));
}

function findCase(device, caseIndex) {
  const cases = device.app.select(selectCases);
  return cases[caseIndex % cases.length];
}

function editCase(simulation, device, step) {
  const record = findCase(device, step.caseIndex);
  if (!record) {
    return createCase(simulation, device, step);
  }
  const values = buildUniqueValues(simulation, step.fieldNames, step.isRefused);
  return saveEdit(simulation, device, record, {...values, attendingName: step.attendingName});
}

async function deleteCase({history}, device, {caseIndex}) {
  const record = findCase(device, caseIndex);
  if (record) {
    history.recordDismissal(device.app.select(selectConflicts).filter(({recordId}) => recordId === record.id));
    history.recordSave({id: record.id, deletedAt: new Date().toISOString()}, record);
    await device.app.dispatch(deleteRecords({cases: [record.id]}));
  }
}

async function resolveConflict({history}, device, {isRestored}) {
  const [notice] = device.app.select(selectConflictNotices);
  if (notice) {
    history.recordResolution(notice, isRestored);
    await device.app.dispatch(isRestored ? restoreConflict(notice) : dismissConflicts([notice]));
  }
}

export const pullServerLog = ({server, program}) => server.sendRequest(program.fellowToken, 'GET', '/sync/pull');

async function createBackup(simulation) {
  await simulation.server.runCommand('create_backup', simulation.program.fellowId);
  simulation.backupLinkedMemberId = simulation.linkedMemberId;
}

/** With `revokesSessions`, the server signs out every device, as it does after `finish-restore`. */
async function restoreBackup(simulation, _device, {revokesSessions}) {
  const {server, program, devices, history} = simulation;
  await server.runCommand('restore_backup', program.fellowId);
  simulation.linkedMemberId = simulation.backupLinkedMemberId;
  history.recordRestore([
    await pullServerLog(simulation),
    ...devices.map(({app}) => app.select(({records}) => records)),
  ]);
  for (const device of revokesSessions ? devices : []) {
    await device.signOutAndIn('server_restored');
  }
}

/** The server's answer to a sign-out tells the device about a restore that it has missed. */
async function signOutAndIn(simulation, device) {
  const {epoch} = device.app.select(selectPullState);
  const hasMissedRestore = epoch !== undefined && epoch !== (await pullServerLog(simulation)).syncEpoch;
  await device.signOutAndIn(hasMissedRestore ? 'server_restored' : 'signed_out');
}

/** The director links LINKABLE_NAME to themselves, or unlinks it. */
async function toggleLink(simulation) {
  const {directorToken, directorMemberId} = simulation.program;
  if (simulation.linkedMemberId) {
    const {faculty} = await simulation.server.sendRequest(directorToken, 'GET', '/attendings');
    const variation = faculty[0].variations.find(({variant}) => variant === LINKABLE_NAME);
    await simulation.server.sendRequest(directorToken, 'DELETE', `/name-variations/${variation.id}`);
  } else {
    await simulation.server.sendRequest(directorToken, 'POST', `/attendings/${directorMemberId}/variations`, {
      name: LINKABLE_NAME,
    });
  }
  simulation.linkedMemberId = simulation.linkedMemberId ? null : directorMemberId;
}

/** Applies `fault` to the request at `faultIndex` among those to `faultPath`, or to each of them if it is null. */
function syncWithFault(_simulation, device, {fault, faultPath, faultIndex}) {
  let requestIndex = 0;
  return device.syncOnline((request) => {
    const isFaulty = request.path === faultPath && (faultIndex === null || requestIndex++ === faultIndex);
    return isFaulty ? FAULTS[fault](request) : request.send();
  });
}

/** Runs `changeCase` after the server has answered a request, and before the device receives the answer. */
const runDuringSync = (changeCase) => (simulation, device, step) => {
  let hasChanged = false;
  return device.syncOnline(async ({path, send}) => {
    const response = await send();
    if (path === step.faultPath && !hasChanged) {
      hasChanged = true;
      await changeCase(simulation, device, step);
    }
    return response;
  });
};

const caseIndex = fc.nat(2);
const faultPath = fc.constantFrom('/sync/push', '/sync/pull');
const editParameters = {
  caseIndex,
  fieldNames: fc.subarray(TRACKED_FIELDS, {minLength: 1, maxLength: 2}),
  isRefused: fc.nat(7).map((number) => number === 7),
  attendingName: fc.constantFrom(LINKABLE_NAME, 'Dr. Unknown'),
};

const STEP_TYPES = {
  createCase: {weight: 1, parameters: {...editParameters, hasFeedbackRequest: fc.boolean()}, run: createCase},
  editCase: {weight: 10, parameters: editParameters, run: editCase},
  resolveConflict: {weight: 2, parameters: {isRestored: fc.boolean()}, run: resolveConflict},
  createBackup: {weight: 2, run: createBackup},
  restoreBackup: {weight: 2, parameters: {revokesSessions: fc.boolean()}, run: restoreBackup},
  deleteCase: {weight: 1, parameters: {caseIndex}, run: deleteCase},
  toggleLink: {weight: 1, run: toggleLink},
  sync: {weight: 5, run: (_simulation, device) => device.syncOnline()},
  syncWithFault: {
    weight: 6,
    parameters: {fault: fc.constantFrom(...Object.keys(FAULTS)), faultPath, faultIndex: fc.constantFrom(0, 0, null, 1)},
    run: syncWithFault,
  },
  editDuringSync: {weight: 2, parameters: {...editParameters, faultPath}, run: runDuringSync(editCase)},
  deleteDuringSync: {weight: 1, parameters: {caseIndex, faultPath}, run: runDuringSync(deleteCase)},
  deliverDelayedRequest: {weight: 2, run: (_simulation, device) => device.delayedRequests.pop()?.()},
  restart: {weight: 1, run: (_simulation, device) => device.restart()},
  signOutAndIn: {weight: 1, run: signOutAndIn},
};

export const stepArbitrary = fc.oneof(
  ...Object.entries(STEP_TYPES).map(([type, {weight, parameters}]) => ({
    weight,
    arbitrary: fc.record({
      type: fc.constant(type),
      deviceIndex: fc.nat(1),
      clockSkewMs: fc.constantFrom(0, -5000, 5000, -YEAR_MS, YEAR_MS),
      ...parameters,
    }),
  })),
);

/** Both devices start with one synced case, so that a short sequence already has concurrent edits. */
export async function shareFirstCase(simulation) {
  await createCase(simulation, simulation.devices[0], {attendingName: LINKABLE_NAME});
  for (const device of simulation.devices) {
    await device.syncOnline();
  }
}

export function runStep(simulation, step) {
  return STEP_TYPES[step.type].run(simulation, simulation.devices[step.deviceIndex], step);
}
