const fs = require('node:fs/promises');
const moment = require('moment');
const Papa = require('papaparse');
const {chooseOption, fillField, getButton, getText, openTab, pressButton} = require('../support/actions');
const {expect, signIn, test} = require('../support/fixtures');
const {createMixedLog} = require('../support/mixedLog');

const DASHBOARD_FIGURES = [
  'Total cases 6',
  '8% Requirements',
  '3 Primary PPV',
  '3 Primary SB',
  '4 Injections',
  '2 days Daily streak',
  '2 weeks Weekly streak',
];
const STATS_FIGURES = [
  'Vitrectomy 19 behind pace 3 / 100',
  'Scleral buckle 2 behind pace 3 / 20',
  'Injections 7 behind pace 4 / 50',
  'Vitreous and diabetic 2 of 3 Buckle alone 1 of 1 Detachment 1 of 1 Injection 1 of 1',
  'Irene Castillo 3 0 Mateo Novak 1 1 Nováck 1 0',
];
const PROGRAM_ATTENDING_ROWS = 'Irene Castillo 3 0 3 Mateo Novak 1 1 2 Nováck 1 0 1 Total 5 1 6';

/** Icons are characters of Unicode's private use areas. */
const WHITESPACE_OR_ICONS = /[\s\p{Co}]+/gu;

async function expectPhrases(locator, phrases) {
  const readText = async () => ` ${await locator.innerText()} `.replace(WHITESPACE_OR_ICONS, ' ');
  for (const phrase of phrases) {
    await expect.poll(readText).toContain(` ${phrase} `);
  }
}

const getScreen = (page) => page.getByRole('main').last();
const getPrintedReport = (page) => page.frameLocator('iframe').locator('body');

async function openBothApps(server, openApp) {
  const {fellow, director} = await createMixedLog(server);
  const [fellowPage, directorPage] = [await openApp(), await openApp()];
  await signIn(fellowPage, fellow);
  await signIn(directorPage, director);
  return {fellowPage, directorPage};
}

test.use({hasDemoData: false});

/** Signs in the mixed log's `user`, 'fellow' or 'director'. */
async function openMixedLog(server, openApp, user) {
  const mixedLog = await createMixedLog(server);
  const page = await openApp();
  await signIn(page, mixedLog[user]);
  return {page, today: mixedLog.today};
}

async function openFellow(directorPage) {
  await openTab(directorPage, 'Fellows');
  await pressButton(directorPage, /^Priya Shah/);
}

async function expectStats(page, today) {
  await expectPhrases(getScreen(page), STATS_FIGURES);
  await chooseOption(page, 'Program');
  // The leave brings the case of 100 days ago into the last 90 training days: 28 to go, at 2 in 90 days.
  const projectedDate = moment(today).add(1260, 'days').format('MMM D, YYYY');
  await expectPhrases(getScreen(page), [`Advanced repair 5 behind pace 2 / 30 Projected ${projectedDate},`]);
}

