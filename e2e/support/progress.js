const moment = require('moment');
const {chooseOption, fillField, pressButton} = require('./actions');

/** Opens `section` of the demo fellow whose name matches `name`, as the director. */
async function openFellowSection(openApp, name, section) {
  const page = await openApp({user: 'ada', path: 'fellows'});
  await pressButton(page, name);
  await chooseOption(page, section);
  return page;
}

/** Fills the open leave sheet with a leave from 60 days ago until tomorrow. */
async function fillCurrentLeave(page) {
  await page.getByLabel('First day').fill(moment().subtract(60, 'days').format('YYYY-MM-DD'));
  await page.getByLabel('Last day').fill(moment().add(1, 'day').format('YYYY-MM-DD'));
}

/** Fills the open requirement sheet with "Retinectomy", which that step credits. */
async function fillStepRequirement(page) {
  await fillField(page, 'Name', 'Retinectomy');
  await pressButton(page, 'Steps');
  await page.getByRole('checkbox', {name: 'Retinectomy'}).click();
}

module.exports = {fillCurrentLeave, fillStepRequirement, openFellowSection};
