const {fillProgramForm, LONG_PROGRAM_NAME, NEW_USER} = require('../support/accounts');
const {chooseOption, fillField, getButton, pressButton} = require('../support/actions');
const {createApiSession, findMember} = require('../support/api');
const {captureSheet, captureSubmitStates, captureWithText} = require('../support/captureFormStates');
const {captureQueryStates} = require('../support/captureQueryStates');
const {captureScreen, captureScrolled} = require('../support/captureScreen');
const {getAccount, test} = require('../support/fixtures');

const ROSTER = [
  'Name\tEmail\tRole',
  'Amara Diallo\tamara.diallo@example.org\tAttending',
  'Isha Patel\tisha.patel@example.org\tFellow',
  'Ben Carter\t\tAttending',
  'Luis Munoz\tlmunoz@example.org\tAttending',
  `${NEW_USER.name}\t${NEW_USER.email}`,
  `Noor Haddad\t${getAccount('noor').email}\tFellow`,
].join('\n');

test('a pasted roster', async ({openApp}) => {
  const page = await openApp({user: 'grace', path: 'program/invite'});
  await captureWithText(page, 'Everyone appears here', 'setup-roster-empty');
  await fillField(page, 'Roster', ROSTER);
  await captureScreen(page, 'setup-roster');
  await captureScrolled(page.getByText(/^Line 5/), 'setup-roster-problems');
  await captureSheet(page, /^Role of Isha/, 'setup-roster-role');
  await pressButton(page, /^Luis Munoz/);
  await chooseOption(page, 'Different person');
  await captureScrolled(page.getByText(/^Add a middle name/), 'setup-namesake');
  await fillField(page, 'Full name', 'Luis R. Munoz');
  await pressButton(page, 'Done');
  await captureSubmitStates(page, {
    name: 'setup-roster-send',
    buttonName: 'Send 3 invitations',
    apiPath: '/program/invitation-batches',
  });
});

test('roster loading, error and offline', async ({openApp}) => {
  await captureQueryStates(await openApp({user: 'grace', path: 'program/invite'}), 'setup-roster', '/program/members');
});

test('a coordinator’s checklist and pasted locations', async ({openApp}) => {
  const page = await openApp({user: 'grace', path: 'program'});
  const json = {hasLocations: false, hasConfirmedRequirements: false, hasAttendings: true, hasFellows: false};
  await page.route('**/program/setup', (route) => route.fulfill({json}));
  await page.reload();
  await captureWithText(page, 'Set up your program', 'setup-checklist');
  await pressButton(page, 'Add your locations');
  await fillField(page, 'Locations', 'Children’s Hospital\nVA Medical Center\nNorthshore Surgery Center');
  await captureWithText(page, 'Already listed', 'setup-locations');
});

test('faculty who wait for the director', async ({openApp, server}) => {
  const sendRequest = await createApiSession(server, 'grace');
  await sendRequest('POST', '/program/invitations', {
    email: 'amara.diallo@example.org',
    role: 'attending',
    facultyName: 'Amara Diallo',
  });
  const luis = await findMember(sendRequest, '/program/members', 'luis');
  await sendRequest('PUT', `/attendings/${luis.id}/name`, {fullName: 'Luis A. Muñoz'});
  const page = await openApp({user: 'ada', path: 'attendings'});
  await captureWithText(page, 'Confirm 2 attendings', 'setup-confirm');
  await captureSheet(page, 'Review Luis A. Muñoz', 'setup-confirm-name');
  await getButton(page, /^Ada Okafor/)
    .first()
    .click();
  await captureScreen(page, 'setup-faculty');
  await pressButton(page, 'Correct name');
  await fillField(page, 'Full name', 'Ada N. Okafor');
  await captureScreen(page, 'setup-correct-name');
});

test('a member’s excluded cases and a stale save', async ({openApp, server}) => {
  const page = await openApp({user: 'ada', path: 'program/members'});
  await pressButton(page, /^Hana Cho/);
  await page.getByRole('radiogroup', {name: 'Class'}).getByRole('radio').last().click();
  await captureScrolled(page.getByText(/^Their first case/), 'setup-member-excluded');
  const sendRequest = await createApiSession(server, 'grace');
  const hana = await findMember(sendRequest, '/program/members', 'hana');
  await sendRequest('PUT', `/program/members/${hana.id}`, {...hana, fellowshipEnd: '2040-06-30'});
  await pressButton(page, 'Save anyway');
  await captureWithText(page, 'Someone else', 'setup-member-stale');
});

test('a request for an unlisted program', async ({openApp, server}) => {
  await (
    await createApiSession(server, 'priya')
  )('DELETE', '/join');
  const page = await openApp({user: 'priya'});
  await captureWithText(page, 'Program not listed?', 'setup-join');
  await pressButton(page, /^Program not listed/);
  await fillProgramForm(page, LONG_PROGRAM_NAME, NEW_USER);
  await captureScreen(page, 'setup-request-form');
  await pressButton(page, 'Send to the Plana team');
  await captureScrolled(getButton(page, 'Cancel request'), 'setup-request-open');

  const adminPage = await openApp({user: 'admin'});
  await captureWithText(adminPage, 'Requested', 'setup-admin-requests');
  await pressButton(adminPage, /^Review /);
  await pressButton(adminPage, 'Create and invite');
  await captureSheet(adminPage, /^Delete Summit/, 'setup-admin-delete');
  await captureSheet(adminPage, /^Rename Summit/, 'setup-admin-rename');
});
