const {fillField, getButton, getText, openTab, pressButton} = require('../support/actions');
const {expect, test} = require('../support/fixtures');
const {openFellowLog, openSyncedApp, swipeLeft} = require('../support/logbook');

const getResultCount = (page) => getText(page, /^[1-9]\d* results?$/);
const getFirstRow = (page) => getButton(page, /(Primary|Assisting) · /).first();

async function openCases(openApp) {
  const page = await openSyncedApp(openApp, 'maya');
  await openTab(page, 'Cases');
  return page;
}

test('a fellow and her director find the same cases', async ({openApp}) => {
  const [fellowPage, directorPage] = [await openCases(openApp), await openFellowLog(openApp)];
  for (const query of ['vitrectomy', '67108', 'SB', 'PPV/EL/C3F8 OS', 'epiretinal okafor']) {
    await fillField(fellowPage, 'Search cases', query);
    await fillField(directorPage, 'Search cases', query);
    await expect(getResultCount(directorPage), query).toHaveText(await getResultCount(fellowPage).textContent());
  }
});

test('the SB filter lists as many primary cases as the Dashboard counts', async ({openApp}) => {
  const page = await openSyncedApp(openApp, 'maya');
  const [count] = (await getButton(page, /Primary SB/).textContent()).match(/\d+/);
  await page.goto('cases?category=SB&role=primary');
  await expect(getText(page, new RegExp(`^${count} results?$`))).toBeVisible();
});

test('a bulk edit that starts with a long press reaches the director', async ({openApp}) => {
  const page = await openCases(openApp);
  await getFirstRow(page).click({delay: 800});
  await page.getByRole('checkbox', {checked: false}).first().click();
  await pressButton(page, 'Change attending');
  await fillField(page, 'Attending name', 'Ruth Stein');
  await Promise.all([page.waitForResponse('**/sync/push'), page.keyboard.press('Enter')]);
  const directorPage = await openFellowLog(openApp);
  await fillField(directorPage, 'Search cases', 'ruth stein');
  await expect(getResultCount(directorPage)).toHaveText('2 results');
});

test('a swipe offers Repeat', async ({openApp}) => {
  const page = await openCases(openApp);
  await swipeLeft(getFirstRow(page));
  await pressButton(page, 'Repeat');
  await expect(page).toHaveTitle('Log case · Plana');
});

test('scrolling reaches the oldest case of a long log', async ({openApp}) => {
  const page = await openSyncedApp(openApp, 'maya');
  const [, caseCount] = /^Total cases (\d+)/.exec(
    (await getButton(page, /^Total cases/).innerText()).replace(/\s+/g, ' '),
  );
  await openTab(page, 'Cases');
  await page.locator('[data-list-index="1"]').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.locator(`[data-list-index="${caseCount - 1}"]`)).toBeInViewport({timeout: 500});
  }).toPass({intervals: [100]});
});
