// The PushService of the phone and the website. There is no push vendor, so it fetches messages from the server.
import {Mutex} from 'async-mutex';
import {Platform} from 'react-native';

const MAX_SEPARATE_MESSAGES = 3;

/** @typedef {import('../state/services').PushMessage} PushMessage */
/** @typedef {import('../state/services').PushPermission} PushPermission */

/**
 * The notification API of one platform.
 *
 * @typedef {object} Notifier
 * @property {() => Promise<PushPermission>} getPermission
 * @property {() => Promise<PushPermission>} requestPermission
 * @property {?() => Promise<void>} openSettings
 * @property {(message: PushMessage) => Promise<void>} displayMessage
 * @property {(messages: Array<PushMessage & {dueAt: string}>) => Promise<void>} replaceSchedule
 * @property {() => Promise<void>} clearMessages
 * @property {(listener: (message: PushMessage) => void) => () => void} onPress
 */

/** @param {import('../api/types').Schemas['NotificationItem'][]} notifications */
function buildMessages(notifications) {
  if (notifications.length > MAX_SEPARATE_MESSAGES) {
    const {id, title} = notifications.at(-1);
    return [{id, title: `${notifications.length} new notifications`, body: title, screenPath: 'notifications'}];
  }
  return notifications.map(({id, title, body, screenPath}) => ({id, notificationId: id, title, body, screenPath}));
}

/**
 * @param {Notifier} notifier
 * @returns {import('../state/services').PushService}
 */
export function createPushService(notifier, apiClient) {
  // Replacing a schedule takes many native calls, which must not interleave with another replacement or a sign-out.
  const scheduleMutex = new Mutex();
  const messageListeners = new Set();

  /** A failure is ignored: the server then answers the next fetch with 404, which repeats the registration. */
  function registerDevice() {
    return apiClient.sendRequest('POST', '/devices', {body: {platform: Platform.OS}}).catch(() => {});
  }

  async function fetchNotifications() {
    try {
      const {items} = await apiClient.sendRequest('POST', '/devices/current/deliveries');
      return items;
    } catch (error) {
      if (error.status === 404) {
        await registerDevice();
      }
      return [];
    }
  }

  async function requestPermissionOnce() {
    const permission = await notifier.getPermission();
    return permission === 'undetermined' ? notifier.requestPermission() : permission;
  }

  return {
    async register() {
      const [permission] = await Promise.all([requestPermissionOnce(), registerDevice()]);
      return permission;
    },

    onMessage(listener) {
      messageListeners.add(listener);
      return () => messageListeners.delete(listener);
    },

    async checkMessages() {
      for (const message of buildMessages(await fetchNotifications())) {
        await Promise.all(Array.from(messageListeners, (listener) => listener(message)));
      }
    },

    setEnabled(type, enabled) {
      return apiClient.sendRequest('PUT', '/notification-preferences/{type}', {
        params: {path: {type}},
        body: {enabled},
      });
    },

    getPermission: notifier.getPermission,
    openSettings: notifier.openSettings,
    displayMessage: notifier.displayMessage,
    onPress: notifier.onPress,
    scheduleReminders: (messages) => scheduleMutex.runExclusive(() => notifier.replaceSchedule(messages)),
    clearMessages: () => scheduleMutex.runExclusive(() => notifier.clearMessages()),
  };
}
