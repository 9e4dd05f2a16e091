export const SCRIPT_DELAY_MS = 3000;

const SCRIPT = {
  reminder: {title: 'Any cases today?', body: 'A scripted reminder.', screenPath: 'log'},
  feedback_request: {title: 'Maya Raman asked for feedback', body: 'A scripted request.', screenPath: 'inbox'},
  feedback_answer: {title: 'Ada Okafor sent you feedback', body: 'A scripted answer.', screenPath: 'feedback'},
  program_update: {title: 'Your program has an update', body: 'A scripted update.', screenPath: 'notifications'},
  weekly_summary: {title: 'Your weekly summary', body: 'A scripted summary.', screenPath: 'notifications'},
};

function createScriptedPushService(pushService) {
  const listeners = new Set();
  const fireMessage = (type) => listeners.forEach((listener) => listener({id: `scripted-${type}`, ...SCRIPT[type]}));
  return {
    ...pushService,

    onMessage(listener) {
      listeners.add(listener);
      const unsubscribe = pushService.onMessage(listener);
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },

    async setEnabled(type, isEnabled) {
      const preferences = await pushService.setEnabled(type, isEnabled);
      if (isEnabled) {
        setTimeout(() => fireMessage(type), SCRIPT_DELAY_MS);
      }
      return preferences;
    },
  };
}

/** Returns `services` with a PushService that also fires a scripted message of each type when it is enabled. */
export function addScriptedPush(services) {
  return {
    ...services,
    createPushService: (apiClient) => createScriptedPushService(services.createPushService(apiClient)),
  };
}
