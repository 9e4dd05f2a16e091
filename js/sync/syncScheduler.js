export const POLL_INTERVAL_MS = 40_000;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;
const MAX_RETRY_AFTER_MS = 60 * 60 * 1000;

/**
 * Runs `runSync({isUploadOnly})` one at a time: on request, at the poll interval, and with exponential backoff after
 * a failure. `runSync` resolves to its error, or null.
 */
export function createSyncScheduler(runSync) {
  let isStarted = false;
  // The options of the run that has been requested but has not started.
  let nextRun = null;
  let activeRuns = null;
  let failureCount = 0;
  // The Retry-After of the latest run. While it is positive, `timer` holds the next automatic run.
  let retryAfterMs = 0;
  let timer = null;

  function getNextDelay() {
    if (failureCount === 0) {
      return POLL_INTERVAL_MS;
    }
    // Jitter keeps devices from retrying together after an outage.
    const jitter = Math.random() / 4;
    const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    return Math.max(backoffMs * (1 - jitter), retryAfterMs * (1 + jitter));
  }

  async function runOnce({isUploadOnly}) {
    const error = await runSync({isUploadOnly});
    failureCount = error ? failureCount + 1 : 0;
    retryAfterMs = Math.min(error?.retryAfterMs ?? 0, MAX_RETRY_AFTER_MS);
    // A successful upload keeps the timer, so that frequent saves do not postpone the poll.
    if (isStarted && (error || !isUploadOnly)) {
      clearTimeout(timer);
      timer = setTimeout(requestRun, getNextDelay());
    }
  }

  async function runWhileRequested() {
    do {
      const options = nextRun;
      nextRun = null;
      await runOnce(options);
    } while (nextRun && isStarted && retryAfterMs === 0);
    activeRuns = null;
  }

  /** Resolves after a run that started after this call. Requests during a run share one further run. */
  async function queueRun(options) {
    if (isStarted) {
      nextRun = options;
      activeRuns ??= runWhileRequested();
      await activeRuns;
    }
  }

  function requestRun() {
    clearTimeout(timer);
    return queueRun({isUploadOnly: false});
  }

  return {
    /** For a user's action. It does not wait for an earlier Retry-After. */
    requestRun,

    /** For a saved record. */
    requestUpload() {
      if (retryAfterMs === 0) {
        queueRun(nextRun ?? {isUploadOnly: true});
      }
    },

    /** For a reconnection or a return to the app. It resets the backoff. */
    requestRefresh() {
      if (retryAfterMs === 0) {
        failureCount = 0;
        requestRun();
      }
    },

    start() {
      isStarted = true;
    },

    stop() {
      isStarted = false;
      clearTimeout(timer);
    },
  };
}
