const SCHEDULE_CHECK_INTERVAL_MS = 30_000;
// A computer that wakes from sleep later than this drops the message.
const MAX_DELAY_MS = 60 * 60_000;
const PERMISSIONS = {default: 'undetermined', granted: 'granted', denied: 'denied'};

/** Safari on iOS has no Notification class, and its constructor throws in Chrome on Android. */
function isSupported() {
  return 'Notification' in window && navigator.userAgentData?.platform !== 'Android';
}

/**
 * A page cannot open the browser's settings, and its scheduled messages appear only while it is open.
 *
 * @returns {import('../pushService').Notifier}
 */
export function createNotifier() {
  const pressListeners = new Set();
  const displayedNotifications = new Set();
  let scheduledMessages = [];

  async function displayMessage(message) {
    // The tag merges the copies that several tabs display.
    const notification = new Notification(message.title, {body: message.body, tag: message.id});
    displayedNotifications.add(notification);
    notification.addEventListener('close', () => displayedNotifications.delete(notification));
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      pressListeners.forEach((listener) => listener(message));
    });
  }

  const getDelay = (message) => Date.now() - Date.parse(message.dueAt);

  function displayDueMessages() {
    const dueMessages = scheduledMessages.filter((message) => getDelay(message) >= 0);
    scheduledMessages = scheduledMessages.filter((message) => !dueMessages.includes(message));
    dueMessages.filter((message) => getDelay(message) < MAX_DELAY_MS).forEach(displayMessage);
  }

  setInterval(displayDueMessages, SCHEDULE_CHECK_INTERVAL_MS);

  return {
    getPermission: async () => (isSupported() ? PERMISSIONS[Notification.permission] : 'unsupported'),
    async requestPermission() {
      // Browsers refuse or penalize a request that does not follow a click.
      return navigator.userActivation?.isActive ? PERMISSIONS[await Notification.requestPermission()] : 'undetermined';
    },
    openSettings: null,
    displayMessage,
    async replaceSchedule(messages) {
      scheduledMessages = messages.filter((message) => getDelay(message) < 0);
    },
    async clearMessages() {
      scheduledMessages = [];
      displayedNotifications.forEach((notification) => notification.close());
    },
    onPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
