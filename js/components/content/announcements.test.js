import {AccessibilityInfo} from 'react-native';
import {buildCase} from '../../../testing/fixtures';
import {fillField, openTab, pressButton, renderApp, runAndFlush} from '../../../testing/renderApp';

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
const listAnnouncements = () => announce.mock.calls.map(([message]) => message);

beforeEach(() => announce.mockClear());

test('a refused sign-in is announced', async () => {
  await renderApp({isSignedIn: false});
  await fillField('Email', 'maya@example.org');
  await fillField('Password', 'incorrect');
  await pressButton('Sign in');
  expect(listAnnouncements()).toEqual(['Wrong email or password']);
});

test('the error of a field is announced', async () => {
  await renderApp({isSignedIn: false});
  await fillField('Email', 'maya@example.org');
  await pressButton('Sign in');
  expect(listAnnouncements()).toEqual(['Enter your password.']);
});

test('each of two identical toasts is announced', async () => {
  await renderApp({path: 'activity'});
  await pressButton(/Lasers. Log one/);
  await pressButton(/Lasers. Log one/);
  expect(listAnnouncements()).toEqual(['1 laser logged', '1 laser logged']);
});

test('a banner that also appears on a hidden screen is announced once', async () => {
  const {services} = await renderApp({records: {cases: [buildCase()]}});
  await openTab('Cases');
  await runAndFlush(() => services.connectivity.setOnline(false));
  expect(listAnnouncements()).toEqual([expect.stringMatching(/^You’re offline/)]);
});
