import {Linking, Platform} from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import {html} from '../../domain/reports/html';
import {LIGHT_COLORS} from '../../theme/tokens';

const UPDATES_CHANNEL = {id: 'updates', name: 'Feedback and program updates'};
const REMINDERS_CHANNEL = {id: 'reminders', name: 'Logging reminders'};

const PERMISSIONS = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

const readPermission = (settings) => PERMISSIONS[settings.authorizationStatus];

/** Does nothing on iOS, or if the channel exists. */
function createChannel(channel) {
  return notifee.createChannel({...channel, importance: AndroidImportance.HIGH, sound: 'default'});
}

/** On Android, the library parses a title and a body as HTML. */
const escapeText = (text) => (Platform.OS === 'android' ? html`${text}`.text : text);

function buildNotification(message, channel) {
  return {
    id: message.id,
    title: escapeText(message.title),
    body: escapeText(message.body),
    data: message,
    android: {channelId: channel.id, smallIcon: 'ic_notification', color: LIGHT_COLORS.primary},
    ios: {sound: 'default'},
  };
}

async function displayMessage(message) {
  await createChannel(UPDATES_CHANNEL);
  await notifee.displayNotification(buildNotification(message, UPDATES_CHANNEL));
}

async function replaceSchedule(messages) {
  await notifee.cancelTriggerNotifications();
  for (const message of messages) {
    await createChannel(REMINDERS_CHANNEL);
    const timestamp = Date.parse(message.dueAt);
    // The library throws for a timestamp in the past.
    if (timestamp > Date.now()) {
      await notifee.createTriggerNotification(buildNotification(message, REMINDERS_CHANNEL), {
        type: TriggerType.TIMESTAMP,
        timestamp,
        // An inexact alarm needs no special access on Android.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      });
    }
  }
}

/** Returns `onPress(listener)`. A press that arrives before the app has rendered is kept for the first listener. */
function listenForPresses() {
  let currentListener = null;
  let pendingMessage = null;

  function reportPress(message) {
    pendingMessage = currentListener ? null : message;
    currentListener?.(message);
  }

  async function handleEvent({type, detail}) {
    if (type === EventType.PRESS) {
      reportPress(detail.notification.data);
    }
  }

  async function reportLaunchPress() {
    const launch = await notifee.getInitialNotification();
    const message = pendingMessage ?? launch?.notification.data;
    if (message) {
      reportPress(message);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return (listener) => {
    currentListener = listener;
    reportLaunchPress();
    return () => {
      currentListener = null;
    };
  };
}

/**
 * Call it while the entry point loads, because the library needs its background handler before the first render.
 *
 * @returns {import('../pushService').Notifier}
 */
export function createNotifier() {
  return {
    getPermission: () => notifee.getNotificationSettings().then(readPermission),
    requestPermission: () => notifee.requestPermission().then(readPermission),
    openSettings: () => Linking.openSettings(),
    displayMessage,
    replaceSchedule,
    clearMessages: () => notifee.cancelAllNotifications(),
    onPress: listenForPresses(),
  };
}
