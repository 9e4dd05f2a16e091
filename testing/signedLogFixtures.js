// Responses of the signed log endpoints.
import {buildLogRecords} from '../js/domain/documents/logRecords';
import {buildActivity, buildCase, CATALOG, FELLOWSHIP} from './fixtures';
import {removeTags} from './reportFixtures';

const PERIOD = {
  fellowName: 'Maya Raman',
  programName: FELLOWSHIP.programName,
  startDate: '2026-07-01',
  endDate: '2026-12-31',
};
const TOTALS = [
  {label: 'All cases', primary: 604, assisting: 188},
  {label: 'Vitrectomy', primary: 531, assisting: 152},
];

export const VERIFICATION_CODE = 'ABCDE-FGHJK-LMNPQ-RSTUV-WXYZ2';
export const VERIFICATION_URL = `https://plana.example.org/app/verify#${VERIFICATION_CODE}`;

function getProcedure(procedureId) {
  const {id, name, category, group, cptCode, custom, requirementKeys} = CATALOG.procedures.find(
    (item) => item.id === procedureId,
  );
  return {id, name, category, group, cptCode, custom, requirementKeys};
}

/** Returns LogRecords. `cases` and `activities` hold the fields that differ from the defaults. */
export function buildRecords({cases = [], activities = []} = {}) {
  const log = {
    cases: cases.map((fields) => buildCase({surgeryDate: '2026-10-05', ...fields})),
    activities: activities.map((fields) =>
      buildActivity({date: '2026-10-05', title: null, venue: null, laserType: null, ...fields}),
    ),
  };
  return buildLogRecords(
    log,
    getProcedure,
    CATALOG.locations.map(({id, name}) => ({id, name})),
  );
}

export const buildVerification = (fields) => ({
  ...PERIOD,
  signerName: 'Ada Okafor',
  signedDate: '2027-01-04',
  totals: TOTALS,
  status: 'valid',
  statusDate: null,
  ...fields,
});

export const buildSignedLog = (fields) =>
  buildVerification({
    id: 'log-1',
    fellowId: 'fellow-1',
    programId: FELLOWSHIP.programId,
    signedAt: '2027-01-04T18:30:00.000Z',
    revocationReason: null,
    verificationUrl: null,
    ...fields,
  });

export const buildSignOffRequest = (fields) => ({
  ...PERIOD,
  id: 'request-1',
  programId: FELLOWSHIP.programId,
  caseCount: 1,
  requestedAt: '2027-01-02T18:00:00.000Z',
  declineReason: null,
  ...fields,
});

export const buildReview = ({records = buildRecords({cases: [{}]}), ...fields} = {}) => ({
  request: buildSignOffRequest(),
  snapshot: {...PERIOD, totals: TOTALS, records},
  digest: 'first',
  overlappingLogs: [],
  ...fields,
});

export const buildChanges = ({signed, current} = {}) => ({
  signed: buildRecords(signed),
  current: buildRecords(current),
});

/** Returns the stand-in server's reading routes below `basePath`, which is that of the owner or that of staff. */
export function buildSignedLogRoutes(basePath, {requests = [], signedLogs = [], changes = buildChanges()} = {}) {
  const logRoutes = signedLogs.flatMap((signedLog) => [
    [`GET ${basePath}/${signedLog.id}`, () => ({signedLog, changes})],
    [`GET ${basePath}/${signedLog.id}/document`, () => ({signedLog, records: buildRecords({cases: [{}]})})],
  ]);
  return {[`GET ${basePath}`]: () => ({requests, signedLogs}), ...Object.fromEntries(logRoutes)};
}

/** Returns the visible text of a report's `html`, with single spaces. */
export const getDocumentText = (html) => removeTags(html.replace(/<style>.*?<\/style>/gs, ''));

export const getSharedPdfText = (services) => getDocumentText(services.files.sharePdf.mock.lastCall[0].html);
