// Test data. Catalog ids are the names, so a test can write `procedureId: 'PPV + SB'`.
import {CATEGORY_DEFAULTS} from '../js/domain/operations/groups';
import procedureGroups from '../server/migrations/data/procedure_groups.json';
import procedures from '../server/migrations/data/procedures.json';

export const TODAY = '2027-01-14';
/** Noon on TODAY, a Thursday, in the local time zone. */
export const NOW = new Date(`${TODAY}T12:00:00`);

const programId = 'lakeside';

export const FELLOWSHIP = {
  programId,
  programName: 'Lakeside Retina Fellowship',
  requirementsConfirmed: false,
  start: '2026-07-01',
  end: '2028-06-30',
  lastDate: '2028-06-30',
};

export const CATALOG = {
  procedures: procedures.map((procedure) => ({
    ...procedure,
    id: procedure.name,
    custom: false,
    group: procedureGroups[procedure.name] ?? CATEGORY_DEFAULTS[procedure.category].group,
  })),
  locations: [
    {id: 'Location A', programId, name: 'Location A', archived: false},
    {id: 'Location B', programId, name: 'Location B', archived: false},
    {id: 'Closed clinic', programId, name: 'Closed clinic', archived: true},
  ],
  attendings: [
    {id: 'okafor', programId, name: 'Ada Okafor', isActive: true, variations: ['ada okafor', 'okafer']},
    {id: 'munoz', programId, name: 'Luis Muñoz', isActive: true, variations: ['luis munoz']},
  ],
  requirements: [
    {programId, key: 'vitrectomy', body: 'AUPO', label: 'Vitrectomy', minimum: 100, role: 'primary'},
    {programId, key: 'scleral_buckle', body: 'AUPO', label: 'Scleral buckle', minimum: 20, role: 'primary'},
    {programId, key: 'injection', body: 'AUPO', label: 'Injections', minimum: 50, role: 'primary'},
    {programId, key: 'didactic', body: 'ASRS', label: 'Didactics', minimum: 40, role: 'any'},
  ],
};

const STAFF_PERMISSIONS = ['play_games', 'view_program', 'manage_program'];
const ROLE_PERMISSIONS = {
  fellow: ['play_games', 'log_cases', 'sync_own_log'],
  attending: ['play_games', 'answer_feedback'],
  coordinator: STAFF_PERMISSIONS,
  director: [
    ...STAFF_PERMISSIONS,
    'answer_feedback',
    'review_feedback',
    'toggle_feedback',
    'link_attendings',
    'edit_requirements',
    'manage_directors',
    'sign_logs',
  ],
};

/** Returns a GET /me response for an active member. `user`, `membership` and `program` are merged into the defaults. */
export function buildAccount(role = 'fellow', {user, membership, program, ...fields} = {}) {
  return {
    user: {id: 'maya', email: 'maya@example.org', displayName: 'Maya Raman', biometricEnabled: false, ...user},
    membership: {
      id: 'membership',
      userId: 'maya',
      fellowshipStart: null,
      fellowshipEnd: null,
      programId,
      role,
      status: 'active',
      ...membership,
    },
    program: {
      id: programId,
      name: FELLOWSHIP.programName,
      timeZone: 'America/Chicago',
      feedbackEnabled: true,
      reminderTime: '18:00',
      reminderDays: [1, 2, 3, 4, 5],
      weeklySummaryEnabled: true,
      weeklySummaryDay: 1,
      notificationDefaults: [],
      requirementsConfirmed: false,
      ...program,
    },
    fellowship: role === 'fellow' ? FELLOWSHIP : null,
    earlierFellowships: [],
    permissions: ROLE_PERMISSIONS[role],
    ...fields,
  };
}

let recordCount = 0;

export function buildRecord(fields) {
  recordCount += 1;
  return {id: `record-${recordCount}`, updatedAt: '2027-01-01T00:00:00.000Z', deletedAt: null, ...fields};
}

/** Returns a case that was logged on its surgery date. */
export function buildCase({surgeryDate = '2027-01-12', ...fields} = {}) {
  return buildRecord({
    programId,
    procedureId: 'PPV for RD',
    diagnosis: 'Mac-off RRD',
    role: 'primary',
    locationId: 'Location A',
    attendingName: 'Ada Okafor',
    attendingMemberId: fields.attendingName ? null : 'okafor',
    surgeryDate,
    patientCode: null,
    stepKeys: [],
    eye: null,
    complicationKeys: [],
    privateNote: null,
    loggedAt: `${surgeryDate}T00:00:00.000Z`,
    loggedLocalDate: surgeryDate,
    importBatchId: null,
    ...fields,
  });
}

export function buildActivity({date = '2027-01-12', ...fields} = {}) {
  return buildRecord({programId, type: 'injection', date, createdAt: `${date}T00:00:00.000Z`, ...fields});
}

/** Returns the fields that everyone but the owner receives about an operation with a catalog procedure. */
export function buildOperationView(procedureName) {
  const {name, category, group, cptCode} = CATALOG.procedures.find(({id}) => id === procedureName);
  return {
    fellowName: 'Maya Raman',
    procedure: {name, category, group, cptCode},
    stepKeys: [],
    eye: null,
    role: 'primary',
    surgeryDate: TODAY,
  };
}
