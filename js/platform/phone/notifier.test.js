// These tests run the library's JavaScript, with its input validation, on a mock of its native module.
import {Platform} from 'react-native';
import notifee, {AlarmType, EventType} from 'react-native-notify-kit';
import {flushPromises} from '../../../testing/device';
import {createNotifier} from './notifier';

const MESSAGE = {id: 'message', title: 'Any cases today?', body: 'Log them.', screenPath: 'log'};

function createNotifierOnNativeMock(overrides) {
  const nativeModule = {
    getConstants: () => ({ANDROID_API_LEVEL: 35}),
    getInitialNotification: async () => null,
    createChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    cancelTriggerNotifications: jest.fn(async () => {}),
    ...overrides,
  };
  jest.spyOn(notifee, 'native', 'get').mockReturnValue(nativeModule);
  return {nativeModule, notifier: createNotifier()};
}

const buildScheduledMessage = (delayMs) => ({...MESSAGE, dueAt: new Date(Date.now() + delayMs).toISOString()});

async function collectPresses(notifier) {
  const messages = [];
  notifier.onPress((message) => messages.push(message));
  await flushPromises();
  return messages;
}

test.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('the authorization status %i is "%s"', async (authorizationStatus, expected) => {
  const {notifier} = createNotifierOnNativeMock({getNotificationSettings: async () => ({authorizationStatus})});
  expect(await notifier.getPermission()).toBe(expected);
});

test('a reminder is scheduled with an inexact alarm', async () => {
  const {nativeModule, notifier} = createNotifierOnNativeMock();
  await notifier.replaceSchedule([buildScheduledMessage(60_000)]);
  expect(nativeModule.createTriggerNotification.mock.lastCall[1]).toMatchObject({
    timestamp: Date.now() + 60_000,
    alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });
});

test('a reminder whose time has passed does not stop the later ones', async () => {
  const {nativeModule, notifier} = createNotifierOnNativeMock();
  await notifier.replaceSchedule([buildScheduledMessage(-60_000), buildScheduledMessage(60_000)]);
  expect(nativeModule.createTriggerNotification).toHaveBeenCalledTimes(1);
});

test('markup in a name is displayed as text', async () => {
  const {nativeModule, notifier} = createNotifierOnNativeMock();
  await notifier.displayMessage({...MESSAGE, title: '<b>Ada</b>'});
  const expected = Platform.select({ios: '<b>Ada</b>', android: '&lt;b&gt;Ada&lt;/b&gt;'});
  expect(nativeModule.displayNotification.mock.lastCall[0].title).toBe(expected);
});

test('the press that started the app reaches the listener', async () => {
  const {notifier} = createNotifierOnNativeMock({
    getInitialNotification: async () => ({notification: {data: MESSAGE}}),
  });
  expect(await collectPresses(notifier)).toEqual([MESSAGE]);
});

test.each([
  ['press', EventType.PRESS, [MESSAGE]],
  ['dismissal', EventType.DISMISSED, []],
])('a %s before the first render is reported only if it is a press', async (_name, type, expected) => {
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
  const {notifier} = createNotifierOnNativeMock();
  const [handleEvent] = onBackgroundEvent.mock.lastCall;
  await handleEvent({type, detail: {notification: {data: MESSAGE}}});
  expect(await collectPresses(notifier)).toEqual(expected);
});
