import {REQUEST_TIMEOUT_MS} from '../api/httpClient';

// About 35 KB of cases, which take 6 seconds at 50 kbit/s.
const INITIAL_SIZE = 50;
const MIN_SIZE = 5;
const TARGET_DURATION_MS = REQUEST_TIMEOUT_MS / 2;

/** Adapts the number of records per request to the measured throughput, so that each request ends before its timeout. */
function createBatchSizer(maxSize) {
  let size = INITIAL_SIZE;
  return {
    getSize: () => size,

    /** Resolves to the response of `sendRequest()`, which transferred `countRecords(response)` records. */
    async measureRequest(sendRequest, countRecords) {
      const startTime = Date.now();
      try {
        const response = await sendRequest();
        // The duration of a partial batch is mostly latency.
        if (countRecords(response) >= size) {
          const scaledSize = Math.floor((size * TARGET_DURATION_MS) / Math.max(Date.now() - startTime, 1));
          size = Math.min(Math.max(scaledSize, MIN_SIZE), maxSize);
        }
        return response;
      } catch (error) {
        if (error.code === 'unreachable') {
          size = size > INITIAL_SIZE ? INITIAL_SIZE : MIN_SIZE;
        }
        throw error;
      }
    },
  };
}

/** The maximum sizes are the server's. */
export const createBatchSizers = () => ({push: createBatchSizer(500), pull: createBatchSizer(1000)});
