import {render, screen} from '@testing-library/react-native';
import {FAKE_PASSWORD} from '../../dev/standIns/fakeServer';
import {listRequestBodies} from '../../testing/accountRoutes';
import {openLink} from '../../testing/links';
import {fillField, openTab, pressButton, renderApp, runAndFlush} from '../../testing/renderApp';
import {App} from '../App';

const getTitle = () => screen.getAllByRole('heading')[0];

async function signIn() {
  await fillField('Email', 'maya@example.org');
  await fillField('Password', FAKE_PASSWORD);
  await pressButton('Sign in');
  await runAndFlush();
}

test('a link to the website opens its screen in the running app', async () => {
  await renderApp();
  await openLink('https://plana.test/app/stats');
  expect(getTitle()).toHaveTextContent('Stats');
});

test('the launchUrl prop of an iOS cold start opens its screen', async () => {
  const {services} = await renderApp();
  screen.unmount();
  render(<App services={services} launchUrl="plana://app/log" />);
  await runAndFlush();
  expect(getTitle()).toHaveTextContent('Log case');
});

test('a link that arrives while signed out opens after sign-in', async () => {
  await renderApp({isSignedIn: false});
  await openLink('https://plana.test/app/stats');
  await signIn();
  expect(getTitle()).toHaveTextContent('Stats');
});

test('a link that has been opened does not open again at a later sign-in', async () => {
  const {server} = await renderApp({path: 'stats'});
  await openTab('Activity');
  server.expireTokens('access');
  server.expireTokens('refresh');
  await pressButton(/Lasers. Log one/);
  await signIn();
  expect(getTitle()).toHaveTextContent('Hello, Maya');
});

test('an invitation link passes its fragment to the running app', async () => {
  const {server} = await renderApp({isSignedIn: false});
  await openLink('https://plana.test/app/invitation#email=maya%2Bretina%40example.org&code=ABCD2345');
  expect(listRequestBodies(server, 'POST /auth/invitation')).toEqual([
    {email: 'maya+retina@example.org', code: 'ABCD2345'},
  ]);
});

test('a second invitation link uses its own code', async () => {
  const {server} = await renderApp({isSignedIn: false, path: 'invitation#email=maya%40example.org&code=ABCD2345'});
  await openLink('https://plana.test/app/invitation#email=maya%40example.org&code=WXYZ6789');
  expect(listRequestBodies(server, 'POST /auth/invitation').map(({code}) => code)).toEqual(['ABCD2345', 'WXYZ6789']);
});
