const {chooseOption, fillField, getText, pressButton} = require('../support/actions');
const {
  EMAIL_ATTENDING,
  openAttendingInvitation,
  requestFeedbackAsNoor,
  waitForAnswerLink,
} = require('../support/feedback');
const {expect} = require('../support/fixtures');
const {test} = require('../support/mailFilter');

const {name, email} = EMAIL_ATTENDING;

async function enrollByEmail(fixtures) {
  const page = await openAttendingInvitation(fixtures);
  await pressButton(page, 'Email me requests');
  await expect(getText(page, 'You’re all set')).toBeVisible();
  return page;
}

async function sendAnswer(page) {
  await chooseOption(page, 'Passive help');
  await pressButton(page, 'Send');
  await expect(getText(page, 'Thank you')).toBeVisible();
}

test('an attending without a password answers through a mail filter’s redirect', async ({
  openApp,
  server,
  inbox,
  rewriteLink,
}) => {
  const attending = await enrollByEmail({openApp, server, inbox});
  const fellow = await requestFeedbackAsNoor(openApp, {attendingName: name});

  const {links} = await inbox.waitForMessage(email, /asked for your feedback/);
  await attending.goto(rewriteLink(links[0]));
  await sendAnswer(attending);

  await fellow.reload();
  await expect(getText(fellow, 'Passive help')).toBeVisible();
});

test('a link whose token a mail filter removed explains what to do', async ({openApp, inbox, rewriteLink}) => {
  await requestFeedbackAsNoor(openApp);
  const [linkWithoutToken] = (await waitForAnswerLink(inbox)).split('#');
  const attending = await openApp({path: rewriteLink(linkWithoutToken)});
  await expect(getText(attending, /Copy the whole link from the email/)).toBeVisible();
});

test('the link in a request’s mail stops later emails', async ({openApp, server, inbox}) => {
  const attending = await enrollByEmail({openApp, server, inbox});
  await requestFeedbackAsNoor(openApp, {attendingName: name});
  await attending.goto((await inbox.waitForMessage(email, /asked for your feedback/)).links.at(-1));
  await pressButton(attending, 'Stop request emails');
  await expect(getText(attending, 'Request emails are off')).toBeVisible();

  const fellow = await requestFeedbackAsNoor(openApp, {attendingName: name});
  await expect(getText(fellow, /^Waiting for your program director/)).toBeVisible();
});

test('an attending without a password downloads their data', async ({openApp, server, inbox}) => {
  const page = await enrollByEmail({openApp, server, inbox});
  await pressButton(page, 'Email settings and your data');
  await fillField(page, 'Email', email);
  await pressButton(page, 'Email me a link');
  await page.goto((await inbox.waitForMessage(email, /email settings/)).links[0]);
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Download a copy')]);
  expect(download.suggestedFilename()).toMatch(/^plana-data-.+\.zip$/);
});
