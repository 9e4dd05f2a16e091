import {buildCase, buildOperationView, buildRecord} from './fixtures';

/** Returns a fellow's synced request that waits for Ada Okafor. */
export function buildRequest(caseId, fields) {
  return buildRecord({
    caseId,
    fellowId: 'maya',
    attendingMemberId: 'okafor',
    status: 'pending',
    note: null,
    createdAt: '2027-01-12T18:00:00.000Z',
    ...fields,
  });
}

export function buildAnswer(caseId, fields) {
  return buildRequest(caseId, {
    status: 'answered',
    zwischLevel: 'passive_help',
    comment: 'Controlled peel.',
    answeredAt: '2027-01-13T12:00:00.000Z',
    ...fields,
  });
}

export function buildRatedOperation(procedureId, fields) {
  const {procedure, stepKeys, eye, role} = buildOperationView(procedureId);
  return {procedureId, procedure, stepKeys, eye, role, surgeryDate: buildCase().surgeryDate, ...fields};
}

/** Returns a request as the API lists it for faculty. */
export function buildListedRequest(id, fields) {
  return {
    id,
    ...buildOperationView('PPV + ERM peel'),
    surgeryDate: '2027-01-13',
    diagnosis: 'ERM',
    patientCode: null,
    note: null,
    dayCaseNumber: 1,
    dayCaseCount: 1,
    isUnrequested: false,
    emailedAt: null,
    attendingId: null,
    zwischLevel: null,
    comment: null,
    ...fields,
  };
}

export const buildPage = (items) => ({items, nextCursor: null, totalCount: items.length});
