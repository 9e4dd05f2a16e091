const {runPythonModule} = require('../../dev/serverEnvironment');
const {createAccount, fillProgramForm, NEW_PASSWORD} = require('../support/accounts');
const {chooseOption, fillCaseForm, fillField, getButton, getText, pressButton} = require('../support/actions');
const {createApiSession} = require('../support/api');
const {OUTAGE} = require('../support/captureQueryStates');
const {openAttendingInvitation} = require('../support/feedback');
const {getAccount, signIn, WIDE_VIEWPORT} = require('../support/fixtures');
const {expect, test} = require('../support/mail');
const {declineNotificationOffer} = require('../support/notifications');

const DIRECTOR = {name: 'Irene Walsh', email: 'irene.walsh@example.org'};
const FELLOW = {name: 'Sam Okoye', email: 'sam+retina@example.org'};

async function resetPassword(page, inbox, email) {
  await fillField(page, 'Email', email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await fillField(page, 'Code', (await inbox.waitForMessage(email, /^Reset/)).code);
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Save password');
  await expect(page.getByText('Password changed')).toBeVisible();
}

test.describe('on an empty database', () => {
  test.use({hasDemoData: false});

  test('an invited fellow syncs the first case of a new program', async ({inbox, openApp, server}) => {
    test.slow();
    await test.step('the admin creates a program', async () => {
      const email = 'admin@example.org';
      const options = ['--email', email, '--name', 'Alex Kim', '--password', NEW_PASSWORD];
      runPythonModule(['flask', 'accounts', 'create-admin', ...options], server.environment);
      const page = await openApp({viewport: WIDE_VIEWPORT});
      await signIn(page, {email, password: NEW_PASSWORD});
      await pressButton(page, 'New program');
      await fillProgramForm(page, 'Summit Retina Fellowship', DIRECTOR);
      await pressButton(page, 'Create and invite');
    });

    await test.step('the director follows the mailed link and invites a fellow', async () => {
      const {links} = await inbox.waitForMessage(DIRECTOR.email);
      const page = await openApp({path: links[0], viewport: WIDE_VIEWPORT});
      await fillField(page, 'Password', NEW_PASSWORD);
      await pressButton(page, 'Create account and join');
      await declineNotificationOffer(page);
      await pressButton(page, 'Program');
      await pressButton(page, 'Invite');
      await fillField(page, 'Email', FELLOW.email);
      await chooseOption(page, 'Fellow');
      await pressButton(page, 'Send invitation');
    });

    const phone = await openApp();
    await test.step('the fellow types the mailed code', async () => {
      await pressButton(phone, 'Create an account');
      await fillField(phone, 'Email', FELLOW.email);
      await pressButton(phone, 'I have an invitation code');
      await fillField(phone, 'Invitation code', (await inbox.waitForMessage(FELLOW.email)).code);
      await fillField(phone, 'Full name', FELLOW.name);
      await fillField(phone, 'Password', NEW_PASSWORD);
      await pressButton(phone, 'Create account');
      await declineNotificationOffer(phone);
    });

    await phone.goto('log');
    await fillCaseForm(phone, {attendingName: DIRECTOR.name});
    await pressButton(phone, 'Save');
    await expect(getText(phone, 'Synced')).toBeVisible();
  });
});

test('an invitation link leads an existing user through sign-in into the program', async ({inbox, openApp, server}) => {
  const firstDevice = await openApp();
  await createAccount(firstDevice, inbox, FELLOW);
  await expect(getButton(firstDevice, 'Find your program')).toBeVisible();
  const sendRequest = await createApiSession(server, 'ada');
  await sendRequest('POST', '/program/invitations', {email: FELLOW.email, role: 'coordinator'});

  const {code, links} = await inbox.waitForMessage(FELLOW.email, /invited/);
  const page = await openApp();
  const loggedValues = [];
  page.on('request', (request) => loggedValues.push(request.url(), request.headers().referer));
  await page.goto(links[0]);
  await fillField(page, 'Password', NEW_PASSWORD);
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Accept invitation');

  await expect(page).toHaveURL(`${server.url}/app/today`);
  expect(loggedValues.join()).not.toContain(code);
});

test('a password reset from an invitation link keeps the invitation', async ({inbox, openApp, server}) => {
  const {email} = getAccount('priya');
  const sendRequest = await createApiSession(server, 'ada');
  await sendRequest('POST', '/program/invitations', {email, role: 'coordinator'});
  const page = await openApp({path: (await inbox.waitForMessage(email, /invited/)).links[0]});
  await resetPassword(page, inbox, email);
  await pressButton(page, 'Accept invitation');
  await expect(page).toHaveURL(`${server.url}/app/today`);
});

test('a password reset signs in', async ({inbox, openApp}) => {
  const page = await openApp();
  await resetPassword(page, inbox, getAccount('noor').email);
  await expect(page.getByRole('tab', {name: 'Dashboard'})).toBeVisible();
});

test('a password reset signs out the other device', async ({inbox, openApp}) => {
  const otherDevice = await openApp({user: 'noor'});
  await resetPassword(await openApp(), inbox, getAccount('noor').email);
  await otherDevice.reload();
  await expect(getButton(otherDevice, 'Sign in')).toBeVisible();
});

test.describe('on the second step of Create an account', () => {
  async function openCodeStep(openApp) {
    const page = await openApp({viewport: WIDE_VIEWPORT});
    await pressButton(page, 'Create an account');
    await fillField(page, 'Email', FELLOW.email);
    await pressButton(page, 'Send code');
    await expect(getText(page, 'Check your email')).toBeVisible();
    return page;
  }

  test('the browser’s Back returns to the typed address', async ({openApp}) => {
    const page = await openCodeStep(openApp);
    await page.goBack();
    await expect(page.getByRole('textbox', {name: 'Email'})).toHaveValue(FELLOW.email);
    await expect(page).toHaveURL(/create-account$/);
  });

  test('a reload keeps the input', async ({openApp}) => {
    const page = await openCodeStep(openApp);
    await fillField(page, 'Full name', FELLOW.name);
    await page.reload();
    await expect(page.getByRole('textbox', {name: 'Full name'})).toHaveValue(FELLOW.name);
  });

  test('"Back to sign in" leaves both steps', async ({openApp}) => {
    const page = await openCodeStep(openApp);
    await pressButton(page, 'Back to sign in');
    await expect(getButton(page, 'Sign in')).toBeVisible();
  });
});

test('a toast on a wide signed-out screen stays in the form’s half', async ({inbox, openApp, server}) => {
  const page = await openAttendingInvitation({openApp, server, inbox});
  await page.setViewportSize(WIDE_VIEWPORT);
  await page.route('**/email-attendings', (route) => route.fulfill(OUTAGE));
  await pressButton(page, 'Email me requests');
  const {x} = await page.getByRole('alert').boundingBox();
  expect(x).toBeGreaterThan(WIDE_VIEWPORT.width / 2);
});
