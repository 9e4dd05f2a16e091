const {spawn} = require('node:child_process');
const {randomUUID} = require('node:crypto');
const {once} = require('node:events');
const fs = require('node:fs');
const os = require('node:os');
const {join} = require('node:path');
const timers = require('node:timers/promises');
const getPort = require('get-port');
const {
  buildEnvironment,
  prepareDatabase,
  PYTHON_PATH,
  runPythonModule,
  SERVER_DIRECTORY,
} = require('../../dev/serverEnvironment');

const STARTUP_TIMEOUT_MS = 120_000;
const STARTUP_POLL_INTERVAL_MS = 100;

/** Starts `python -m <moduleArguments>`, and returns a function that stops it. */
function startPythonModule(moduleArguments, environment) {
  const options = {cwd: SERVER_DIRECTORY, env: environment, stdio: ['ignore', 'ignore', 'inherit']};
  const child = spawn(PYTHON_PATH, ['-m', ...moduleArguments], options);
  const exit = once(child, 'exit');
  return async () => {
    child.kill('SIGINT');
    await exit;
  };
}

async function isHealthy(url) {
  try {
    return (await fetch(`${url}/health`)).ok;
  } catch {
    return false;
  }
}

/** Starts gunicorn at `environment.PUBLIC_URL`, waits until it answers, and returns a function that stops it. */
async function startApi(environment) {
  const {host, origin} = new URL(environment.PUBLIC_URL);
  const stopApi = startPythonModule(['gunicorn', `--bind=${host}`, '--workers=1', '--log-level=warning'], environment);
  const timeout = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (!(await isHealthy(origin))) {
    if (timeout.aborted) {
      await stopApi();
      throw new Error(`The API at ${origin} did not answer within ${STARTUP_TIMEOUT_MS} ms`);
    }
    await timers.setTimeout(STARTUP_POLL_INTERVAL_MS);
  }
  return stopApi;
}

/** Starts the real API and the built website on a free port. Call `resetDatabase` before the first request. */
async function startTestServer() {
  const [port, smtpPort] = [await getPort({host: '127.0.0.1'}), await getPort({host: '127.0.0.1'})];
  const url = `http://127.0.0.1:${port}`;
  const databaseName = `plana_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = runPythonModule(['dev.database', 'create', databaseName]);
  const eventLogDirectory = join(os.tmpdir(), `${databaseName}_events`);
  const removeEventLog = () => fs.rmSync(eventLogDirectory, {recursive: true, force: true});
  const environment = buildEnvironment({
    DATABASE_URL: databaseUrl,
    EVENT_LOG_DIRECTORY: eventLogDirectory,
    PUBLIC_URL: url,
    MAIL_PORT: String(smtpPort),
  });
  const templateNames = new Set();
  let stopApi = await startApi(environment);

  return {
    url,
    smtpPort,
    databaseName,
    environment,

    /** Sends a request of a test's setup, and returns the response body. `accessToken` may be null. */
    async sendRequest(accessToken, method, path, body) {
      const headers = {
        'Content-Type': 'application/json',
        ...(accessToken && {Authorization: `Bearer ${accessToken}`}),
      };
      const response = await fetch(url + path, {method, headers, body: JSON.stringify(body)});
      const text = await response.text();
      if (!response.ok) {
        throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
      }
      return JSON.parse(text || 'null');
    },

    /** Replaces the database with a copy of a template, which is much faster than migrating and seeding again. */
    resetDatabase({hasDemoData}) {
      const templateName = `${databaseName}_${hasDemoData ? 'demo' : 'empty'}`;
      if (!templateNames.has(templateName)) {
        templateNames.add(templateName);
        prepareDatabase({databaseName: templateName, hasDemoData});
      }
      runPythonModule(['dev.database', 'copy', templateName, databaseName]);
      // A restore would otherwise replay an earlier test's events, such as a password change, on the same demo users.
      removeEventLog();
      fs.mkdirSync(eventLogDirectory);
    },

    /** Stops the API, calls `action`, and starts the API again on the same port. */
    async runWithApiStopped(action) {
      await stopApi();
      action();
      stopApi = await startApi(environment);
    },

    async stop() {
      await stopApi();
      runPythonModule(['dev.database', 'drop', databaseName, ...templateNames]);
      removeEventLog();
    },
  };
}

module.exports = {startPythonModule, startTestServer};
