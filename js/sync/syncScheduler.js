const POLL_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 2_000;

/**
 * Runs `runSync` one at a time: on request, every minute, and with exponential backoff after a failure.
 * `runSync` resolves to whether it succeeded.
 */
export function createSyncScheduler(runSync) {
  let isStarted = false;
  let isRunRequested = false;
  let activeRuns = null;
  let failureCount = 0;
  let timer = null;

  function getNextDelay() {
    if (failureCount === 0) {
      return POLL_INTERVAL_MS;
    }
    // Jitter keeps devices from retrying together after an outage.
    return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), POLL_INTERVAL_MS) * (1 - Math.random() / 4);
  }

  async function runWhileRequested() {
    while (isRunRequested && isStarted) {
      isRunRequested = false;
      failureCount = (await runSync()) ? 0 : failureCount + 1;
    }
    activeRuns = null;
    if (isStarted) {
      timer = setTimeout(requestRun, getNextDelay());
    }
  }

  /** Resolves after a run that started after this call. Requests during a run share one further run. */
  async function requestRun() {
    if (isStarted) {
      clearTimeout(timer);
      isRunRequested = true;
      activeRuns ??= runWhileRequested();
      await activeRuns;
    }
  }

  return {
    requestRun,

    resetBackoff() {
      failureCount = 0;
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
