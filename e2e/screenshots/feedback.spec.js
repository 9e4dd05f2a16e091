const {chooseOption, fillField, getButton, getText, pressButton} = require('../support/actions');
const {captureQueryStates} = require('../support/captureQueryStates');
const {captureScreen} = require('../support/captureScreen');
const {requestFeedbackAsNoor, waitForAnswerLink} = require('../support/feedback');
const {expect, test} = require('../support/mail');

const LONG_REQUEST = {
  attendingName: 'Dr. Luis Muñoz',
  diagnosis: 'Chronic mac-off RRD with grade C PVR, inferior star folds and subretinal bands',
  note: 'I had trouble starting the peel over the inferior star fold. Should I have gone to a retinectomy sooner?',
};

test('a fellow’s feedback', async ({openApp}) => {
  const page = await openApp({user: 'tomas', path: 'feedback'});
  await expect(getText(page, 'Waiting').first()).toBeVisible();
  await captureScreen(page, 'case-feedback');
  await getButton(page, /Waiting/)
    .first()
    .click();
  await captureScreen(page, 'case-feedback-waiting');
  await pressButton(page, 'Withdraw request');
  await captureScreen(page, 'case-feedback-withdraw');
  await pressButton(page, 'Withdraw');
  await pressButton(page, 'Request feedback');
  await captureScreen(page, 'case-feedback-request');
  await pressButton(page, 'Close');
  await page.goto('feedback');
  await getButton(page, /Passive help|Supervision only/)
    .first()
    .click();
  await captureScreen(page, 'case-feedback-answered');

  const emptyPage = await openApp({user: 'noor', path: 'feedback'});
  await expect(getText(emptyPage, 'No feedback yet')).toBeVisible();
  await captureScreen(emptyPage, 'case-feedback-empty');
});

test('inbox', async ({openApp}) => {
  await requestFeedbackAsNoor(openApp, LONG_REQUEST);
  const page = await openApp({user: 'luis', path: 'inbox'});
  await expect(getButton(page, /^Noor Haddad/)).toBeVisible();
  await captureScreen(page, 'inbox');
  await chooseOption(page, 'Answered');
  await expect(getText(page, 'Passive help').first()).toBeVisible();
  await captureScreen(page, 'inbox-answered');
  await chooseOption(page, /^Waiting/);
  await pressButton(page, /^Noor Haddad/);
  await captureScreen(page, 'inbox-request-long');
  for (const [button, name] of [
    ['Not my case', 'decline'],
    ['Edit starters', 'starters'],
  ]) {
    await pressButton(page, button);
    await captureScreen(page, `inbox-request-${name}`);
    await pressButton(page, 'Close');
  }
  await chooseOption(page, 'Passive help');
  await fillField(page, 'Comment', 'Controlled peel. Start the flap sooner.');
  await page.context().setOffline(true);
  await pressButton(page, 'Send');
  await captureScreen(page, 'inbox-request-failed');
  await page.context().setOffline(false);
  await pressButton(page, 'Send');
  await expect(page.getByText('Sent to Noor Haddad')).toBeVisible();
  await captureScreen(page, 'inbox-request-next');

  await page.route('**/feedback/inbox*', (route) =>
    route.fulfill({json: {items: [], nextCursor: null, totalCount: 0}}),
  );
  await page.goto('inbox');
  await expect(getText(page, 'Nothing is waiting')).toBeVisible();
  await captureScreen(page, 'inbox-empty');
  await captureQueryStates(page, 'inbox', '/feedback/inbox');
});

test('answer link', async ({openApp, inbox}) => {
  await requestFeedbackAsNoor(openApp, {attendingName: 'Dr. Luis Muñoz'});
  const page = await openApp({path: await waitForAnswerLink(inbox, 'luis.munoz@example.org')});
  await chooseOption(page, 'Passive help');
  await pressButton(page, 'Good tissue handling');
  await captureScreen(page, 'answer-link');
  await pressButton(page, 'Send');
  await expect(getText(page, 'Thank you')).toBeVisible();
  await captureScreen(page, 'answer-link-sent');
  await page.goto('answer/expired#token');
  await expect(getText(page, 'This link no longer works')).toBeVisible();
  await captureScreen(page, 'answer-link-expired');
});

test('feedback review', async ({openApp}) => {
  const page = await openApp({user: 'ada', path: 'feedback-review'});
  await expect(getText(page, 'Levels')).toBeVisible();
  await captureScreen(page, 'feedback-review');
  await getText(page, 'Response rate by attending').scrollIntoViewIfNeeded();
  await captureScreen(page, 'feedback-review-rates');
  await pressButton(page, 'Fellow filter: All');
  await chooseOption(page, 'Maya Raman');
  await pressButton(page, 'Dates filter: All');
  await chooseOption(page, 'Last academic year');
  await expect(getText(page, 'No feedback matches')).toBeVisible();
  await captureScreen(page, 'feedback-review-no-results');
  await captureQueryStates(page, 'feedback-review', '/feedback/review/summary');
});
