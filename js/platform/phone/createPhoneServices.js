import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createPushService} from '../pushService';
import {biometrics} from './biometrics';
import {createConnectivity} from './connectivity';
import {DateInput} from './DateInput';
import {files} from './files';
import {haptics} from './haptics';
import {createInstanceChannel} from './instanceChannel';
import {MovingView} from './MovingView';
import {createNotifier} from './notifier';
import {Overlay} from './Overlay';
import {createStorage} from './storage';
import {tokenStorage} from './tokenStorage';

/** @returns {import('../../state/services').Services} */
export function createPhoneServices(serverUrl) {
  const notifier = createNotifier();
  return {
    clientType: 'app',
    serverUrl,
    fetch: (request) => fetch(request),
    storage: createStorage(createAsyncStorage('plana')),
    tokenStorage,
    instanceChannel: createInstanceChannel(),
    connectivity: createConnectivity(),
    files,
    biometrics,
    haptics,
    createPushService: (apiClient) => createPushService(notifier, apiClient),
    DateInput,
    MovingView,
    Overlay,
  };
}
