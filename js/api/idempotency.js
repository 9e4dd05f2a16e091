// A write that fails on the device can still have succeeded on the server. Its retry carries the same Idempotency-Key
// header, for which the server repeats its first response instead of writing again.
import {v4 as createUuid} from 'uuid';

/**
 * Returns `runWrite({method, path, params, body}, sendWrite)`, which calls `sendWrite({params, body})` with the key
 * in `params`. An identical request gets the same key until `sendWrite` resolves.
 */
export function createWriteRunner() {
  let unconfirmedWrites = [];

  function startWrite({method, path, params, body}) {
    const target = JSON.stringify([method, path, params]);
    const content = JSON.stringify(body);
    const previous = unconfirmedWrites.find((other) => other.target === target && other.content === content);
    const write = previous ?? {method, target, content, key: createUuid()};
    // This write can undo an earlier one, which the user must then be able to make again. Only POST requests to
    // different targets are independent.
    const isIndependent = (other) => method === 'POST' && other.method === 'POST' && other.target !== target;
    unconfirmedWrites = [...unconfirmedWrites.filter(isIndependent), write];
    return write;
  }

  return async function runWrite(request, sendWrite) {
    const write = startWrite(request);
    const header = {...request.params?.header, 'Idempotency-Key': write.key};
    const result = await sendWrite({params: {...request.params, header}, body: request.body});
    unconfirmedWrites = unconfirmedWrites.filter((other) => other !== write);
    return result;
  };
}
