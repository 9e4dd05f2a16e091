const {createAccount, fillProgramForm, NEW_PASSWORD, NEW_USER} = require('../support/accounts');
const {fillField, getButton, getText, pressButton} = require('../support/actions');
const {createApiSession} = require('../support/api');
const {WIDE_VIEWPORT} = require('../support/fixtures');
const {expect, test} = require('../support/mail');
const {declineNotificationOffer} = require('../support/notifications');

const DIRECTOR_EMAIL = 'irene.walsh@example.org';
const LOCATIONS = ['Summit University Hospital', 'Summit Eye Institute', 'VA Medical Center', 'Children’s Hospital'];
const PEOPLE = [
  ['Amara Diallo', 'Attending'],
  ['Ben Carter', 'Attending'],
  ['Chen Wei', 'Attending'],
  ['Dana Levy', 'Attending'],
  ['Emil Novak', 'Attending'],
  ['Farah Aziz', 'Attending'],
  ['Gabriel Rocha', 'Attending'],
  ['Helen O’Neil', 'Attending'],
  ['Isha Patel', 'Fellow'],
  ['Jonas Berg', 'Second-year fellow'],
  ['Kara Moss', 'Coordinator'],
].map(([name, role]) => ({name, role, email: `${name.split(' ')[0].toLowerCase()}@summit.example.org`}));

async function openNewProgram({inbox, openApp, server}) {
  const sendRequest = await createApiSession(server, 'admin');
  await sendRequest('POST', '/admin/programs', {
    name: 'Summit Retina Fellowship',
    timeZone: 'America/Denver',
    directorName: 'Irene Walsh',
    directorEmail: DIRECTOR_EMAIL,
  });
  const {links} = await inbox.waitForMessage(DIRECTOR_EMAIL);
  const page = await openApp({
    path: links[0],
    viewport: WIDE_VIEWPORT,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await fillField(page, 'Password', NEW_PASSWORD);
  await pressButton(page, 'Create account and join');
  await declineNotificationOffer(page);
  return page;
}

/** Returns `getCounts()`, which resolves to the numbers of clicks and pastes since this call. */
async function startCountingInput(page) {
  const counts = await page.evaluateHandle(() => {
    const result = {clickCount: 0, pasteCount: 0};
    document.addEventListener('pointerdown', () => (result.clickCount += 1), true);
    document.addEventListener('paste', () => (result.pasteCount += 1), true);
    return result;
  });
  return () => counts.jsonValue();
}

async function pasteText(page, fieldName, text) {
  await expect(page.getByRole('textbox', {name: fieldName})).toBeFocused();
  await page.evaluate((content) => navigator.clipboard.writeText(content), text);
  await page.keyboard.press('ControlOrMeta+V');
}

async function pasteLocationsAndRoster(page, roster) {
  await pressButton(page, 'Add your locations');
  await pasteText(page, 'Locations', LOCATIONS.join('\n'));
  await pressButton(page, 'Add 4 locations');
  await expect(page.getByText('4 locations added')).toBeVisible();
  await pressButton(page, 'Invite your attendings');
  await pasteText(page, 'Roster', roster);
}

test('four sites and a spreadsheet of eleven people take 4 clicks and two pastes', async ({inbox, openApp, server}) => {
  const page = await openNewProgram({inbox, openApp, server});
  const getCounts = await startCountingInput(page);
  await pasteLocationsAndRoster(page, PEOPLE.map(({name, email, role}) => `${name}\t${email}\t${role}`).join('\n'));
  await pressButton(page, 'Send 11 invitations');

  await Promise.all(PEOPLE.map(({email}) => inbox.waitForMessage(email, /invited/)));
  expect(await getCounts()).toEqual({clickCount: 4, pasteCount: 2});
});

test('four sites and an address line of eleven people take 10 clicks and two pastes', async ({
  inbox,
  openApp,
  server,
}) => {
  const page = await openNewProgram({inbox, openApp, server});
  const getCounts = await startCountingInput(page);
  await pasteLocationsAndRoster(page, PEOPLE.map(({name, email}) => `${name} <${email}>`).join('; '));
  const roles = {'Isha Patel': 'First-year fellow', 'Jonas Berg': 'Second-year fellow', 'Kara Moss': 'Coordinator'};
  for (const [name, role] of Object.entries(roles)) {
    await pressButton(page, `Role of ${name}: Attending`);
    await page.getByRole('dialog').getByRole('radio', {name: role}).click();
  }
  await pressButton(page, 'Send 11 invitations');

  await expect(getText(page, '3 of 4 done')).toBeVisible();
  expect(await getCounts()).toEqual({clickCount: 10, pasteCount: 2});
});

test.describe('an attending whom a coordinator has invited', () => {
  test.beforeEach(async ({server}) => {
    const sendRequest = await createApiSession(server, 'grace');
    await sendRequest('POST', '/program/invitations', {
      email: 'ben@example.org',
      role: 'attending',
      facultyName: 'Ben Carter',
    });
  });

  test('is in a fellow’s picker', async ({openApp}) => {
    const page = await openApp({user: 'noor', path: 'log'});
    await pressButton(page, /^Attending:/);
    await expect(page.getByRole('dialog').getByText('Ben Carter')).toBeVisible();
  });

  test('is confirmed by the director in one step', async ({openApp}) => {
    const page = await openApp({user: 'ada'});
    await pressButton(page, '1 new attending to confirm');
    await pressButton(page, 'Confirm 1 attending');
    await expect(getButton(page, 'Review Ben Carter')).toBeHidden();
  });
});

test('a requested program can be joined after the admin creates it', async ({inbox, openApp}) => {
  const page = await openApp();
  await createAccount(page, inbox, NEW_USER);
  await pressButton(page, /^Program not listed/);
  await fillProgramForm(page, 'Summit Retina Fellowship', {name: 'Irene Walsh', email: DIRECTOR_EMAIL});
  await pressButton(page, 'Send to the Plana team');

  const adminPage = await openApp({user: 'admin'});
  await pressButton(adminPage, 'Review Summit Retina Fellowship');
  await pressButton(adminPage, 'Create and invite');

  await page.goto((await inbox.waitForMessage(NEW_USER.email, /now on Plana/)).links[0]);
  await pressButton(page, 'Find your program');
  await expect(getButton(page, 'Summit Retina Fellowship')).toBeVisible();
});
