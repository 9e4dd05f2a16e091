const {getButton} = require('../support/actions');
const {expect, test} = require('../support/fixtures');
const {exportLog, openSyncedApp} = require('../support/logbook');

for (const [description, user] of [
  ['a fellow', 'tomas'],
  ['a graduate', 'elena'],
]) {
  test(`${description} downloads a CSV with one row for each case on the Dashboard`, async ({openApp}) => {
    const page = await openSyncedApp(openApp, user);
    const [, totalText] = (await getButton(page, /^Total cases/).innerText()).match(/Total cases\s+([\d,]+)/);
    const lines = (await exportLog(page)).split('\r\n');
    expect(lines).toHaveLength(Number(totalText.replace(',', '')) + 1);
  });
}
