// The commands are those of "Backup" and "Restore" in docs/operators/backup.md.
const {execFileSync} = require('node:child_process');
const {runPythonModule} = require('../../dev/serverEnvironment');
const {fillCaseForm, getButton, getText, pressButton} = require('../support/actions');
const {expect, getAccount, signIn, test} = require('../support/fixtures');

function restoreBackup({databaseName, environment}, backupPath) {
  runPythonModule(['dev.database', 'drop', databaseName]);
  runPythonModule(['dev.database', 'create', databaseName]);
  execFileSync('pg_restore', [
    '--single-transaction',
    '--no-owner',
    `--dbname=${environment.DATABASE_URL}`,
    backupPath,
  ]);
  runPythonModule(['flask', 'sync', 'finish-restore'], environment);
}

test('after a restore, a device uploads the case that the backup lacks', async ({openApp, server}, testInfo) => {
  const phone = await openApp({user: 'noor', path: 'log'});
  const backupPath = testInfo.outputPath('plana.dump');
  execFileSync('pg_dump', ['--format=custom', `--file=${backupPath}`, server.environment.DATABASE_URL]);
  await fillCaseForm(phone, {diagnosis: 'Giant tear'});
  await pressButton(phone, 'Save');
  await expect(getText(phone, 'Synced')).toBeVisible();

  await server.runWithApiStopped(() => restoreBackup(server, backupPath));

  await phone.reload();
  await Promise.all([phone.waitForResponse('**/sync/push'), signIn(phone, getAccount('noor'))]);
  const otherDevice = await openApp({user: 'noor', path: 'cases'});
  await expect(getButton(otherDevice, /Giant tear/)).toHaveCount(1);
});
