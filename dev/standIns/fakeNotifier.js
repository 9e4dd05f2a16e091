/** A stand-in for the device's notification API. `promptAnswer` is the user's answer to the permission prompt. */
export function createFakeNotifier({permission = 'undetermined', promptAnswer = 'granted', launchMessage} = {}) {
  const pressListeners = new Set();
  const notifier = {
    permission,
    promptCount: 0,
    settingsOpenCount: 0,
    displayedMessages: [],
    scheduledMessages: [],

    pressMessage: (message) => pressListeners.forEach((listener) => listener(message)),

    getPermission: async () => notifier.permission,
    async requestPermission() {
      notifier.promptCount += 1;
      notifier.permission = promptAnswer;
      return promptAnswer;
    },
    async openSettings() {
      notifier.settingsOpenCount += 1;
    },
    async displayMessage(message) {
      notifier.displayedMessages.push(message);
    },
    async replaceSchedule(messages) {
      notifier.scheduledMessages = messages;
    },
    async clearMessages() {
      notifier.displayedMessages = [];
      notifier.scheduledMessages = [];
    },
    onPress(listener) {
      pressListeners.add(listener);
      if (launchMessage) {
        listener(launchMessage);
      }
      return () => pressListeners.delete(listener);
    },
  };
  return notifier;
}
