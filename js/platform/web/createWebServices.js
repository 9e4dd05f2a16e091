import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {connectivity} from './connectivity';
import {DateInput} from './DateInput';
import {files} from './files';
import {createInstanceChannel} from './instanceChannel';
import {Overlay} from './Overlay';
import {tokenStorage} from './tokenStorage';

/** @returns {import('../../state/services').Services} */
export function createWebServices() {
  return {
    clientType: 'web',
    serverUrl: window.location.origin,
    fetch: (request) => fetch(request),
    storage: createAsyncStorage('plana'),
    tokenStorage,
    instanceChannel: createInstanceChannel(),
    connectivity,
    files,
    DateInput,
    Overlay,
  };
}
