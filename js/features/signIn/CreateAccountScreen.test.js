import {screen} from '@testing-library/react-native';
import {buildErrorResponse} from '../../../dev/standIns/fakeServer';
import {listRequestBodies, setSignInRoute} from '../../../testing/accountRoutes';
import {fillField, launchApp, pressButton, renderApp, runAndFlush} from '../../../testing/renderApp';

async function enterEmail(email = 'maya@example.org') {
  const {server} = await renderApp({isSignedIn: false, routes: {'POST /auth/register/code': () => undefined}});
  setSignInRoute(server, 'POST /auth/register');
  await pressButton('Create an account');
  await fillField('Email', email);
  return server;
}

async function submitDetails(password = 'a long password') {
  await fillField(/^(Invitation c|C)ode$/, 'ABCD2345');
  await fillField('Full name', 'Maya Raman');
  await fillField('Password', password);
  await pressButton('Create account');
}

test('creating an account signs in', async () => {
  await enterEmail();
  await pressButton('Send code');
  await submitDetails();
  expect(await screen.findByRole('tab', {name: 'More'})).toBeOnTheScreen();
});

test('an invitation code needs no verification mail', async () => {
  const server = await enterEmail(' maya@example.org ');
  await pressButton('I have an invitation code');
  await submitDetails();
  expect(listRequestBodies(server, 'POST /auth/register/code')).toEqual([]);
  expect(listRequestBodies(server, 'POST /auth/register')).toEqual([
    {
      email: 'maya@example.org',
      code: 'ABCD2345',
      displayName: 'Maya Raman',
      password: 'a long password',
      client: 'app',
    },
  ]);
});

test('a malformed address is refused in the form', async () => {
  await enterEmail('maya');
  await pressButton('Send code');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a valid email address.');
});

test('a short password is refused in the form', async () => {
  await enterEmail();
  await pressButton('Send code');
  await submitDetails('123456789');
  expect(screen.getByRole('alert')).toHaveTextContent('Use at least 10 characters.');
});

test('a refused code shows the reason and keeps the typed name', async () => {
  const server = await enterEmail();
  server.setRoute('POST /auth/register', () => buildErrorResponse(422, {field: 'code', message: 'Wrong code.'}));
  await pressButton('Send code');
  await submitDetails();
  expect(screen.getByRole('alert')).toHaveTextContent('Wrong code.');
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Maya Raman');
});

test('"Send a new code" requests another code for the same address', async () => {
  const server = await enterEmail();
  await pressButton('Send code');
  await pressButton('Send a new code');
  expect(listRequestBodies(server, 'POST /auth/register/code')).toEqual([
    {email: 'maya@example.org'},
    {email: 'maya@example.org'},
  ]);
});

test('a rate limit keeps the user on the email step', async () => {
  const server = await enterEmail();
  server.setRoute('POST /auth/register/code', () => buildErrorResponse(429, {message: 'Too many attempts.'}));
  await pressButton('Send code');
  expect(screen.getByRole('alert')).toHaveTextContent('Too many attempts.');
  expect(screen.queryByText('Check your email')).toBeNull();
});

test('Back returns from the code to the typed address', async () => {
  await enterEmail();
  await pressButton('Send code');
  await pressButton('Back');
  expect(screen.getByText('Start with your email')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.org');
});

test('correcting the address keeps the typed name and password', async () => {
  const server = await enterEmail('mya@example.org');
  await pressButton('Send code');
  await fillField('Full name', 'Maya Raman');
  await fillField('Password', 'a long password');
  await pressButton('Use a different email');
  await fillField('Email', 'maya@example.org');
  await pressButton('Send code');
  await fillField('Code', 'ABCD2345');
  await pressButton('Create account');
  expect(listRequestBodies(server, 'POST /auth/register')).toMatchObject([
    {email: 'maya@example.org', displayName: 'Maya Raman', password: 'a long password'},
  ]);
});

describe('the draft of the code step', () => {
  async function fillCodeStep() {
    const {server, services} = await renderApp({isSignedIn: false, path: 'create-account'});
    setSignInRoute(server, 'POST /auth/register');
    await fillField('Email', 'maya@example.org');
    await pressButton('I have an invitation code');
    await fillField('Invitation code', 'ABCD2345');
    await fillField('Full name', 'Maya Raman');
    await fillField('Password', 'a long password');
    return services;
  }

  const readStorage = async (services) => JSON.stringify(await services.storage.listEntries(''));

  test('restores the input after the process is terminated', async () => {
    const services = await fillCodeStep();
    // Unlike a termination, unmounting removes the draft.
    const storedEntries = await services.storage.listEntries('');
    await runAndFlush(screen.unmount);
    await services.storage.setMany(Object.fromEntries(storedEntries));
    await launchApp(services, 'create-account');
    expect(screen.getByLabelText('Invitation code')).toHaveDisplayValue('ABCD2345');
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Maya Raman');
  });

  test('omits the password', async () => {
    expect(await readStorage(await fillCodeStep())).not.toContain('a long password');
  });

  test('is removed once the account exists', async () => {
    const services = await fillCodeStep();
    await pressButton('Create account');
    await screen.findByRole('tab', {name: 'More'});
    expect(await readStorage(services)).not.toContain('ABCD2345');
  });
});
