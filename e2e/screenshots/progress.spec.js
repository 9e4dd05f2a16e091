const {chooseOption, getButton, openTab, pressButton} = require('../support/actions');
const {captureWithText} = require('../support/captureFormStates');
const {capturePdf} = require('../support/capturePdf');
const {captureScreen, captureScrolled, captureScrolledToText} = require('../support/captureScreen');
const {openCohort} = require('../support/cohort');
const {expect, test} = require('../support/fixtures');
const {openSyncedApp} = require('../support/logbook');
const {fillCurrentLeave, fillStepRequirement, openFellowSection} = require('../support/progress');

test('a fellow’s curves', async ({openApp}) => {
  const page = await openApp({user: 'maya', path: 'stats'});
  await captureWithText(page, 'Case mix', 'progress-curve');
  await captureScrolledToText(page, 'Requirements', 'progress-requirements');
  await captureScrolledToText(page, 'Complications', 'progress-complications');
  await chooseOption(page, 'Complex RD repair');
  await pressButton(page, /^Primary complex RD repair:/);
  await captureScreen(page, 'progress-requirement');
});

test('a curve that a Dashboard tile opens', async ({openApp}) => {
  const page = await openSyncedApp(openApp, 'maya');
  await pressButton(page, /^\d+ Injections$/);
  await expect(page.getByRole('radio', {name: 'Injections'})).toBeInViewport({ratio: 1});
  await captureScreen(page, 'progress-curve-injections');
});

test('the comparison with earlier fellows', async ({openApp}) => {
  const page = await openFellowSection(openApp, /^Hana Cho/, 'Stats');
  await page.getByRole('switch', {name: 'Compare with earlier fellows'}).click();
  await expect(page.getByText(/^At the same point/)).toBeVisible();
  await captureScrolled(getButton(page, /^Primary vitrectomy:/), 'progress-comparison', 'start');
  await pressButton(page, 'Review report');
  await capturePdf(page, 'progress-review');
});

test('leave', async ({openApp}) => {
  const page = await openFellowSection(openApp, /^Tomás Bianchi/, 'Leave');
  await captureWithText(page, 'No leave recorded', 'progress-leave-empty');
  await pressButton(page, 'Record leave');
  await pressButton(page, 'Save');
  await captureScreen(page, 'progress-leave-errors');
  await fillCurrentLeave(page);
  await pressButton(page, 'Save');
  await captureWithText(page, '62 days · Now', 'progress-leave');
  await captureWithText(await openApp({user: 'tomas', path: 'stats'}), 'Case mix', 'progress-curve-on-leave');
});

test('a program’s own requirement', async ({openApp}) => {
  const page = await openApp({user: 'ada', path: 'program/requirements'});
  await pressButton(page, 'Add a requirement');
  await captureScreen(page, 'progress-new-requirement');
  await fillStepRequirement(page);
  await captureScrolled(getButton(page, 'Steps'), 'progress-new-requirement-steps', 'start');
  await pressButton(page, 'Done');
  await captureWithText(page, '1 change', 'progress-added-requirement');
});

test.describe('a generated program', () => {
  test.use({hasDemoData: false});

  test('minor gaps on day two', async ({server, openApp}) => {
    const page = await openCohort(server, openApp, {fellowCount: 2, attendingCount: 2, recordCount: 1, dayCount: 2});
    await captureWithText(page, 'No surgical gaps', 'progress-today-minor-gaps');
    await openTab(page, 'Fellows');
    await captureWithText(page, 'Alumni', 'progress-roster-minor-gaps');
  });
});
