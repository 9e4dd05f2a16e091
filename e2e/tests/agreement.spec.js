const fs = require('node:fs/promises');
const {chooseOption, fillField, getButton, getText, openTab, pressButton} = require('../support/actions');
const {expect, signIn, test} = require('../support/fixtures');
const {createMixedLog} = require('../support/mixedLog');

const DASHBOARD_FIGURES = [
  'Total cases 6',
  '8% Requirements',
  '3 Primary PPV',
  '2 Primary SB',
  '4 Injections',
  '2 days Daily streak',
  '2 weeks Weekly streak',
];
const STATS_FIGURES = [
  'Vitrectomy 23 behind pace 3 / 100',
  'Scleral buckle 4 behind pace 2 / 20',
  'Injections 9 behind pace 4 / 50',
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

test('the fellow’s screens, the staff screens and both reports show the same figures', async ({server, openApp}) => {
  const {fellowPage, directorPage: page} = await openBothApps(server, openApp);

  await test.step('Dashboard and Stats', async () => {
    await expectPhrases(getScreen(fellowPage), DASHBOARD_FIGURES);
    await openTab(fellowPage, 'Stats');
    await expectPhrases(getScreen(fellowPage), STATS_FIGURES);
  });

  await test.step('Today', async () => {
    await expectPhrases(getScreen(page), ['Priya Shah Vitrectomy · 3 of 100 Behind on 12 more 23 behind']);
  });

  await test.step('the roster, and the Stats that it opens', async () => {
    await openTab(page, 'Fellows');
    await expectPhrases(getScreen(page), ['6 cases 8% 23 behind Vitrectomy and 12 more 2-day streak 2-week streak']);
    await pressButton(page, /^Priya Shah/);
    await chooseOption(page, 'Stats');
    await expectPhrases(getScreen(page), [...DASHBOARD_FIGURES, ...STATS_FIGURES]);
  });

  await test.step('the review report', async () => {
    await pressButton(page, 'Review report');
    await expectPhrases(getPrintedReport(page), [
      'Total cases 6 This period 6 Primary PPV 3 Primary SB 2 Injections 4 Requirements 8%',
      'Vitrectomy 3 26 23',
      'Scleral buckle 2 6 4',
      'Injections 4 13 9',
      'PPV 3 1 4 Injection 1 0 1 SB 1 0 1',
      PROGRAM_ATTENDING_ROWS,
    ]);
  });

  await test.step('Insights', async () => {
    await page.goto('insights');
    await pressButton(page, /^Period:/);
    await chooseOption(page, 'All dates');
    await expectPhrases(getScreen(page), [
      '6 Cases 83% Primary share 1 Fellows 3 Attendings',
      'PPV 67% (4) Injection 17% (1) SB 17% (1)',
      'Irene Castillo 100% primary 3 Mateo Novak 50% primary 2 Nováck 100% primary 1',
    ]);
  });

  await test.step('a grid cell, and the cases that it opens', async () => {
    await chooseOption(page, 'Fellow × attending');
    await pressButton(page, 'Priya Shah with Irene Castillo: 3 cases');
    await expect(getText(page, '3 results')).toBeVisible();
  });

  await test.step('the cohort report', async () => {
    await page.goto('reports');
    await pressButton(page, 'Create cohort PDF');
    await expectPhrases(getPrintedReport(page), [
      'Cases 6 Primary share 83% Fellows 1 Attendings 3',
      'Priya Shah 5 1 6 83%',
      'PPV 67% 4',
      'Vitrectomy AUPO, primary 100 (−23) 3',
      'Scleral buckle AUPO, primary 20 (−4) 2',
      'Injections AUPO, primary 50 (−9) 4',
      'Overall 8%',
      PROGRAM_ATTENDING_ROWS,
    ]);
  });
});

test('a search finds the same cases for the fellow and the director', async ({server, openApp}) => {
  const {fellowPage, directorPage} = await openBothApps(server, openApp);
  await openTab(fellowPage, 'Cases');
  await openTab(directorPage, 'Fellows');
  await pressButton(directorPage, /^Priya Shah/);
  // Consecutive counts differ, so the result of the previous query cannot pass.
  const expectedResults = {'%': '1 result', NOVA: '3 results', k_41: '1 result', 'irène ppv': '2 results'};
  for (const [query, expectedText] of Object.entries(expectedResults)) {
    for (const page of [fellowPage, directorPage]) {
      await fillField(page, 'Search cases', query);
      await expect(getText(page, expectedText), query).toBeVisible();
    }
  }
});

test('the director’s CSV file has the same rows as the fellow’s', async ({server, openApp}) => {
  async function downloadRows(page) {
    const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Export CSV')]);
    return (await fs.readFile(await download.path(), 'utf8')).split('\r\n').sort();
  }

  const {fellowPage, directorPage} = await openBothApps(server, openApp);
  await expect(getButton(fellowPage, '3 Primary PPV')).toBeVisible();
  await openTab(fellowPage, 'Cases');
  await pressButton(fellowPage, 'Export and import');
  await openTab(directorPage, 'Fellows');
  await pressButton(directorPage, /^Priya Shah/);
  const directorRows = await downloadRows(directorPage);
  expect(directorRows).toHaveLength(7);
  expect(directorRows).toEqual(await downloadRows(fellowPage));
});
