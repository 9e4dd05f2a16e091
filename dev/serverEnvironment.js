// Runs the server's Python for `npm run dev` and for the browser tests.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

function buildEnvironment(overrides) {
  return {
    SECRET_KEY: 'development-only-secret-key-0123456789',
    EVENT_LOG_DIRECTORY: path.join(os.tmpdir(), 'plana-dev-events'),
    ...process.env,
    PYTHONPATH: ROOT_DIRECTORY,
    PYTHONUNBUFFERED: '1',
    PUBLIC_URL: 'http://localhost:8080',
    MAIL_PORT: '8025',
    MAIL_SERVER: '127.0.0.1',
    MAIL_USE_TLS: 'false',
    ...overrides,
  };
}

/** Runs `python -m <moduleArguments>` to completion and returns its standard output. */
function runPythonModule(moduleArguments, environment = buildEnvironment()) {
  if (!fs.existsSync(PYTHON_PATH)) {
    throw new Error("server/.venv does not exist. Install the server's packages as README.md describes.");
  }
  const options = {cwd: SERVER_DIRECTORY, env: environment, encoding: 'utf8', stdio: 'pipe'};
  return execFileSync(PYTHON_PATH, ['-m', ...moduleArguments], options).trim();
}

/** Creates and migrates a database, and returns its URL. `databaseName` defaults to the one in DATABASE_URL. */
function prepareDatabase({databaseName, hasDemoData}) {
  const databaseUrl = runPythonModule(['dev.database', 'create', ...(databaseName ? [databaseName] : [])]);
  const environment = buildEnvironment({DATABASE_URL: databaseUrl});
  runPythonModule(['flask', 'db', 'upgrade'], environment);
  if (hasDemoData) {
    runPythonModule(['dev.seed'], environment);
  }
  return databaseUrl;
}

module.exports = {PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY, buildEnvironment, prepareDatabase, runPythonModule};
