import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {PYTHON_PATH, runPythonModule, SERVER_DIRECTORY} from '../../dev/serverEnvironment';
import {startTestServer} from '../support/testServer';

/** Starts the real server on an empty database. `runCommand` calls a function of database_commands.py. */
export async function startReplicationServer() {
  const server = await startTestServer();
  const options = {cwd: SERVER_DIRECTORY, env: server.environment, stdio: ['pipe', 'pipe', 'inherit']};
  const child = spawn(PYTHON_PATH, ['-m', 'e2e.replication.database_commands'], options);
  const exit = once(child, 'exit');
  const outputLines = createInterface({input: child.stdout})[Symbol.asyncIterator]();
  runPythonModule(['flask', 'db', 'upgrade'], server.environment);

  return {
    ...server,

    async runCommand(name, ...commandArguments) {
      child.stdin.write(`${JSON.stringify([name, ...commandArguments])}\n`);
      const {value, done} = await outputLines.next();
      if (done) {
        throw new Error(`The database command ${name} failed`);
      }
      return JSON.parse(value);
    },

    async stop() {
      child.stdin.end();
      await exit;
      await server.stop();
    },
  };
}
