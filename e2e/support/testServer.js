const {spawn} = require('node:child_process');
const {randomUUID} = require('node:crypto');
const {once} = require('node:events');
const {expect} = require('@playwright/test');
const getPort = require('get-port');
const {
  buildEnvironment,
  prepareDatabase,
  PYTHON_PATH,
  runPythonModule,
  SERVER_DIRECTORY,
} = require('../../dev/serverEnvironment');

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

/** Starts the real API and the built website on a free port. Call `resetDatabase` before the first request. */
async function startTestServer() {
  const [port, smtpPort] = [await getPort({host: '127.0.0.1'}), await getPort({host: '127.0.0.1'})];
  const url = `http://127.0.0.1:${port}`;
  const databaseName = `plana_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = runPythonModule(['dev.database', 'create', databaseName]);
  const environment = buildEnvironment({DATABASE_URL: databaseUrl, PUBLIC_URL: url, MAIL_PORT: String(smtpPort)});
  const templateNames = new Set();
  const stopApi = startPythonModule(
    ['gunicorn', `--bind=127.0.0.1:${port}`, '--workers=1', '--log-level=warning'],
    environment,
  );
  await expect(async () => expect((await fetch(`${url}/health`)).status).toBe(204)).toPass({
    timeout: 120_000,
    intervals: [100],
  });

  return {
    url,
    smtpPort,
    environment,

    /** Replaces the database with a copy of a template, which is much faster than migrating and seeding again. */
    resetDatabase({hasDemoData}) {
      const templateName = `${databaseName}_${hasDemoData ? 'demo' : 'empty'}`;
      if (!templateNames.has(templateName)) {
        templateNames.add(templateName);
        prepareDatabase({databaseName: templateName, hasDemoData});
      }
      runPythonModule(['dev.database', 'copy', templateName, databaseName]);
    },

    async stop() {
      await stopApi();
      runPythonModule(['dev.database', 'drop', databaseName, ...templateNames]);
    },
  };
}

module.exports = {startPythonModule, startTestServer};
