import {fireEvent, screen} from '@testing-library/react-native';
import {leaveAndReturn} from '../../../testing/appState';
import {buildCase, TODAY} from '../../../testing/fixtures';
import {renderWithNotifications} from '../../../testing/notifications';
import {chooseOption, fillField, launchApp, pressButton, pressRole, runAndFlush} from '../../../testing/renderApp';

const REMINDERS = [
  {date: '2027-01-14', dueAt: '2027-01-15T00:00:00.000Z'},
  {date: '2027-01-15', dueAt: '2027-01-16T00:00:00.000Z'},
];

function renderWithReminders(options) {
  const stored = {enabledTypes: ['reminder'], reminders: REMINDERS};
  return renderWithNotifications({path: 'more', device: {permission: 'granted'}, stored, ...options});
}

const listDueTimes = (notifier) => notifier.scheduledMessages.map((message) => message.dueAt);

test('enabled reminders are scheduled at the times of the program', async () => {
  const {notifier} = await renderWithReminders();
  expect(listDueTimes(notifier)).toEqual(['2027-01-15T00:00:00.000Z', '2027-01-16T00:00:00.000Z']);
});

test('a day with a case from another device has no reminder', async () => {
  const {notifier} = await renderWithReminders({records: {cases: [buildCase({surgeryDate: TODAY})]}});
  expect(listDueTimes(notifier)).toEqual(['2027-01-16T00:00:00.000Z']);
});

test('a day whose only case is deleted keeps its reminder', async () => {
  const deletedCase = buildCase({surgeryDate: TODAY, deletedAt: '2027-01-14T15:00:00.000Z'});
  const {notifier} = await renderWithReminders({records: {cases: [deletedCase]}});
  expect(notifier.scheduledMessages).toHaveLength(2);
});

test('logging a case after an offline start cancels the reminder of that day', async () => {
  const {notifier, services} = await renderWithReminders({records: {cases: [buildCase()]}});
  screen.unmount();
  services.connectivity.setOnline(false);
  await launchApp(services, 'log');
  await chooseOption('PPV for RD');
  await fillField('Diagnosis', 'Mac-on RRD');
  await pressButton('Save');
  expect(listDueTimes(notifier)).toEqual(['2027-01-16T00:00:00.000Z']);
});

test('pressing a reminder opens Log case', async () => {
  const {notifier} = await renderWithReminders();
  await runAndFlush(() => notifier.pressMessage(notifier.scheduledMessages[0]));
  expect(screen.getByRole('heading', {name: 'Log case'})).toBeOnTheScreen();
});

test('turning reminders off cancels them', async () => {
  const {notifier} = await renderWithReminders({path: 'notifications/settings'});
  await pressRole('switch', /^Logging reminders/);
  expect(notifier.scheduledMessages).toEqual([]);
});

test('reminders are scheduled after the user allows notifications in Settings', async () => {
  const {notifier} = await renderWithReminders({device: {permission: 'denied'}});
  notifier.permission = 'granted';
  await leaveAndReturn(1000);
  expect(notifier.scheduledMessages).toHaveLength(2);
});

test('sign-out cancels the reminders', async () => {
  const {notifier} = await renderWithReminders();
  await pressButton('Sign out');
  await runAndFlush(() => fireEvent.press(screen.getAllByRole('button', {name: 'Sign out'}).at(-1)));
  expect(notifier.scheduledMessages).toEqual([]);
});

test('a session that the server ends cancels the reminders', async () => {
  const {notifier, server} = await renderWithReminders();
  server.expireTokens('access');
  server.expireTokens('refresh');
  await leaveAndReturn(1000);
  expect(notifier.scheduledMessages).toEqual([]);
});