test.describe('the figures of a log with steps, leave and a program’s own requirement', () => {
  test('on the fellow’s Dashboard and Stats', async ({server, openApp}) => {
    const {page, today} = await openMixedLog(server, openApp, 'fellow');
    await expectPhrases(getScreen(page), DASHBOARD_FIGURES);
    await openTab(page, 'Stats');
    await expectStats(page, today);
  });

  test('on the director’s Stats of the fellow', async ({server, openApp}) => {
    const {page, today} = await openMixedLog(server, openApp, 'director');
    await openFellow(page);
    await chooseOption(page, 'Stats');
    await expectPhrases(getScreen(page), DASHBOARD_FIGURES);
    await expectStats(page, today);
  });

  test('on Today and the roster', async ({server, openApp}) => {
    const {page} = await openMixedLog(server, openApp, 'director');
    await expectPhrases(getScreen(page), ['Priya Shah Vitrectomy and 9 more 3 of 100 primary · 1 assisting 19 behind']);
    await openTab(page, 'Fellows');
    await expectPhrases(getScreen(page), ['6 cases 8% 19 behind Vitrectomy and 9 more 2-day streak 2-week streak']);
  });

  test('in the review report', async ({server, openApp}) => {
    const {page} = await openMixedLog(server, openApp, 'director');
    await openFellow(page);
    await pressButton(page, 'Review report');
    await expectPhrases(getPrintedReport(page), [
      'Total cases 6 This period 6 Primary PPV 3 Primary SB 3 Injections 4 Requirements 8%',
      'Vitrectomy 1 3 22 19',
      'Scleral buckle 0 3 5 2',
      'Advanced repair 1 2 7 5',
      'Vitreous and diabetic 2 1 3 Buckle alone 1 0 1 Detachment 1 0 1 Injection 1 0 1',
      PROGRAM_ATTENDING_ROWS,
    ]);
  });

  test('in the cohort report', async ({server, openApp}) => {
    const {page} = await openMixedLog(server, openApp, 'director');
    await openTab(page, 'Insights');
    await pressButton(page, 'Reports');
    await pressButton(page, 'Create cohort PDF');
    await expectPhrases(getPrintedReport(page), [
      'Cases 6 Primary share 83% Fellows 1 Linked attendings 2',
      'Priya Shah 5 1 6 83%',
      'Vitreous and diabetic 50% 3',
      'Vitrectomy AUPO, primary 100 (−19) 3',
      'Scleral buckle AUPO, primary 20 (−2) 3',
      'Advanced repair Program, primary 30 (−5) 2',
      'Overall 8%',
      PROGRAM_ATTENDING_ROWS,
    ]);
  });

  async function openInsightsOfAllDates(server, openApp) {
    const {page} = await openMixedLog(server, openApp, 'director');
    await openTab(page, 'Insights');
    await pressButton(page, /^Period:/);
    await chooseOption(page, 'All dates');
    return page;
  }

  test('on Insights', async ({server, openApp}) => {
    const page = await openInsightsOfAllDates(server, openApp);
    await expectPhrases(getScreen(page), [
      '6 Cases 83% Primary share 1 Fellows 2 Linked attendings',
      'Vitreous and diabetic · 50% 2 of 3 Buckle alone · 17% 1 of 1',
      'Irene Castillo 100% primary 3 Mateo Novak 50% primary 2 Nováck 100% primary 1',
    ]);
  });

  test('in the cases that a grid cell opens', async ({server, openApp}) => {
    const page = await openInsightsOfAllDates(server, openApp);
    await chooseOption(page, 'Fellow × attending');
    await pressButton(page, 'Priya Shah with Irene Castillo: 3 cases');
    await expect(getText(page, '3 results')).toBeVisible();
  });
});

test('a search finds the same cases for the fellow and the director', async ({server, openApp}) => {
  const {fellowPage, directorPage} = await openBothApps(server, openApp);
  await openTab(fellowPage, 'Cases');
  await openFellow(directorPage);
  // Consecutive counts differ, so the result of the previous query cannot pass.
  const expectedResults = {'%': '1 result', NOVA: '3 results', k_41: '1 result', 'irène ppv': '3 results'};
  for (const [query, expectedText] of Object.entries(expectedResults)) {
    for (const page of [fellowPage, directorPage]) {
      await fillField(page, 'Search cases', query);
      await expect(getText(page, expectedText), query).toBeVisible();
    }
  }
});

test('the director’s CSV file is the fellow’s without its private columns', async ({server, openApp}) => {
  async function downloadRows(page) {
    const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Export CSV')]);
    return Papa.parse(await fs.readFile(await download.path(), 'utf8')).data.sort();
  }

  const {fellowPage, directorPage} = await openBothApps(server, openApp);
  await expect(getButton(fellowPage, '3 Primary PPV')).toBeVisible();
  await openTab(fellowPage, 'Cases');
  await pressButton(fellowPage, 'Export and import');
  await openFellow(directorPage);
  const directorRows = await downloadRows(directorPage);
  expect(directorRows).toHaveLength(7);
  const sharedColumnCount = 11;
  expect(directorRows).toEqual((await downloadRows(fellowPage)).map((row) => row.slice(0, sharedColumnCount)));
});
