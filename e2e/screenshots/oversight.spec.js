const {chooseOption, fillField, getButton, openTab, pressButton} = require('../support/actions');
const {captureSheet, captureWithText} = require('../support/captureFormStates');
const {capturePdf} = require('../support/capturePdf');
const {captureQueryStates} = require('../support/captureQueryStates');
const {captureScreen, captureScrolledToText} = require('../support/captureScreen');
const {openCohort} = require('../support/cohort');
const {expect, test} = require('../support/fixtures');

async function captureLoadedScreen(page, name) {
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toHaveCount(0);
  await captureScreen(page, name);
}

/** A reload removes the print frame, so that the next capture cannot read this report. */
async function captureReport(page, buttonName, name) {
  await pressButton(page, buttonName);
  await capturePdf(page, name);
  await page.reload();
}

test('Today', async ({openApp}) => {
  await captureWithText(await openApp({user: 'grace'}), 'Latest cases', 'today-coordinator');

  const page = await openApp({user: 'ada'});
  await captureWithText(page, 'Latest cases', 'today');
  await page.context().setOffline(true);
  await openTab(page, 'More');
  await openTab(page, 'Today');
  await captureWithText(page, 'This may be out of date', 'today-stale');
  await page.context().setOffline(false);
  await captureScrolledToText(page, 'Latest cases', 'today-latest-cases');
  await getButton(page, / with .* Primary$/)
    .first()
    .click();
  await captureScreen(page, 'today-case');
  await captureQueryStates(page, 'today', '/oversight/today');
});

test('the roster', async ({openApp}) => {
  const page = await openApp({user: 'ada', path: 'fellows'});
  await captureWithText(page, 'Hana Cho', 'roster');
  await captureSheet(page, /^Sort by:/, 'roster-sort');
  await chooseOption(page, 'Alumni');
  await captureWithText(page, 'Elena Petrova', 'roster-alumni');
  await captureQueryStates(page, 'roster', '/oversight/fellows');
});

test('a fellow’s log', async ({openApp}) => {
  const page = await openApp({user: 'ada', path: 'fellows'});
  await pressButton(page, /^Hana Cho/);
  await captureLoadedScreen(page, 'fellow-cases');
  await fillField(page, 'Search cases', 'endophthalmitis buckle');
  await captureWithText(page, 'No matching cases', 'fellow-no-results');
  await chooseOption(page, 'Stats');
  await captureWithText(page, 'Total cases', 'fellow-stats');
  await chooseOption(page, 'Activities');
  await captureWithText(page, 'Publications', 'fellow-activities');
  await chooseOption(page, 'Stats');
  await pressButton(page, /^Lasers .*, Activities/);
  await captureWithText(page, /^\d+ lasers?$/, 'fellow-activities-filtered');
  await captureSheet(page, 'Share PDF', 'fellow-share-pdf');
  await captureQueryStates(page, 'fellow', new URL(page.url()).pathname.replace('/app', '/oversight'));
});

test('Insights', async ({openApp}) => {
  const page = await openApp({user: 'grace', path: 'insights'});
  await captureWithText(page, 'Case mix', 'insights');
  await captureSheet(page, /^Period:/, 'insights-period');
  await captureScrolledToText(page, 'Cases by fellow', 'insights-bars');
  await chooseOption(page, 'Fellow × attending');
  await captureScreen(page, 'insights-grid');
  await pressButton(page, /^Maya Raman with Ada Okafor/);
  await captureLoadedScreen(page, 'insights-cell');
  await page.goto('insights');
  await captureQueryStates(page, 'insights', '/oversight/insights');
});

test('Reports', async ({openApp}) => {
  const page = await openApp({user: 'grace', path: 'reports'});
  await captureWithText(page, 'Cohort report', 'reports');
  await captureReport(page, 'Review PDF for Maya Raman', 'review-report-coordinator');
  await pressButton(page, /^Period:/);
  await page.getByLabel('To', {exact: true}).fill('2020-01-01');
  await captureScreen(page, 'reports-reversed-range');
  await pressButton(page, 'Close');

  const pendingRoutes = [];
  await page.route('**/oversight/cohort-report*', (route) => pendingRoutes.push(route));
  await pressButton(page, 'Create cohort PDF');
  await expect.poll(() => pendingRoutes.length).toBe(1);
  await captureScreen(page, 'reports-creating');
  await pendingRoutes[0].abort();
  await captureWithText(page, 'Can’t reach the server', 'reports-failed');
  await captureQueryStates(page, 'reports', '/oversight/insights');
});

test.describe('a generated program', () => {
  test.use({hasDemoData: false});

  test('12 fellows and 25 attendings', async ({server, openApp}) => {
    const counts = {fellowCount: 12, attendingCount: 25, recordCount: 260, dayCount: 480};
    const page = await openCohort(server, openApp, counts);
    await openTab(page, 'Fellows');
    await captureLoadedScreen(page, 'roster-large');
    await pressButton(page, /^Irene Venkataraghavan/);
    await captureLoadedScreen(page, 'fellow-long-name');
    await captureReport(page, 'Review report', 'review-report-large');
    await page.goto('insights');
    await chooseOption(page, 'Fellow × attending');
    await expect(page.getByText('Scroll sideways for more.')).toBeVisible();
    await captureScrolledToText(page, 'Cases by attending', 'insights-grid-large');
    await page.goto('reports');
    await captureReport(page, 'Create cohort PDF', 'cohort-report-large');
  });

  test('no fellows', async ({server, openApp}) => {
    const page = await openCohort(server, openApp, {fellowCount: 0, attendingCount: 1, recordCount: 0, dayCount: 1});
    await captureLoadedScreen(page, 'today-empty');
    await openTab(page, 'Fellows');
    await captureLoadedScreen(page, 'roster-empty');
    await chooseOption(page, 'Alumni');
    await captureWithText(page, 'No alumni yet', 'roster-alumni-empty');
    await openTab(page, 'Insights');
    await captureWithText(page, 'No cases in this period', 'insights-empty');
    await pressButton(page, 'Reports');
    await captureWithText(page, 'No fellows in this period', 'reports-empty');
  });

  test('a fellow who starts tomorrow', async ({server, openApp}) => {
    const page = await openCohort(server, openApp, {fellowCount: 1, attendingCount: 2, recordCount: 0, dayCount: 0});
    await captureLoadedScreen(page, 'today-not-started');
    await openTab(page, 'Fellows');
    await pressButton(page, /^Priya Shah/);
    await captureWithText(page, 'as this fellow logs them', 'fellow-empty');
    await chooseOption(page, 'Activities');
    await captureWithText(page, 'No activities yet', 'fellow-activities-empty');
    await captureReport(page, 'Review report', 'review-report-empty');
  });
});
