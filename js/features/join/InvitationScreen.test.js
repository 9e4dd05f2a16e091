import {screen} from '@testing-library/react-native';
import {buildErrorResponse} from '../../../dev/standIns/fakeServer';
import {listRequestBodies, setSignInRoute} from '../../../testing/accountRoutes';
import {buildAccount} from '../../../testing/fixtures';
import {fillField, pressButton, renderApp, runAndFlush} from '../../../testing/renderApp';

const PREVIEW = {programName: 'Harborview', role: 'attending', facultyName: 'Maya Raman', hasAccount: false};

async function openLink(handler, options) {
  const path = 'invitation?#email=maya%2Bretina%40example.org&code=ABCD2345';
  const app = await renderApp({path, isSignedIn: false, routes: {'POST /auth/invitation': handler}, ...options});
  await runAndFlush();
  return app;
}

test('a new user types only a password', async () => {
  const {server} = await openLink(() => PREVIEW);
  await fillField('Password', 'a long password');
  await pressButton('Create account and join');
  expect(listRequestBodies(server, 'POST /auth/register')).toEqual([
    {
      email: 'maya+retina@example.org',
      code: 'ABCD2345',
      displayName: 'Maya Raman',
      password: 'a long password',
      client: 'app',
    },
  ]);
});

test('a user with an account is asked to sign in with the invited address', async () => {
  await openLink(() => ({...PREVIEW, hasAccount: true}));
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya+retina@example.org');
});

test('a signed-in user joins only after accepting', async () => {
  const account = buildAccount('fellow', {user: {email: 'maya+retina@example.org'}});
  const {server} = await openLink(() => PREVIEW, {isSignedIn: true, account});
  expect(listRequestBodies(server, 'POST /join')).toEqual([]);
  await pressButton('Accept invitation');
  expect(listRequestBodies(server, 'POST /join')).toEqual([{code: 'ABCD2345'}]);
});

test('a user with another address is told that the invitation is not theirs', async () => {
  await openLink(() => PREVIEW, {isSignedIn: true});
  expect(screen.getByText('This invitation is for another email')).toBeOnTheScreen();
});

test.each([
  ['invitation_expired', 'This invitation has expired'],
  ['invitation_used', 'Invitation already accepted'],
  ['invitation_revoked', 'This invitation was withdrawn'],
  ['invitation_unknown', 'This link doesn’t work'],
])('%s shows "%s"', async (code, expectedTitle) => {
  await openLink(() => buildErrorResponse(422, {code}));
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('Retry loads the invitation after the server was unavailable', async () => {
  const {server} = await openLink(() => buildErrorResponse(503));
  server.setRoute('POST /auth/invitation', () => PREVIEW);
  await pressButton('Retry');
  expect(screen.getByText('Join Harborview')).toBeOnTheScreen();
});

test('the invitation loads when the connection returns', async () => {
  const {server, services} = await openLink(() => buildErrorResponse(503));
  await runAndFlush(() => services.connectivity.setOnline(false));
  await pressButton('Retry');
  server.setRoute('POST /auth/invitation', () => PREVIEW);
  await runAndFlush(() => services.connectivity.setOnline(true));
  expect(await screen.findByText('Join Harborview')).toBeOnTheScreen();
});

describe('after "Forgot password?"', () => {
  async function startReset() {
    const account = buildAccount('fellow', {user: {email: 'maya+retina@example.org'}});
    const {server} = await openLink(() => ({...PREVIEW, hasAccount: true}), {account});
    setSignInRoute(server, 'POST /auth/password-reset', account.user.email);
    await pressButton('Forgot password?');
  }

  test('a new password leads back to the invitation', async () => {
    await startReset();
    await pressButton('I already have a code');
    await fillField('Code', 'WXYZ2345');
    await fillField('New password', 'a long password');
    await pressButton('Save password');
    expect(await screen.findByRole('button', {name: 'Accept invitation'})).toBeOnTheScreen();
  });

  test('Back returns to the invitation', async () => {
    await startReset();
    await pressButton('Back');
    expect(screen.getByText('Join Harborview')).toBeOnTheScreen();
  });
});
