const {fillField, getButton, pressButton} = require('../support/actions');
const {createApiSession} = require('../support/api');
const {captureSubmitStates, captureWithText} = require('../support/captureFormStates');
const {captureQueryStates} = require('../support/captureQueryStates');
const {captureScreen, captureScrolled, captureScrolledToText} = require('../support/captureScreen');
const {requestFeedbackAsNoor} = require('../support/feedback');
const {test} = require('../support/fixtures');

const LONG_NAME = 'Maximiliana Featherstonehaugh-Villanueva';
const ADMISSION = {
  kind: 'joined',
  memberId: 'new',
  fullName: 'Patricia Lee',
  email: 'patricia.lee@example.org',
  claimedMemberId: null,
};
const VISITOR_NAMES = ['Dr. Abara', 'Dr. Brandt', 'Dr. Costa', 'Dr. Dimitriou', 'Dr. Engel', `Dr. ${LONG_NAME}`];
const UNKNOWN_CASE_ID = '00000000-0000-4000-8000-000000000000';

/** Presses each of `buttonNames`, then captures and closes the sheet that is open. */
async function captureNestedSheet(page, buttonNames, name) {
  for (const buttonName of buttonNames) {
    await getButton(page, buttonName).first().click();
  }
  await captureScreen(page, name);
  await pressButton(page, 'Close');
}

async function addAdmission(route) {
  const directory = await (await route.fetch()).json();
  await route.fulfill({json: {...directory, admissions: [ADMISSION]}});
}

async function addUnlinkedNames(route) {
  const directory = await (await route.fetch()).json();
  const visitors = VISITOR_NAMES.map((name) => ({name, variant: name, caseCount: 1, suggestedMemberIds: []}));
  await route.fulfill({json: {...directory, unlinkedNames: [...directory.unlinkedNames, ...visitors]}});
}

test('linking and routing', async ({openApp}) => {
  await captureWithText(await openApp({user: 'grace', path: 'attendings'}), 'Faculty', 'attendings-coordinator');

  const page = await openApp({user: 'ada', path: 'attendings'});
  await captureWithText(page, 'Faculty', 'attendings');
  await captureNestedSheet(page, [/^Route /], 'attendings-route');
  await pressButton(page, 'Link Dr Okafer');
  await captureScreen(page, 'attendings-link');
  await captureSubmitStates(page, {name: 'attendings-link', buttonName: 'Link name', apiPath: '/attendings'});
  await pressButton(page, 'Link name');
  await pressButton(page, 'Link JL');
  await pressButton(page, 'Link name');
  await captureWithText(page, 'Nothing to link', 'attendings-all-linked');
  await captureQueryStates(page, 'attendings', '/attendings');
});

test('more unlinked names than the first page holds', async ({openApp}) => {
  const page = await openApp({user: 'ada', path: 'more'});
  await page.route((url) => url.pathname === '/attendings', addUnlinkedNames);
  await page.goto('attendings');
  await captureScrolled(getButton(page, 'Show more (3 left)'), 'attendings-first-page');
  await pressButton(page, 'Show more (3 left)');
  await captureScrolled(getButton(page, 'Link Dr. Engel'), 'attendings-expanded');
});

test('the faculty', async ({openApp}) => {
  const page = await openApp({user: 'ada', path: 'attendings'});
  await captureNestedSheet(page, [/^Luis Muñoz/], 'attendings-member');
  await captureNestedSheet(page, [/^Luis Muñoz/, /^Unlink /], 'attendings-unlink');
  await captureNestedSheet(page, [/^Luis Muñoz/, 'Add a variation'], 'attendings-variation');
  await pressButton(page, 'Add an attending');
  await fillField(page, 'Full name', 'Luis Munoz');
  await pressButton(page, 'Add attending');
  await captureWithText(page, 'already linked', 'attendings-add-invalid');
  await fillField(page, 'Full name', LONG_NAME);
  await captureScreen(page, 'attendings-add');
  await pressButton(page, 'Add attending');
  await captureNestedSheet(page, [new RegExp(`^${LONG_NAME}`)], 'attendings-no-account');
  await captureNestedSheet(page, [new RegExp(`^${LONG_NAME}`), 'Remove'], 'attendings-remove');
  await captureScrolledToText(page, 'Faculty', 'attendings-faculty');
  await page.route((url) => url.pathname === '/attendings', addAdmission);
  await page.reload();
  await captureNestedSheet(page, ['Review Patricia Lee'], 'attendings-confirm');
});

test('supervised cases', async ({openApp}) => {
  const page = await openApp({user: 'luis', path: 'supervised'});
  await captureWithText(page, 'Waiting', 'supervised');
  await captureNestedSheet(page, ['Fellow filter: All'], 'supervised-filter');
  await page.route('**/supervised-*', (route) => route.fulfill({json: {items: [], nextCursor: null}}));
  await page.reload();
  await captureWithText(page, 'No cases yet', 'supervised-empty');
  await captureQueryStates(page, 'supervised', '/supervised-cases');
});

test('a supervised case', async ({openApp, server}) => {
  await requestFeedbackAsNoor(openApp);
  const page = await openApp({user: 'luis', path: 'supervised'});
  await pressButton(page, /Haddad/);
  await captureWithText(page, 'Give feedback', 'supervised-case');
  const sendRequest = await createApiSession(server, 'luis');
  const answeredCase = (await sendRequest('GET', '/supervised-cases')).items.find(({zwischLevel}) => zwischLevel);
  await page.goto(`supervised/${answeredCase.id}`);
  await captureWithText(page, 'Your feedback', 'supervised-case-answered');
  await page.goto(`supervised/${UNKNOWN_CASE_ID}`);
  await captureWithText(page, 'no longer linked to you', 'supervised-case-unlinked');
  await captureQueryStates(page, 'supervised-case', `/supervised-cases/${UNKNOWN_CASE_ID}`);
});
