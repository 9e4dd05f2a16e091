import {createWriteRunner} from './idempotency';

const buildAnswer = (id, zwischLevel = 'passive_help') => ({
  method: 'POST',
  path: '/feedback/requests/{id}/answer',
  params: {path: {id}},
  body: {zwischLevel},
});
const DELETION = {method: 'POST', path: '/privacy/deletion', body: {password: 'a password'}};
const CANCELLATION = {method: 'DELETE', path: '/privacy/deletion'};

/** Runs each `[request, outcome]`, and returns for each the index of the first attempt that had the same key. */
async function listKeyIndexes(...attempts) {
  const runWrite = createWriteRunner();
  const keys = [];
  for (const [request, outcome] of attempts) {
    const sendWrite = ({params}) => {
      keys.push(params.header['Idempotency-Key']);
      return outcome === 'lost' ? Promise.reject(new Error('No response')) : Promise.resolve();
    };
    await runWrite(request, sendWrite).catch(() => {});
  }
  return keys.map((key) => keys.indexOf(key));
}

test('every retry has the key of the first attempt', async () => {
  const attempt = [buildAnswer('a'), 'lost'];
  expect(await listKeyIndexes(attempt, attempt, attempt)).toEqual([0, 0, 0]);
});

test('a request that is repeated after its success has a new key', async () => {
  expect(await listKeyIndexes([DELETION, 'received'], [DELETION, 'received'])).toEqual([0, 1]);
});

test('a changed body has a new key, also when it is changed back', async () => {
  const first = [buildAnswer('a'), 'lost'];
  expect(await listKeyIndexes(first, [buildAnswer('a', 'active_help'), 'lost'], first)).toEqual([0, 1, 2]);
});

test('an answer to another request does not change the key of a retry', async () => {
  const first = [buildAnswer('a'), 'lost'];
  expect(await listKeyIndexes(first, [buildAnswer('b'), 'received'], first)).toEqual([0, 1, 0]);
});

test.each([
  ['POST', DELETION, CANCELLATION],
  ['DELETE', CANCELLATION, DELETION],
])('a %s that another write has undone has a new key', async (_method, request, opposite) => {
  expect(await listKeyIndexes([request, 'lost'], [opposite, 'received'], [request, 'received'])).toEqual([0, 1, 2]);
});

test('the headers of the request are kept', async () => {
  const request = {method: 'POST', path: '/feedback/link/decline', params: {header: {'X-Answer-Token': 'token'}}};
  const {params} = await createWriteRunner()(request, (options) => options);
  expect(Object.keys(params.header)).toEqual(['X-Answer-Token', 'Idempotency-Key']);
});
