// The responses that the program administration screens read.
import {buildAccount, CATALOG} from './fixtures';
import {renderApp} from './renderApp';

export const FELLOWSHIP_DATES = {fellowshipStart: '2026-07-01', fellowshipEnd: '2028-06-30'};

/** The id is the lowercase first name. */
export function buildMember(displayName, role, fields) {
  const id = displayName.split(' ')[0].toLowerCase();
  return {
    id,
    displayName,
    email: `${id}@example.org`,
    role,
    status: 'active',
    isGraduate: false,
    isAlumnus: false,
    firstCaseDate: null,
    lastCaseDate: null,
    facultyName: null,
    fellowshipStart: null,
    fellowshipEnd: null,
    needsConfirmation: false,
    requestedAt: '2027-01-13T18:00:00.000Z',
    ...(role === 'fellow' && FELLOWSHIP_DATES),
    ...fields,
  };
}

export function buildInvitation(fields) {
  return {
    id: 'invitation',
    email: 'ruth@example.org',
    role: 'attending',
    facultyName: null,
    fellowshipStart: null,
    fellowshipEnd: null,
    expiresAt: '2027-01-20T12:00:00.000Z',
    isExpired: false,
    ...fields,
  };
}

const MUTATION_RESPONSES = [
  {routePattern: /^PATCH .program.locations/, body: CATALOG.locations[0]},
  {routePattern: /^PATCH .program.settings$/, body: buildAccount().program},
  {routePattern: /^POST .program.invitations/, body: buildInvitation()},
  {routePattern: /-batches$/, body: {items: []}},
];

/** Returns undefined for a route that answers 204. */
const getMutationResponse = ({route}) => MUTATION_RESPONSES.find(({routePattern}) => routePattern.test(route))?.body;

const MEMBERS = [
  buildMember('Ada Okafor', 'director'),
  buildMember('Elena Petrova', 'fellow', {isGraduate: true, isAlumnus: true}),
  buildMember('Grace Whitfield', 'coordinator'),
  buildMember('Luis Muñoz', 'attending'),
  buildMember('Maya Raman', 'fellow', {firstCaseDate: '2026-07-06', lastCaseDate: '2026-12-18'}),
  buildMember('Ravi Menon', 'fellow', {status: 'removed', isAlumnus: true, fellowshipStart: '2026-08-01'}),
];
const IDENTIFIED_ATTENDINGS = [
  {id: 'luis', name: 'Luis Muñoz', email: 'luis@example.org', standing: 'member', variants: ['luis munoz']},
  {id: 'lee', name: 'Pat Lee', email: 'pat@example.org', standing: 'former', variants: ['pat lee']},
];
const STAFF_MEMBER_IDS = {director: 'ada', coordinator: 'grace'};

export const COMPLETE_SETUP = {
  hasLocations: true,
  hasConfirmedRequirements: true,
  hasAttendings: true,
  hasFellows: true,
};

/**
 * Renders `path` for Ada, the director, or Grace, the coordinator. `mutationRoute` succeeds, and the returned
 * `listBodies()` gives the bodies that it received.
 */
export async function renderProgram(path, {role = 'director', mutationRoute, routes} = {}) {
  const account = buildAccount(role, {membership: {id: STAFF_MEMBER_IDS[role]}});
  const requirements = CATALOG.requirements.map((requirement) => ({...requirement, isTracked: true}));
  const {server} = await renderApp({
    path,
    account,
    routes: {
      'GET /program/settings': () => account.program,
      'GET /program/setup': () => COMPLETE_SETUP,
      'GET /program/members': () => ({items: MEMBERS}),
      'GET /program/claimable-attendings': () => ({
        items: [{id: 'lindqvist', name: 'Johan Lindqvist'}],
        identifiedAttendings: IDENTIFIED_ATTENDINGS,
      }),
      'GET /program/join-requests': () => ({items: []}),
      'GET /program/invitations': () => ({items: []}),
      'GET /program/locations': () => ({items: CATALOG.locations}),
      'GET /program/requirements': () => ({isConfirmed: false, items: requirements.slice(0, 2), programItems: []}),
      ...(mutationRoute && {[mutationRoute]: getMutationResponse}),
      ...routes,
    },
  });
  return {server, listBodies: () => server.listRequests(mutationRoute).map((request) => request.body)};
}
