const {chooseOption, fillField, getButton, getText, openTab, pressButton} = require('../support/actions');
const {capturePdf} = require('../support/capturePdf');
const {captureScreen, captureScrolled} = require('../support/captureScreen');
const {expect, test} = require('../support/fixtures');
const {captureTabs, openFellowLog, openSyncedApp, swipeLeft} = require('../support/logbook');
const {keepToastsOpen, waitForToast} = require('../support/toasts');

test('tabs of a first-year fellow', async ({openApp}) => {
  const page = await openSyncedApp(openApp, 'maya');
  await captureScrolled(getText(page, 'Recents'), 'dashboard-recents');
  await captureTabs(page, 'filled');
  await page.context().setOffline(true);
  await captureTabs(page, 'no-connection');
});

test('an empty log', async ({openApp}) => {
  const page = await openSyncedApp(openApp, 'noor');
  await captureTabs(page, 'empty');
  await pressButton(page, 'Share PDF');
  await pressButton(page, 'Create PDF');
  await capturePdf(page, 'summary-empty');
  for (const [path, title, name] of [
    ['recents', 'Your log starts here', 'recents-empty'],
    ['activity/history', 'No activities yet', 'activity-history-empty'],
    ['stats/vitrectomy', 'Nothing counts yet', 'requirement-empty'],
    ['stats/unknown', 'Requirement not found', 'requirement-not-found'],
    ['cases/unknown', 'Case not found', 'case-detail-not-found'],
  ]) {
    await page.goto(path);
    await expect(getText(page, title)).toBeVisible();
    await captureScreen(page, name);
  }
});

test('a graduate’s log of about 1,000 cases', async ({openApp}) => {
  const page = await openSyncedApp(openApp, 'elena');
  await pressButton(page, 'Log case');
  await captureScreen(page, 'log-case-graduate');
  await pressButton(page, /^Date:/);
  await chooseOption(page, 'July 2024');
  await captureScreen(page, 'log-case-date-first-month', async () => {
    await expect(page.getByRole('radio', {name: 'July 2024'})).toBeInViewport();
    await expect(page.getByRole('radiogroup', {name: 'July 2024'})).toBeInViewport({ratio: 1});
  });
  await page.keyboard.press('Escape');
  await pressButton(page, 'Close');
  await captureTabs(page, 'graduate');
  await captureScrolled(getText(page, /cases a month$/), 'stats-months-graduate');
  await pressButton(page, 'Share PDF');
  await pressButton(page, 'Create PDF');
  await capturePdf(page, 'summary-graduate');
});

test('requirements and tables of Stats', async ({openApp}) => {
  const page = await openApp({user: 'hana', path: 'stats'});
  await pressButton(page, /^Scleral buckle/);
  await captureScreen(page, 'requirement');
  await pressButton(page, 'Back');
  await captureScrolled(getText(page, /cases a month$/), 'stats-months');
  await chooseOption(page, 'ASRS');
  await captureScrolled(getButton(page, /^Macular surgery/), 'stats-asrs');
  await captureScrolled(page.getByRole('table').last(), 'stats-tables');
});

test('search and export', async ({openApp}) => {
  const page = await openSyncedApp(openApp, 'maya');
  await openTab(page, 'Cases');
  await pressButton(page, 'Dates filter: All');
  await captureScreen(page, 'cases-dates');
  await chooseOption(page, 'This academic year');
  await pressButton(page, 'Attending filter: All');
  await captureScreen(page, 'cases-attendings');
  await chooseOption(page, 'Ada Okafor');
  await captureScreen(page, 'cases-filtered');
  await pressButton(page, 'Export and import');
  await captureScreen(page, 'cases-menu');
  await pressButton(page, 'Close');
  await fillField(page, 'Search cases', 'glaucoma');
  await captureScreen(page, 'cases-no-results');
  await pressButton(page, 'Clear');

  await keepToastsOpen(page);
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('Cannot allocate the blob');
    };
  });
  await pressButton(page, 'Export and import');
  await pressButton(page, 'Export CSV');
  await waitForToast(page, 'Couldn’t create the file');
  await captureScreen(page, 'cases-export-failed');
});

test('swiping and selecting cases', async ({openApp}) => {
  const page = await openSyncedApp(openApp, 'maya');
  await openTab(page, 'Cases');
  const firstRow = getButton(page, /(Primary|Assisting) · /).first();
  // The wide layout has a table instead.
  await captureScreen(page, 'cases-swiped', async () => (await firstRow.isVisible()) && swipeLeft(firstRow));
  await pressButton(page, 'Select');
  for (const index of [0, 1, 2]) {
    await page.getByRole('checkbox').nth(index).click();
  }
  await captureScreen(page, 'cases-selection');
  await pressButton(page, 'Delete selected');
  await captureScreen(page, 'cases-selection-delete');
  await pressButton(page, 'Cancel');
  await keepToastsOpen(page);
  await pressButton(page, 'Change role');
  await chooseOption(page, 'Assisting');
  await waitForToast(page, 'Role set for 3 cases');
  await captureScreen(page, 'cases-selection-changed');
});

test('a fellow’s log as staff filter it', async ({openApp}) => {
  const page = await openFellowLog(openApp);
  await pressButton(page, 'Attending filter: All');
  await chooseOption(page, 'Ada Okafor');
  await pressButton(page, 'Group filter: All');
  await chooseOption(page, 'Vitreous and diabetic');
  await expect(getText(page, /^\d+ results?$/)).toBeVisible();
  await expect(getButton(page, 'Attending filter: Ada Okafor')).toBeInViewport({ratio: 1});
  await captureScreen(page, 'cases-staff-filtered');
});
