// The random steps of a simulation. Each is plain data, so that fast-check can print and shrink a failing sequence.
import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {selectCatalog} from '../../js/sync/accountSelectors';
import {deleteRecords, saveRecords} from '../../js/sync/recordActions';
import {selectCases} from '../../js/sync/recordSelectors';
import {FAULTS} from './faultyDevice';

export const LINKABLE_NAME = 'okafer';
const REFUSED_DIAGNOSIS = 'MRN 123456';
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** Dispatches `thunk`, and adds the resulting version of the case `caseId` to `simulation.savedVersions`. */
async function recordSave(simulation, device, caseId, thunk) {
  const selectVersion = (state) => state.records.cases.find(({id}) => id === caseId);
  const previousVersion = device.app.select(selectVersion);
  await device.app.dispatch(thunk);
  simulation.savedVersions.push({...device.app.select(selectVersion), previousVersion});
}

function createCase(simulation, device, {fields, hasFeedbackRequest}) {
  const {procedures, locations} = device.app.select(selectCatalog);
  const loggedAt = new Date(Date.now()).toISOString();
  const record = {
    id: randomUUID(),
    procedureId: procedures[0].id,
    locationId: locations[0].id,
    role: 'primary',
    surgeryDate: '2026-07-14',
    loggedAt,
    ...fields,
    patientCode: `V${simulation.savedVersions.length}`,
  };
  const request = {id: randomUUID(), caseId: record.id, status: 'pending', createdAt: loggedAt};
  const changes = {cases: [record], feedbackRequests: hasFeedbackRequest ? [request] : []};
  return recordSave(simulation, device, record.id, saveRecords(changes));
}

/** Each version gets its own patient code, which identifies it. */
export function saveEdit(simulation, device, id, fields) {
  const changes = {id, ...fields, patientCode: `V${simulation.savedVersions.length}`};
  return recordSave(simulation, device, id, saveRecords({cases: [changes]}));
}

function findCaseId(device, caseIndex) {
  const cases = device.app.select(selectCases);
  return cases[caseIndex % cases.length]?.id;
}

function editCase(simulation, device, step) {
  const id = findCaseId(device, step.caseIndex);
  return id ? saveEdit(simulation, device, id, step.fields) : createCase(simulation, device, step);
}

async function deleteCase(simulation, device, {caseIndex}) {
  const id = findCaseId(device, caseIndex);
  if (id) {
    await recordSave(simulation, device, id, deleteRecords({cases: [id]}));
  }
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

function syncWithFault(_simulation, device, {fault, faultPath}) {
  return device.syncOnline((request) => (request.path === faultPath ? FAULTS[fault](request) : request.send()));
}

/** Edits a case after the server has answered a request, and before the device receives the answer. */
function editDuringSync(simulation, device, step) {
  let hasEdited = false;
  return device.syncOnline(async ({path, send}) => {
    const response = await send();
    if (path === step.faultPath && !hasEdited) {
      hasEdited = true;
      await editCase(simulation, device, step);
    }
    return response;
  });
}

const caseIndex = fc.nat(2);
const faultPath = fc.constantFrom('/sync/push', '/sync/pull');
const fields = fc.record({
  diagnosis: fc.constantFrom('ERM', 'PDR', 'Macular hole', 'Mac-off RRD', REFUSED_DIAGNOSIS),
  attendingName: fc.constantFrom(LINKABLE_NAME, 'Dr. Unknown'),
});

const STEP_TYPES = {
  createCase: {weight: 2, parameters: {fields, hasFeedbackRequest: fc.boolean()}, run: createCase},
  editCase: {weight: 6, parameters: {caseIndex, fields}, run: editCase},
  deleteCase: {weight: 1, parameters: {caseIndex}, run: deleteCase},
  toggleLink: {weight: 2, run: toggleLink},
  sync: {weight: 5, run: (_simulation, device) => device.syncOnline()},
  syncWithFault: {
    weight: 6,
    parameters: {fault: fc.constantFrom(...Object.keys(FAULTS)), faultPath},
    run: syncWithFault,
  },
  editDuringSync: {weight: 2, parameters: {caseIndex, fields, faultPath}, run: editDuringSync},
  deliverDelayedRequest: {weight: 2, run: (_simulation, device) => device.delayedRequests.pop()?.()},
  restart: {weight: 1, run: (_simulation, device) => device.restart()},
  signOutAndIn: {weight: 1, run: (_simulation, device) => device.signOutAndIn()},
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

export function runStep(simulation, step) {
  return STEP_TYPES[step.type].run(simulation, simulation.devices[step.deviceIndex], step);
}
