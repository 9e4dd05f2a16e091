const fs = require('node:fs/promises');
const {getButton, openTab, pressButton} = require('../support/actions');
const {expect, test} = require('../support/fixtures');

test('the website downloads a CSV with one row for each case on the Dashboard', async ({openApp}) => {
  const page = await openApp({user: 'tomas'});
  const [, total] = (await getButton(page, /^Total cases/).innerText()).match(/Total cases\s+(\d+)/);
  await openTab(page, 'Cases');
  await pressButton(page, 'Export and import');
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Export CSV')]);
  const lines = (await fs.readFile(await download.path(), 'utf8')).split('\r\n');
  expect(lines).toHaveLength(Number(total) + 1);
});
