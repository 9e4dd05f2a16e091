// `npm run dev`: prepares the database, then runs every development process until one exits or Ctrl+C.
const {concurrently} = require('concurrently');
const {buildEnvironment, prepareDatabase, ROOT_DIRECTORY, SERVER_DIRECTORY} = require('./serverEnvironment');

function prepareDatabaseOrExit() {
  try {
    return prepareDatabase({hasDemoData: true});
  } catch (error) {
    console.error(error.stderr?.trim() || error.message);
    return process.exit(1);
  }
}

const environment = buildEnvironment({DATABASE_URL: prepareDatabaseOrExit()});
const serverOptions = {cwd: SERVER_DIRECTORY, env: environment};
const processes = [
  {name: 'api', command: '.venv/bin/python -m flask run --port 8000 --reload', ...serverOptions},
  {name: 'worker', command: '.venv/bin/python -m flask worker', ...serverOptions},
  {
    name: 'mail',
    command: `.venv/bin/python -m aiosmtpd --nosetuid --listen 127.0.0.1:${environment.MAIL_PORT} --class dev.mail_inbox.TextPrinter`,
    ...serverOptions,
  },
  {name: 'metro', command: 'react-native start --no-interactive'},
  {
    name: 'website',
    command: 'webpack serve --config web/webpack.config.js --mode development --entry-reset --entry ./dev/index.web.js',
  },
];

console.log(`Website: ${environment.PUBLIC_URL}/app/ (the sign-ins are in dev/accounts.json)`);
concurrently(processes, {cwd: ROOT_DIRECTORY, killOthersOn: ['failure'], prefixColors: ['auto']}).result.catch(() => {
  process.exitCode = 1;
});
