const {fillCaseForm, fillField, getText, pressButton} = require('./actions');
const {createApiSession} = require('./api');
const {expect, getAccount} = require('./fixtures');

const LUIS_NAME = 'Dr. Luis Muñoz';
const EMAIL_ATTENDING = {name: 'Imani Castellanos', email: 'imani.castellanos@ophthalmology.example.org'};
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

/** Invites EMAIL_ATTENDING as the demo user `inviter`, and returns a signed-out page at the invitation's link. */
async function openAttendingInvitation({openApp, server, inbox}, inviter = 'ada') {
  const {name, email} = EMAIL_ATTENDING;
  const sendAsInviter = await createApiSession(server, inviter);
  await sendAsInviter('POST', '/program/invitations', {email, role: 'attending', facultyName: name});
  return openApp({path: (await inbox.waitForMessage(email, /invited/)).links[0]});
}

module.exports = {
  EMAIL_ATTENDING,
  getRequestSwitch,
  NOTE,
  openAttendingInvitation,
  requestFeedbackAsNoor,
  waitForAnswerLink,
};
