import BackgroundFetch from 'react-native-background-fetch';
import {logError} from '../../api/ApiError';

const OPTIONS = {
  // In minutes. Both systems treat it as a lower bound.
  minimumFetchInterval: 15,
  // The other options apply to Android.
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

/** Handles the system's fetch events with `runTask` and `stopTask`. Returns the function that schedules the events. */
export function registerBackgroundFetch({runTask, stopTask}) {
  function finishTask(taskId) {
    stopTask();
    BackgroundFetch.finish(taskId);
  }

  async function handleFetch(taskId) {
    await runTask().catch(logError);
    finishTask(taskId);
  }

  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? finishTask(taskId) : handleFetch(taskId),
  );

  // iOS rejects while Background App Refresh is off. The app then syncs only while it is open.
  return () => BackgroundFetch.configure(OPTIONS, handleFetch, finishTask).catch(() => {});
}
