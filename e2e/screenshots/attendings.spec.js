const {fillField, getButton, getText, pressButton} = require('../support/actions');
const {captureQueryStates} = require('../support/captureQueryStates');
const {captureScreen} = require('../support/captureScreen');
const {requestFeedbackAsNoor} = require('../support/feedback');
const {expect, test} = require('../support/fixtures');

const LONG_NAME = 'Maximiliana Featherstonehaugh-Villanueva';
const ADMISSION = {memberId: 'new', fullName: 'Patricia Lee', email: 'patricia.lee@example.org', claimedMemberId: null};

test('attendings', async ({openApp}) => {
  const page = await openApp({user: 'ada', path: 'attendings'});

  async function captureSheet(name, ...buttonNames) {
    for (const buttonName of buttonNames) {
      await getButton(page, buttonName).first().click();
    }
    await captureScreen(page, `attendings-${name}`);
    await pressButton(page, 'Close');
  }

  await expect(getText(page, 'Faculty')).toBeVisible();
  await captureScreen(page, 'attendings');
  await captureSheet('link', 'Link Dr Okafer');
  await captureSheet('route', /^Route /);
  await captureSheet('member', /^Luis Muñoz/);
  await captureSheet('unlink', /^Luis Muñoz/, /^Unlink /);
  await captureSheet('variation', /^Luis Muñoz/, 'Add a variation');
  await pressButton(page, 'Add an attending');
  await fillField(page, 'Full name', LONG_NAME);
  await captureScreen(page, 'attendings-add');
  await page.route(
    (url) => url.pathname === '/attendings',
    async (route) => {
      const response = await route.fetch();
      const isDirectory = route.request().method() === 'GET';
      await route.fulfill(isDirectory ? {json: {...(await response.json()), admissions: [ADMISSION]}} : {response});
    },
  );
  await pressButton(page, 'Add attending');
  await captureSheet('no-account', new RegExp(`^${LONG_NAME}`));
  await captureSheet('confirm', 'Review Patricia Lee');
  await captureQueryStates(page, 'attendings', '/attendings');

  const coordinatorPage = await openApp({user: 'grace', path: 'attendings'});
  await expect(getText(coordinatorPage, 'Faculty')).toBeVisible();
  await captureScreen(coordinatorPage, 'attendings-coordinator');
});

test('supervised cases', async ({openApp}) => {
  await requestFeedbackAsNoor(openApp, {attendingName: 'Dr. Luis Muñoz'});
  const page = await openApp({user: 'luis', path: 'supervised'});
  const waitingCase = getButton(page, /Haddad/);
  await expect(waitingCase).toBeVisible();
  await captureScreen(page, 'supervised');
  await waitingCase.click();
  await expect(getButton(page, 'Give feedback')).toBeVisible();
  await captureScreen(page, 'supervised-case');
  await page.route('**/supervised-*', (route) => route.fulfill({json: {items: [], nextCursor: null}}));
  await page.goto('supervised');
  await expect(getText(page, 'No cases yet')).toBeVisible();
  await captureScreen(page, 'supervised-empty');
  await captureQueryStates(page, 'supervised', '/supervised-cases');
});
