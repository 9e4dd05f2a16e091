const {fillCaseForm, fillField, getText, pressButton} = require('./actions');
const {expect, getAccount} = require('./fixtures');

const LUIS_NAME = 'Dr. Luis Muñoz';
const NOTE = 'How was my flap initiation?';

const getRequestSwitch = (page) => page.getByRole('switch', {name: 'Request feedback'});

/** Signs in as Noor, whose log is empty, and logs a case with a request. Returns her page, on Case detail. */
async function requestFeedbackAsNoor(openApp, {note = NOTE, attendingName = LUIS_NAME, diagnosis} = {}) {
  const page = await openApp({user: 'noor', path: 'log'});
  await fillCaseForm(page, {attendingName, diagnosis});
  await getRequestSwitch(page).click();
  await fillField(page, 'Note (optional)', note);
  await pressButton(page, 'Save');
  await expect(getText(page, 'Synced')).toBeVisible();
  return page;
}

/** Returns the link of the next request that is mailed to Luis. */
async function waitForAnswerLink(inbox) {
  const {links} = await inbox.waitForMessage(getAccount('luis').email, /asked for your feedback/);
  return links.find((link) => link.includes('/answer/'));
}

module.exports = {getRequestSwitch, NOTE, requestFeedbackAsNoor, waitForAnswerLink};
