const {fillCaseForm, fillField, getText, pressButton} = require('./actions');
const {expect} = require('./fixtures');

const NOTE = 'How was my flap initiation?';

const getRequestSwitch = (page) => page.getByRole('switch', {name: 'Request feedback'});

/** Signs in as Noor, whose log is empty, and logs a case with a request. Returns her page, on Case detail. */
async function requestFeedbackAsNoor(openApp, {note = NOTE, ...caseFields}) {
  const page = await openApp({user: 'noor', path: 'log'});
  await fillCaseForm(page, caseFields);
  await getRequestSwitch(page).click();
  await fillField(page, 'Note (optional)', note);
  await pressButton(page, 'Save');
  await expect(getText(page, 'Synced')).toBeVisible();
  return page;
}

async function waitForAnswerLink(inbox, recipient) {
  const {links} = await inbox.waitForMessage(recipient, /asked for your feedback/);
  return links.find((link) => link.includes('/answer/'));
}

module.exports = {getRequestSwitch, NOTE, requestFeedbackAsNoor, waitForAnswerLink};
