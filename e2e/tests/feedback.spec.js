const {chooseOption, fillCaseForm, fillField, getButton, getText, pressButton} = require('../support/actions');
const {createApiSession} = require('../support/api');
const {getRequestSwitch, NOTE, requestFeedbackAsNoor, waitForAnswerLink} = require('../support/feedback');
const {WIDE_VIEWPORT} = require('../support/fixtures');
const {expect, test} = require('../support/mail');

/** The three taps that follow the one that opens a request. */
async function answerWithStarter(page) {
  await chooseOption(page, 'Supervision only');
  await pressButton(page, 'Ready for more');
  await pressButton(page, 'Send');
}

test('acceptance check 8: an unrouted request moves to the attending’s inbox when its name is linked', async ({
  openApp,
}) => {
  await requestFeedbackAsNoor(openApp, {attendingName: 'Dr Munyoz'});

  const director = await openApp({user: 'ada', path: 'attendings', viewport: WIDE_VIEWPORT});
  await expect(getText(director, /“Dr Munyoz” matches no one/)).toBeVisible();
  await pressButton(director, 'Link Dr Munyoz');
  await expect(director.getByText('1 case and 1 open request will move to Luis Muñoz.')).toBeVisible();
  await pressButton(director, 'Link name');
  await expect(director.getByText('Linked to Luis Muñoz')).toBeVisible();
  await expect(getButton(director, 'Route Noor Haddad')).toBeHidden();

  const attending = await openApp({user: 'luis', path: 'inbox'});
  await expect(getButton(attending, /^Noor Haddad/)).toContainText(NOTE);
});

test('acceptance check 9: the fellow sees an answer on Case detail and on Case feedback', async ({openApp}) => {
  const comment = 'Controlled peel. Start the flap sooner.';
  const fellow = await requestFeedbackAsNoor(openApp);

  const attending = await openApp({user: 'luis', path: 'inbox'});
  await pressButton(attending, /^Noor Haddad/);
  await chooseOption(attending, 'Passive help');
  await fillField(attending, 'Comment', comment);
  await pressButton(attending, 'Send');
  await expect(attending.getByText('Sent to Noor Haddad')).toBeVisible();

  await fellow.reload();
  await expect(getText(fellow, 'Passive help')).toBeVisible();
  await expect(getText(fellow, comment)).toBeVisible();
  await fellow.goto('feedback');
  await expect(getButton(fellow, /^Luis Muñoz/)).toContainText(`Passive help${comment}`);
});

test('acceptance check 10: fellows no longer see the request toggle after the director switches feedback off', async ({
  openApp,
}) => {
  const fellow = await openApp({user: 'noor', path: 'log'});
  await expect(getRequestSwitch(fellow)).toBeVisible();

  const director = await openApp({user: 'ada', path: 'feedback-review'});
  const feedbackSwitch = director.getByRole('switch', {name: 'Feedback requests'});
  await feedbackSwitch.click();
  await expect(feedbackSwitch).not.toBeChecked();

  await fellow.reload();
  await expect(getButton(fellow, 'Save')).toBeVisible();
  await expect(getRequestSwitch(fellow)).toBeHidden();
});

test('with feedback off, an open request can still be answered and read', async ({openApp, server}) => {
  const fellow = await requestFeedbackAsNoor(openApp);
  const sendAsDirector = await createApiSession(server, 'ada');
  await sendAsDirector('PUT', '/feedback/switch', {feedbackEnabled: false});
  const attending = await openApp({user: 'luis', path: 'inbox'});
  await pressButton(attending, /^Noor Haddad/);
  await answerWithStarter(attending);
  await expect(attending.getByText('Sent to Noor Haddad')).toBeVisible();

  await fellow.reload();
  await expect(getText(fellow, 'Supervision only')).toBeVisible();
});

test('an answer with a comment takes four taps from the inbox', async ({openApp}) => {
  const fellow = await requestFeedbackAsNoor(openApp);
  const attending = await openApp({user: 'luis', path: 'inbox'});
  await pressButton(attending, /^Noor Haddad/);
  await answerWithStarter(attending);
  await expect(attending.getByText('Sent to Noor Haddad')).toBeVisible();

  await fellow.reload();
  await expect(getText(fellow, 'Ready for more.')).toBeVisible();
});

test('an answer with a comment takes four taps from the email, with no sign-in', async ({openApp, inbox}) => {
  const fellow = await requestFeedbackAsNoor(openApp);
  const attending = await openApp({path: await waitForAnswerLink(inbox)});
  await answerWithStarter(attending);
  await expect(getText(attending, 'Thank you')).toBeVisible();

  await fellow.reload();
  await expect(getText(fellow, 'Ready for more.')).toBeVisible();
});

test('the token of an answer link is in no URL or referrer that a server could log', async ({openApp, inbox}) => {
  await requestFeedbackAsNoor(openApp);
  const link = await waitForAnswerLink(inbox);
  const attending = await openApp();
  const loggedValues = [];
  attending.on('request', (request) => loggedValues.push(request.url(), request.headers().referer));
  await attending.goto(link);
  await answerWithStarter(attending);
  await expect(getText(attending, 'Thank you')).toBeVisible();
  await attending.reload();
  await expect(getText(attending, 'Already answered')).toBeVisible();
  expect(loggedValues.join()).not.toContain(new URL(link).hash.slice(1));
});

test('the fellow sees feedback that the attending gave without a request', async ({openApp}) => {
  const fellow = await openApp({user: 'noor', path: 'log'});
  await fillCaseForm(fellow, {attendingName: 'Dr. Luis Muñoz'});
  await pressButton(fellow, 'Save');
  await expect(getText(fellow, 'Synced')).toBeVisible();

  const attending = await openApp({user: 'luis', path: fellow.url().replace('/cases/', '/supervised/')});
  await pressButton(attending, 'Give feedback');
  await answerWithStarter(attending);
  await expect(getText(attending, 'Answered')).toBeVisible();

  await fellow.reload();
  await expect(getText(fellow, 'Ready for more.')).toBeVisible();
});
