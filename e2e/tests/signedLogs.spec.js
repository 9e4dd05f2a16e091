const {chooseOption, getText, openTab, pressButton} = require('../support/actions');
const {expect, test} = require('../support/fixtures');
const {
  changeRoles,
  getPrintedHtml,
  openWaitingReview,
  signReviewedLog,
  toggleSwitch,
} = require('../support/signedLogs');

test('a hospital verifies the link in the PDF of a log that the director signed', async ({openApp}) => {
  const fellowPage = await openApp({user: 'maya', path: 'signed-log'});
  await pressButton(fellowPage, 'Ask for sign-off');
  await pressButton(fellowPage, 'Send request');
  await expect(getText(fellowPage, 'Waiting for your director')).toBeVisible();

  const directorPage = await openApp({user: 'ada'});
  await pressButton(directorPage, 'Sign Maya Raman’s log');
  await signReviewedLog(directorPage);
  await expect(getText(directorPage, 'Signed by Ada Okafor')).toBeVisible();

  await fellowPage.reload();
  await toggleSwitch(fellowPage, 'Verification link');
  await expect(getText(fellowPage, 'See what they see')).toBeVisible();
  await pressButton(fellowPage, 'Share signed PDF');
  const [, link] = (await getPrintedHtml(fellowPage)).match(/href="([^"]+)"/);

  const hospitalPage = await openApp({path: link});
  await expect(hospitalPage.getByRole('main')).toContainText(/Signature on record\s*Maya Raman/);
  await hospitalPage.reload();
  await expect(hospitalPage.getByRole('table')).toHaveText(await fellowPage.getByRole('table').textContent());
});

test('a log that changes during the review is signed only after another review', async ({server, openApp}) => {
  const page = await openWaitingReview(openApp);
  await changeRoles(server, 'femi', 1);
  await signReviewedLog(page);
  await pressButton(page, 'Review again');
  await signReviewedLog(page);
  await expect(getText(page, 'Signed by Ada Okafor')).toBeVisible();
});

test('a fellow and their coordinator get the same summary PDF', async ({openApp}) => {
  async function printSummary(page) {
    await pressButton(page, 'Share PDF');
    await chooseOption(page, 'Year 1');
    await toggleSwitch(page, 'List every case');
    await toggleSwitch(page, 'Requirement progress');
    await pressButton(page, 'Create PDF');
    return getPrintedHtml(page);
  }

  const staffPage = await openApp({user: 'grace'});
  await openTab(staffPage, 'Fellows');
  await pressButton(staffPage, /^Tomás Bianchi/);
  expect(await printSummary(staffPage)).toBe(await printSummary(await openApp({user: 'tomas', path: 'stats'})));
});
