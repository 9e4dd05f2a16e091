import {AppState} from 'react-native';
import {displayDueMessages} from './features/notifications/backgroundMessages';
import {closeSession, restoreSession} from './session/sessionActions';
import {createStore} from './store';
import {runSync} from './sync/syncEngine';

async function syncAndNotify({dispatch}) {
  const error = await dispatch(runSync());
  if (!error) {
    await dispatch(displayDueMessages());
  }
}

/**
 * The work of one background fetch. It uses the store of the mounted App, or else a temporary headless store.
 * Only one of them has an open session at a time, because each would keep its own copy of the rotating refresh token.
 *
 * @param {import('./state/services').Services} services
 */
export function createBackgroundSync(services) {
  let appStore = null;
  let headlessStore = null;

  /** Aborts the requests of the headless store. Its records stay pending until the server has acknowledged them. */
  function closeHeadlessStore() {
    headlessStore?.dispatch(closeSession(null));
    headlessStore = null;
  }

  async function runHeadless() {
    closeHeadlessStore();
    const store = createStore(services);
    headlessStore = store;
    await store.dispatch(restoreSession());
    // The task can be stopped while the session loads.
    if (headlessStore === store) {
      await syncAndNotify(store);
    }
  }

  return {
    /** Registers the store of a mounted App. Returns a function that unregisters it. */
    attachStore(store) {
      closeHeadlessStore();
      appStore = store;
      return () => {
        // Android can mount the App of a new activity before it unmounts the previous one.
        appStore = appStore === store ? null : appStore;
      };
    },

    async runTask() {
      // Android also runs the task while the app is open and syncing by itself.
      if (AppState.currentState !== 'active') {
        await (appStore ? syncAndNotify(appStore) : runHeadless());
      }
    },

    stopTask: closeHeadlessStore,
  };
}
