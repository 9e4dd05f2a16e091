import {createMemoryStorage} from '../../../dev/standIns/memoryStorage';
import {createStorage} from './storage';

const KEYS = Array.from({length: 1000}, (_, index) => `records/${index}`);

async function createFilledStorage() {
  const asyncStorage = createMemoryStorage();
  await asyncStorage.setMany({other: 'value', ...Object.fromEntries(KEYS.map((key) => [key, `value of ${key}`]))});
  return {asyncStorage, storage: createStorage(asyncStorage)};
}

test('listEntries returns every entry with the prefix and no other', async () => {
  const {storage} = await createFilledStorage();
  expect(await storage.listEntries('records/')).toEqual(KEYS.map((key) => [key, `value of ${key}`]));
});

test('getMany returns null for a missing key', async () => {
  const {storage} = await createFilledStorage();
  expect(await storage.getMany(['missing', 'other'])).toEqual([null, 'value']);
});

test.each(['getMany', 'removeMany'])('%s stays below the parameter limit of SQLite', async (method) => {
  const {asyncStorage, storage} = await createFilledStorage();
  const {mock} = jest.spyOn(asyncStorage, method);
  await storage[method](KEYS);
  expect(mock.calls.map(([keys]) => keys.length)).toEqual([900, 100]);
});
