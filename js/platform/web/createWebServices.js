import {createPushService} from '../pushService';
import {connectivity} from './connectivity';
import {DateInput} from './DateInput';
import {files} from './files';
import {createInstanceChannel} from './instanceChannel';
import {MovingView} from './MovingView';
import {createNotifier} from './notifier';
import {Overlay} from './Overlay';
import {storage} from './storage';
import {tokenStorage} from './tokenStorage';

// The website has no biometric lock and no haptics.
const biometrics = {getMethod: async () => null, authenticate: async () => 'failed'};
const haptics = {playEffect() {}};
const tabStorage = {
  getItem: async (key) => window.sessionStorage.getItem(key),
  setItem: async (key, value) => window.sessionStorage.setItem(key, value),
  removeItem: async (key) => window.sessionStorage.removeItem(key),
};

/** @returns {import('../../state/services').Services} */
export function createWebServices() {
  return {
    clientType: 'web',
    serverUrl: window.location.origin,
    fetch: (request) => fetch(request),
    storage,
    tabStorage,
    tokenStorage,
    instanceChannel: createInstanceChannel(),
    connectivity,
    files,
    biometrics,
    haptics,
    createPushService: (apiClient) => createPushService(createNotifier(), apiClient),
    DateInput,
    MovingView,
    Overlay,
  };
}
