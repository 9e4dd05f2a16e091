const {chooseOption, fillField, getButton, getText, openTab, pressButton} = require('../support/actions');
const {capturePdf} = require('../support/capturePdf');
const {captureScreen} = require('../support/captureScreen');
const {createCohort} = require('../support/cohort');
const {expect, signIn, test} = require('../support/fixtures');

async function captureLoadedScreen(page, name) {
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toHaveCount(0);
  await captureScreen(page, `oversight-${name}`);
}

/** A reload removes the print frame, so that the next capture cannot read this report. */
async function captureReport(page, buttonName, name) {
  await getButton(page, buttonName).first().click();
  await capturePdf(page, `oversight-${name}`);
  await page.reload();
}

async function openCohort(server, openApp, counts) {
  const page = await openApp();
  await signIn(page, createCohort(server, counts).director);
  await expect(getText(page, 'Latest cases')).toBeVisible();
  return page;
}

test('Today, the roster and a fellow', async ({openApp}) => {
  const page = await openApp({user: 'ada'});
  await expect(getText(page, 'Latest cases')).toBeVisible();
  await captureLoadedScreen(page, 'today');
  await getButton(page, / with .* Primary$/)
    .first()
    .click();
  await captureLoadedScreen(page, 'case');
  await page.keyboard.press('Escape');
  await openTab(page, 'Fellows');
  await captureLoadedScreen(page, 'roster');
  await pressButton(page, /^Sort by:/);
  await captureLoadedScreen(page, 'roster-sort');
  await page.keyboard.press('Escape');
  await chooseOption(page, 'Alumni');
  await captureLoadedScreen(page, 'roster-alumni');
  await chooseOption(page, 'Current');
  await pressButton(page, /^Tomás Bianchi/);
  await captureLoadedScreen(page, 'fellow-cases');
  await fillField(page, 'Search cases', 'endophthalmitis buckle');
  await expect(getText(page, '0 results')).toBeVisible();
  await captureLoadedScreen(page, 'fellow-no-results');
  await chooseOption(page, 'Stats');
  await captureLoadedScreen(page, 'fellow-stats');
  await chooseOption(page, 'Activities');
  await captureLoadedScreen(page, 'fellow-activities');
});

test('Insights and Reports', async ({openApp}) => {
  const page = await openApp({user: 'grace', path: 'insights'});
  await expect(getText(page, 'Case mix')).toBeVisible();
  await captureLoadedScreen(page, 'insights');
  await chooseOption(page, 'Fellow × attending');
  await captureLoadedScreen(page, 'insights-grid');
  await pressButton(page, /^Maya Raman with Ada Okafor/);
  await captureLoadedScreen(page, 'insights-cell');
  await pressButton(page, 'Back');
  await pressButton(page, 'Reports');
  await captureLoadedScreen(page, 'reports');
  await captureReport(page, 'Review PDF for Maya Raman', 'review-coordinator');
  await pressButton(page, /^Period:/);
  await page.getByLabel('To', {exact: true}).fill('2020-01-01');
  await captureLoadedScreen(page, 'reports-reversed-range');
});

test.describe('a generated program', () => {
  test.use({hasDemoData: false});

  test('12 fellows and 25 attendings', async ({server, openApp}) => {
    const page = await openCohort(server, openApp, {
      fellowCount: 12,
      attendingCount: 25,
      recordCount: 260,
      dayCount: 480,
    });
    await openTab(page, 'Fellows');
    await captureLoadedScreen(page, 'roster-large');
    await pressButton(page, /^Irene Venkataraghavan/);
    await captureLoadedScreen(page, 'fellow-long-name');
    await captureReport(page, 'Review report', 'review-large');
    await page.goto('insights');
    await chooseOption(page, 'Fellow × attending');
    await getButton(page, /^Jean-Baptiste Haddad with Irene Kim/).scrollIntoViewIfNeeded();
    await captureLoadedScreen(page, 'insights-grid-large');
    await page.goto('reports');
    await captureReport(page, 'Create cohort PDF', 'cohort-large');
  });

  test('a program without fellows', async ({server, openApp}) => {
    const page = await openCohort(server, openApp, {fellowCount: 0, attendingCount: 1, recordCount: 0, dayCount: 1});
    await captureLoadedScreen(page, 'today-empty');
    await openTab(page, 'Fellows');
    await captureLoadedScreen(page, 'roster-empty');
    await openTab(page, 'Insights');
    await captureLoadedScreen(page, 'insights-empty');
    await pressButton(page, 'Reports');
    await captureLoadedScreen(page, 'reports-empty');
    await captureReport(page, 'Create cohort PDF', 'cohort-empty');
  });

  test('a fellow who starts tomorrow', async ({server, openApp}) => {
    const page = await openCohort(server, openApp, {fellowCount: 1, attendingCount: 2, recordCount: 0, dayCount: 0});
    await captureLoadedScreen(page, 'today-on-track');
    await openTab(page, 'Fellows');
    await pressButton(page, /^Priya Shah/);
    await captureLoadedScreen(page, 'fellow-empty');
    await captureReport(page, 'Review report', 'review-empty');
  });
});

test('loading, error and offline', async ({openApp}) => {
  const page = await openApp({user: 'ada', path: 'more'});
  await page.route('**/oversight/today', () => {});
  await openTab(page, 'Today');
  await captureScreen(page, 'oversight-today-loading');
  await page.route('**/oversight/fellows?*', (route) => route.fulfill({status: 500}));
  await openTab(page, 'Fellows');
  await captureLoadedScreen(page, 'roster-error');
  await page.context().setOffline(true);
  await openTab(page, 'Insights');
  await captureLoadedScreen(page, 'insights-offline');
});
