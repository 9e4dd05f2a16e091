import {createStore, delMany, get, getMany, promisifyRequest, setMany} from 'idb-keyval';

const runTransaction = createStore('plana', 'entries');

/**
 * AsyncStorage's browser version sends one request per key, which takes seconds for a large log.
 *
 * @type {import('../../state/services').KeyValueStorage}
 */
export const storage = {
  getItem: async (key) => (await get(key, runTransaction)) ?? null,
  setItem: (key, value) => storage.setMany({[key]: value}),
  removeItem: (key) => storage.removeMany([key]),
  getMany: async (keys) => (await getMany(keys, runTransaction)).map((value) => value ?? null),
  setMany: (valuesByKey) => setMany(Object.entries(valuesByKey), runTransaction),
  removeMany: (keys) => delMany(keys, runTransaction),
  requestPersistence: () => navigator.storage.persist(),

  async listEntries(prefix) {
    const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
    const [keys, values] = await runTransaction('readonly', (store) =>
      Promise.all([promisifyRequest(store.getAllKeys(range)), promisifyRequest(store.getAll(range))]),
    );
    return keys.map((key, index) => [key, values[index]]);
  },
};
