const {fillCaseForm, getText, pressButton} = require('../support/actions');
const {expect, test, WIDE_VIEWPORT} = require('../support/fixtures');
const {listFellowshipDates} = require('../support/spreadsheets');

test('acceptance check 5: a case logged offline shows pending, then synced, and appears on the website', async ({
  openApp,
}) => {
  const phone = await openApp({user: 'noor', path: 'log'});
  await phone.context().setOffline(true);
  await fillCaseForm(phone, {diagnosis: 'Giant tear'});
  await pressButton(phone, 'Save');
  await expect(getText(phone, 'Pending')).toBeVisible();

  await phone.context().setOffline(false);
  await expect(getText(phone, 'Synced')).toBeVisible();

  const website = await openApp({user: 'noor', path: 'cases', viewport: WIDE_VIEWPORT});
  await expect(website.getByRole('row', {name: /Giant tear/})).toBeVisible();
});

// The demo fellowship began on the latest July 1, when Los Angeles is at UTC-7 and Auckland at UTC+12.
const [fellowshipStart] = listFellowshipDates();

for (const [timezoneId, localTime] of [
  ['America/Los_Angeles', '23:30:00-07:00'],
  ['Pacific/Auckland', '00:15:00+12:00'],
]) {
  test(`a case saved at ${localTime} in ${timezoneId} keeps its local date`, async ({openApp}) => {
    const phone = await openApp({user: 'noor', path: 'cases', timezoneId});
    await phone.clock.install({time: new Date(`${fellowshipStart}T${localTime}`)});
    await phone.goto('log');
    await fillCaseForm(phone);
    await pressButton(phone, 'Save');
    await expect(getText(phone, 'Synced')).toBeVisible();

    const website = await openApp({user: 'noor', path: 'cases', timezoneId: 'UTC'});
    await expect(website.getByRole('heading', {name: /July 1\b.* · 1 case$/})).toBeVisible();
  });
}
