const {spawn} = require('node:child_process');
const {once} = require('node:events');
const readline = require('node:readline');
const {PYTHON_PATH, SERVER_DIRECTORY} = require('../../dev/serverEnvironment');
const {expect, test: baseTest} = require('./fixtures');
const {startPythonModule} = require('./testServer');

const DELIVERY_TIMEOUT_MS = 90_000;

/** Starts an SMTP server on the port that `server` sends to, and returns a function that stops it. */
function startSmtpServer(server, onMessage) {
  const child = spawn(
    PYTHON_PATH,
    ['-m', 'aiosmtpd', '--nosetuid', `--listen=127.0.0.1:${server.smtpPort}`, '--class=dev.mail_inbox.JsonPrinter'],
    {cwd: SERVER_DIRECTORY, env: server.environment, stdio: ['ignore', 'pipe', 'inherit']},
  );
  const exit = once(child, 'exit');
  readline.createInterface({input: child.stdout}).on('line', (line) => onMessage(JSON.parse(line)));
  return async () => {
    child.kill();
    await exit;
  };
}

const test = baseTest.extend({
  /** Runs the real worker and an SMTP inbox for one test. `messages` holds the unread messages. */
  inbox: async ({server}, provide) => {
    const messages = [];
    const stopSmtpServer = startSmtpServer(server, (message) => messages.push(message));
    const stopWorker = startPythonModule(['flask', 'worker'], server.environment);

    /** Removes and returns the oldest matching message: `{recipient, subject, text, html, code, links}`. */
    async function waitForMessage(recipient, subjectPattern = /./) {
      const findIndex = () =>
        messages.findIndex((message) => message.recipient === recipient && subjectPattern.test(message.subject));
      await expect.poll(findIndex, {message: `Mail to ${recipient}`, timeout: DELIVERY_TIMEOUT_MS}).not.toBe(-1);
      const [message] = messages.splice(findIndex(), 1);
      return {
        ...message,
        code: message.text.match(/^Your code: (.+)$/m)?.[1],
        links: message.text.match(/https?:\/\/\S+/g) ?? [],
      };
    }

    await provide({messages, waitForMessage});
    await stopWorker();
    await stopSmtpServer();
  },
});

module.exports = {expect, test};
