import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createConnectivity} from './connectivity';
import {DateInput} from './DateInput';
import {files} from './files';
import {createInstanceChannel} from './instanceChannel';
import {Overlay} from './Overlay';
import {tokenStorage} from './tokenStorage';

/** @returns {import('../../state/services').Services} */
export function createPhoneServices(serverUrl) {
  if (!serverUrl) {
    throw new Error('serverUrl is empty: set PLANA_SERVER_URL when building the app');
  }
  return {
    clientType: 'app',
    serverUrl,
    fetch: (request) => fetch(request),
    storage: createAsyncStorage('plana'),
    tokenStorage,
    instanceChannel: createInstanceChannel(),
    connectivity: createConnectivity(serverUrl),
    files,
    DateInput,
    Overlay,
  };
}
