// A log with every kind of record on which two views could disagree, written through the real API.
const {randomUUID} = require('node:crypto');
const moment = require('moment');
const {createCohort} = require('./cohort');

const CUSTOM_PROCEDURE = {name: 'Sponge buckle', category: 'SB'};
const LINKED_MISSPELLING = 'Dr Castilo';
const UNLINKED_MISSPELLING = 'Nováck';

const CASES = [
  {procedureName: 'PPV + SB', attendingName: 'Irene Castillo', daysAgo: 0, diagnosis: 'Mac-off RRD, 20% SF6'},
  {procedureName: 'PPV', attendingName: LINKED_MISSPELLING, daysAgo: 1, patientCode: 'K_41'},
  {
    procedureName: 'PPV',
    attendingName: 'Mateo Novak',
    daysAgo: 7,
    patientCode: 'KR41',
    role: 'assisting',
    stepKeys: ['retinectomy'],
  },
  {procedureName: CUSTOM_PROCEDURE.name, attendingName: 'Dr. Mateo Novak', daysAgo: 40},
  {procedureName: 'Intravitreal injection', attendingName: UNLINKED_MISSPELLING, daysAgo: 100},
  {procedureName: 'PPV', attendingName: 'Irene Castillo', daysAgo: 100, stepKeys: ['scleral_buckle', 'retinectomy']},
  // Each of these would extend a streak.
  {procedureName: 'Scleral buckle', attendingName: 'Irene Castillo', daysAgo: 2, isDeleted: true},
  {procedureName: 'PPV', attendingName: 'Mateo Novak', daysAgo: 14, isDeleted: true},
];

const ACTIVITIES = [
  {type: 'injection'},
  {type: 'injection'},
  {type: 'injection'},
  {type: 'injection', isDeleted: true},
  {type: 'publication'},
];

const subtractDays = (date, dayCount) => moment(date).subtract(dayCount, 'days').format('YYYY-MM-DD');

function buildRecord({isDeleted, ...fields}) {
  const updatedAt = new Date().toISOString();
  return {id: randomUUID(), updatedAt, deletedAt: isDeleted ? updatedAt : null, ...fields};
}

function buildPushBody(catalog, today) {
  const now = new Date().toISOString();
  const customProcedure = buildRecord(CUSTOM_PROCEDURE);

  function buildCase({procedureName, daysAgo, ...fields}) {
    const surgeryDate = subtractDays(today, daysAgo);
    return buildRecord({
      procedureId: [...catalog.procedures, customProcedure].find(({name}) => name === procedureName).id,
      locationId: catalog.locations[0].id,
      diagnosis: 'Vitreous hemorrhage',
      role: 'primary',
      surgeryDate,
      loggedAt: now,
      loggedLocalDate: surgeryDate,
      ...fields,
    });
  }

  return {
    procedures: [customProcedure],
    cases: CASES.map(buildCase),
    activities: ACTIVITIES.map((fields) => buildRecord({date: today, createdAt: now, ...fields})),
  };
}

/** Adds "Advanced repair", which "PPV + SB" and a retinectomy credit. */
async function addProgramRequirement(server, director, catalog) {
  const {items} = await server.sendRequest(director.accessToken, 'GET', '/program/requirements');
  const procedureIds = [catalog.procedures.find(({name}) => name === 'PPV + SB').id];
  const target = {key: 'program-advanced', label: 'Advanced repair', minimum: 30, role: 'primary'};
  await server.sendRequest(director.accessToken, 'PUT', '/program/requirements', {
    items,
    programItems: [{...target, procedureIds, stepKeys: ['retinectomy']}],
  });
}

/**
 * Returns the sign-ins of Priya Shah and of her director, Irene Castillo. Priya is on day 184 of 730, which 30 days
 * of leave make training day 154 of 700: an even pace is at 22%.
 */
async function createMixedLog(server) {
  const {director, fellows} = createCohort(server, {fellowCount: 1, attendingCount: 2, recordCount: 0, dayCount: 184});
  const [fellow] = fellows;
  const catalog = await server.sendRequest(fellow.accessToken, 'GET', '/catalog');
  const {today} = await server.sendRequest(director.accessToken, 'GET', '/oversight/date');
  const memberId = catalog.attendings.find(({name}) => name === 'Irene Castillo').id;
  await server.sendRequest(fellow.accessToken, 'POST', '/sync/push', buildPushBody(catalog, today));
  await server.sendRequest(director.accessToken, 'POST', `/attendings/${memberId}/variations`, {
    name: LINKED_MISSPELLING,
  });
  const {user} = await server.sendRequest(fellow.accessToken, 'GET', '/me');
  await server.sendRequest(director.accessToken, 'POST', `/oversight/fellows/${user.id}/leaves`, {
    start: subtractDays(today, 80),
    end: subtractDays(today, 51),
  });
  await addProgramRequirement(server, director, catalog);
  return {fellow, director, today};
}

module.exports = {createMixedLog};
