const {fillField, pressButton} = require('../support/actions');
const {createApiSession} = require('../support/api');
const {captureSubmitStates, captureWithText} = require('../support/captureFormStates');
const {captureQueryStates} = require('../support/captureQueryStates');
const {captureScreen} = require('../support/captureScreen');
const {EMAIL_ATTENDING, openAttendingInvitation, requestFeedbackAsNoor} = require('../support/feedback');
const {getAccount} = require('../support/fixtures');
const {test} = require('../support/mail');

const {name, email} = EMAIL_ATTENDING;

test('an attending without a password', async ({openApp, server, inbox}) => {
  const page = await openAttendingInvitation({openApp, server, inbox});
  await requestFeedbackAsNoor(openApp, {attendingName: name});
  await captureWithText(page, 'No password or app', 'by-email-invitation');
  await captureSubmitStates(page, {
    name: 'by-email-invitation',
    buttonName: 'Email me requests',
    apiPath: '/email-attendings',
  });
  await pressButton(page, 'Email me requests');
  await captureWithText(page, 'You’re all set', 'by-email-enrolled');

  await pressButton(page, 'Email settings and your data');
  await fillField(page, 'Email', email);
  await pressButton(page, 'Email me a link');
  await captureWithText(page, 'The link works for an hour', 'by-email-link-request');
  await page.goto((await inbox.waitForMessage(email, /email settings/)).links[0]);
  await captureWithText(page, 'Download a copy', 'by-email-settings');
  await pressButton(page, 'Erase my data');
  await captureScreen(page, 'by-email-erase');
  await pressButton(page, 'Erase in 7 days');
  await captureWithText(page, 'will be erased on', 'by-email-erasure-pending');
  await captureQueryStates(page, 'by-email-settings', '/email-settings');
});

test('a mail about several requests, and its links', async ({openApp, server, inbox}) => {
  const sendAsAttending = await createApiSession(server, 'luis');
  await sendAsAttending('PUT', '/notification-preferences/feedback_request', {enabled: false});
  await sendAsAttending('PUT', '/notification-preferences/feedback_request', {enabled: true});
  const {html, links} = await inbox.waitForMessage(getAccount('luis').email, /are waiting/);
  const page = await openApp({path: 'about:blank'});
  await page.setContent(html);
  await captureScreen(page, 'by-email-mail');

  await page.goto(links[0].split('#')[0]);
  await captureWithText(page, 'Part of this link is missing', 'by-email-incomplete-link');
  await page.goto(links.at(-1));
  await captureWithText(page, 'Stop request emails?', 'by-email-stop');
  await pressButton(page, 'Stop request emails');
  await captureWithText(page, 'Request emails are off', 'by-email-stopped');
  await page.goto('email-settings#expired');
  await captureWithText(page, 'This link has expired', 'by-email-settings-expired');
});
