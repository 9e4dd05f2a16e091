import {screen} from '@testing-library/react-native';
import {leaveAndReturn} from '../../../testing/appState';
import {renderWithNotifications} from '../../../testing/notifications';
import {pressButton, pressRole} from '../../../testing/renderApp';

const BLOCKED_TEXT = /Notifications are blocked/;
const DENIED = {device: {permission: 'denied'}, stored: {enabledTypes: ['reminder']}};

const renderSettings = (options) => renderWithNotifications({path: 'notifications/settings', ...options});

test('refusing the permission prompt shows the banner', async () => {
  await renderSettings({device: {promptAnswer: 'denied'}});
  await pressRole('switch', /^Logging reminders/);
  expect(screen.getByText(BLOCKED_TEXT)).toBeOnTheScreen();
});

test('the banner opens Settings', async () => {
  const {notifier} = await renderSettings(DENIED);
  await pressButton('Settings');
  expect(notifier.settingsOpenCount).toBe(1);
});

test('the banner disappears after the user allows notifications in Settings', async () => {
  const {notifier} = await renderSettings(DENIED);
  notifier.permission = 'granted';
  await leaveAndReturn(1000);
  expect(screen.queryByText(BLOCKED_TEXT)).toBeNull();
});

test('a user who denied permission is not asked again', async () => {
  const {notifier} = await renderSettings(DENIED);
  expect(notifier.promptCount).toBe(0);
});

test.each([
  ['feedback_answer', 'Notifications are blocked on this device. Emails still arrive.'],
  ['reminder', 'Notifications are blocked on this device. Reminders can’t reach you.'],
])('with %s enabled, the banner reads "%s"', async (type, expectedText) => {
  await renderSettings({...DENIED, stored: {enabledTypes: [type]}});
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the reminder switch explains that the browser cannot show reminders', async () => {
  await renderSettings({...DENIED, device: {permission: 'unsupported'}});
  expect(screen.getByRole('switch', {name: /^Logging reminders, This browser can’t show reminders/})).toBeOnTheScreen();
});
