// Responses of the staff endpoints. TODAY is day 198 of FELLOWSHIP's 731.
import {buildOperationView, CATALOG, FELLOWSHIP, TODAY} from './fixtures';

/** Vitrectomy, of which 28 are expected by TODAY, and scleral buckle, of which 6 are. */
export const PROGRESS_CONTEXT = {today: TODAY, requirements: CATALOG.requirements.slice(0, 2)};

/** `counts` maps catalog procedure names to `[primary, assisting]`. */
function buildProcedureCounts(counts) {
  return Object.entries(counts).map(([name, [primary, assisting = 0]]) => {
    const {category, group, cptCode, requirementKeys} = CATALOG.procedures.find((procedure) => procedure.name === name);
    return {
      procedureId: name,
      name,
      category,
      group,
      cptCode,
      requirementKeys,
      primary,
      assisting,
      stepCounts: [{stepKeys: [], primary, assisting}],
    };
  });
}

/** Returns the log of a fellow who is on pace and has a case today. The id is the lowercase first name. */
export function buildFellowLog(name, {procedures = {PPV: [30], 'Scleral buckle': [10]}, fellow, ...fields} = {}) {
  const summary = {
    procedureCounts: buildProcedureCounts(procedures),
    attendingCounts: [],
    monthCounts: [],
    activityCounts: [],
    surgeryDates: [TODAY],
    timelyDates: [],
    ...fields,
  };
  const id = name.split(' ')[0].toLowerCase();
  return {
    fellow: {id, name, isCurrent: true, joinedDate: FELLOWSHIP.start, fellowship: FELLOWSHIP, ...fellow},
    period: {procedureCounts: summary.procedureCounts, attendingCounts: summary.attendingCounts},
    summary,
  };
}

/** Returns the LogHistory of `log`, with every case on `date`. */
export function buildHistory({summary}, date = TODAY) {
  const operations = summary.procedureCounts.flatMap(({procedureId, requirementKeys, ...counts}) =>
    ['primary', 'assisting'].map((role) => ({
      procedureId,
      requirementKeys,
      stepKeys: [],
      role,
      dates: Array(counts[role]).fill(date),
    })),
  );
  return {operations, activities: []};
}

export function buildProgramCase(fields) {
  return {
    id: 'case-1',
    fellowId: 'maya',
    ...buildOperationView('PPV for RD'),
    diagnosis: 'Mac-off RRD',
    locationName: 'Location A',
    attendingName: 'Ada Okafor',
    patientCode: 'K-41',
    ...fields,
  };
}

const NO_TASKS = {
  unroutedRequestCount: 0,
  unroutedNames: [],
  facultyAdmissionCount: 0,
  joinRequestCount: 0,
  inboxCount: 0,
  signOffRequests: [],
};

/** Returns the stand-in server's routes for a program of `logs`. Only the first fellow can be opened. */
export function buildStaffRoutes(logs, {tasks, latestCases = []} = {}) {
  const [log] = logs;
  const fellowPath = `/oversight/fellows/${log?.fellow.id}`;
  return {
    'GET /oversight/date': () => ({today: TODAY}),
    'GET /oversight/today': () => ({...PROGRESS_CONTEXT, logs, latestCases, tasks: {...NO_TASKS, ...tasks}}),
    'GET /oversight/fellows': ({query}) => ({...PROGRESS_CONTEXT, logs: query.group === 'current' ? logs : []}),
    'GET /oversight/insights': () => ({today: TODAY, logs}),
    'GET /oversight/cohort-report': () => ({...PROGRESS_CONTEXT, programName: FELLOWSHIP.programName, logs}),
    [`GET ${fellowPath}`]: () => ({...PROGRESS_CONTEXT, log, history: buildHistory(log)}),
    [`GET ${fellowPath}/review-report`]: () => ({...PROGRESS_CONTEXT, log, history: buildHistory(log), answers: []}),
    [`POST ${fellowPath}/cases/search`]: () => ({items: [buildProgramCase()], nextCursor: null, totalCount: 1}),
    [`GET ${fellowPath}/cases/values`]: () => ({procedures: [], diagnoses: [], locations: []}),
    [`POST ${fellowPath}/cases/export`]: () => ({items: [buildProgramCase()]}),
  };
}
