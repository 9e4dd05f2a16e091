const {chooseOption, fillField, getButton, pressButton} = require('../support/actions');
const {createApiSession} = require('../support/api');
const {captureSheet, captureSubmitStates, captureWithText} = require('../support/captureFormStates');
const {captureQueryStates} = require('../support/captureQueryStates');
const {captureScreen, captureScrolled, captureScrolledToText} = require('../support/captureScreen');
const {requestFeedbackAsNoor, waitForAnswerLink} = require('../support/feedback');
const {getAccount, signIn} = require('../support/fixtures');
const {expect, test} = require('../support/mail');

const LONG_REQUEST = {
  diagnosis: 'Chronic mac-off RRD with grade C PVR, inferior star folds and subretinal bands',
  note: 'I had trouble starting the peel over the inferior star fold. Should I have gone to a retinectomy sooner?',
};

const respondWithEmptyPage = (route) => route.fulfill({json: {items: [], nextCursor: null, totalCount: 0}});
const pressFirstButton = (page, name) => getButton(page, name).first().click();

async function chooseFilter(page, label, option) {
  await pressButton(page, `${label} filter: All`);
  await chooseOption(page, option);
}

test('Case feedback', async ({openApp}) => {
  const page = await openApp({user: 'tomas', path: 'feedback'});
  await captureWithText(page, 'Each dot is one answer', 'case-feedback');
  await chooseOption(page, /^Waiting/);
  await captureWithText(page, 'Sent by email', 'case-feedback-open');
  await chooseOption(page, 'By procedure');
  await pressButton(page, /^Macula/);
  await captureScreen(page, 'case-feedback-group');
  await pressButton(page, 'Answers by level');
  await captureScrolledToText(page, 'Levels', 'case-feedback-levels');
  await pressButton(page, 'Answers by level');
  await page.context().setOffline(true);
  await captureWithText(page, 'You’re offline', 'case-feedback-offline');
  await pressFirstButton(page, /Passive help|Supervision only/);
  await captureScrolledToText(page, 'Feedback', 'case-feedback-answered');
});

test('Case feedback with groups that have no answer', async ({openApp}) => {
  const page = await openApp({user: 'maya', path: 'feedback'});
  const askButton = getButton(page, /^Ask for feedback/).first();
  await captureScrolled(askButton, 'case-feedback-unrated');
  await askButton.click();
  await captureWithText(page, 'Ask about which case?', 'case-feedback-ask');
  await expect(page.getByText('Ask about which case?')).toBeVisible();
});

test('Case feedback without answers', async ({openApp}) => {
  const loadingPage = await openApp({path: 'feedback'});
  await loadingPage.route('**/sync/pull*', () => {});
  await signIn(loadingPage, getAccount('noor'));
  await expect(loadingPage.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await captureScreen(loadingPage, 'case-feedback-loading');
  await captureWithText(await openApp({user: 'noor', path: 'feedback'}), 'No feedback yet', 'case-feedback-empty');

  const page = await requestFeedbackAsNoor(openApp, {attendingName: 'Dr. Maximiliana Featherstonehaugh-Villanueva'});
  await captureScrolledToText(page, 'Feedback', 'case-feedback-unrouted');
  await page.goto('feedback');
  await captureWithText(page, 'No feedback yet', 'case-feedback-unanswered');
  await chooseOption(page, 'Answers');
  await captureWithText(page, 'No answers yet', 'case-feedback-no-results');
});

test('a request on Case detail', async ({openApp}) => {
  const page = await requestFeedbackAsNoor(openApp, LONG_REQUEST);
  await captureScrolledToText(page, 'Feedback', 'case-feedback-waiting');
  await pressButton(page, 'Withdraw request');
  await captureScreen(page, 'case-feedback-withdraw');
  await pressButton(page, 'Withdraw');
  await pressButton(page, 'Request feedback');
  await captureScreen(page, 'case-feedback-request');
  await fillField(page, 'Note (optional)', 'Born 03/04/1960');
  await pressButton(page, 'Send request');
  await captureWithText(page, 'De-identified data only.', 'case-feedback-request-invalid');
  await page.context().setOffline(true);
  await fillField(page, 'Note (optional)', '');
  await pressButton(page, 'Send request');
  await captureScrolledToText(page, 'Feedback', 'case-feedback-request-offline');
});

test('the inbox', async ({openApp}) => {
  await requestFeedbackAsNoor(openApp, LONG_REQUEST);
  const page = await openApp({user: 'luis', path: 'inbox'});
  await captureWithText(page, 'Noor Haddad', 'inbox');
  await chooseOption(page, 'Answered');
  await captureWithText(page, /help|Supervision only|Show and tell/, 'inbox-answered');
  await page.route('**/feedback/{inbox,answers}*', respondWithEmptyPage);
  await page.reload();
  await captureWithText(page, 'Nothing is waiting', 'inbox-empty');
  await chooseOption(page, 'Answered');
  await captureWithText(page, 'No answers yet', 'inbox-answered-empty');
  await captureQueryStates(page, 'inbox', '/feedback/inbox');
});

test('the inbox of an unconfirmed attending whose request emails are off', async ({openApp, server}) => {
  const sendAsAttending = await createApiSession(server, 'luis');
  await sendAsAttending('PUT', '/notification-preferences/feedback_request', {enabled: false});
  const page = await openApp({user: 'luis', path: 'inbox'});
  await captureWithText(page, 'Request emails are off', 'inbox-prompt');
  const json = {items: [], nextCursor: null, totalCount: 0, isAwaitingConfirmation: true};
  await page.route('**/feedback/inbox*', (route) => route.fulfill({json}));
  await page.reload();
  await captureWithText(page, 'Waiting for your director', 'inbox-unconfirmed');
});

test('a supervised case without a request, and its reassignment', async ({openApp, server}) => {
  const sendAsAttending = await createApiSession(server, 'luis');
  const {id} = (await sendAsAttending('GET', '/supervised-cases')).items.find(({requestId}) => !requestId);
  const page = await openApp({user: 'luis', path: `supervised/${id}`});
  await captureScrolled(getButton(page, 'Not my case'), 'unrequested-case');
  await pressButton(page, 'Give feedback');
  await captureWithText(page, 'Show and tell', 'unrequested-answer');
  await pressButton(page, 'Back');
  await pressButton(page, 'Not my case');
  await captureScreen(page, 'unrequested-decline');
  await pressButton(page, 'Return case');
  await expect(page.getByText('Returned to the program director')).toBeVisible();

  const director = await openApp({user: 'ada', path: 'attendings'});
  await captureScrolledToText(director, 'Returned cases', 'reassignment-lists');
  await captureSheet(director, /^Assign /, 'reassignment-case');
  await pressFirstButton(director, /^Move /);
  await captureWithText(director, 'Who should answer?', 'reassignment-request');
});

test('the answer form', async ({openApp}) => {
  await requestFeedbackAsNoor(openApp, LONG_REQUEST);
  const page = await openApp({user: 'luis', path: 'inbox'});
  await pressButton(page, /^Noor Haddad/);
  await captureWithText(page, 'Show and tell', 'inbox-request');
  await captureSheet(page, 'Not my case', 'inbox-request-decline');
  await captureSheet(page, 'Edit starters', 'inbox-request-starters');
  await chooseOption(page, 'Passive help');
  await fillField(page, 'Comment', 'See MRN 1234567');
  await pressButton(page, 'Send');
  await captureScrolled(page.getByText('De-identified data only.').last(), 'inbox-request-invalid');
  await fillField(page, 'Comment', 'Controlled peel. Start the flap sooner.');
  await captureSheet(page, 'Back', 'inbox-request-discard');
  await captureSubmitStates(page, {name: 'inbox-request', buttonName: 'Send', apiPath: '/feedback/requests'});
  await pressButton(page, 'Send');
  await captureWithText(page, 'Sent to Noor Haddad', 'inbox-request-next');
});

test('the answer form without a request', async ({openApp}) => {
  const page = await openApp({user: 'luis', path: 'inbox'});
  await pressFirstButton(page, /^Tomás Bianchi/);
  const requestCount = Number((await page.getByText(/^1 of \d+$/).innerText()).split(' ').at(-1));
  for (let position = 1; position <= requestCount; position += 1) {
    await expect(page.getByText(`${position} of ${requestCount}`)).toBeVisible();
    await chooseOption(page, 'Active help');
    await pressButton(page, 'Send');
  }
  await captureWithText(page, 'You’re all caught up', 'inbox-request-finished');
  await page.reload();
  await captureWithText(page, 'This request is closed', 'inbox-request-closed');
  await captureQueryStates(page, 'inbox-request', '/feedback/inbox');
});

test('an answer link', async ({openApp, inbox}) => {
  await requestFeedbackAsNoor(openApp);
  const page = await openApp({path: await waitForAnswerLink(inbox)});
  await chooseOption(page, 'Passive help');
  await pressButton(page, 'Good tissue handling');
  await captureScreen(page, 'answer-link');
  await pressButton(page, 'Send');
  await captureWithText(page, 'Thank you', 'answer-link-sent');
  await page.reload();
  await captureWithText(page, 'Already answered', 'answer-link-answered');

  await requestFeedbackAsNoor(openApp);
  await page.goto(await waitForAnswerLink(inbox));
  await pressButton(page, 'Not my case');
  await pressButton(page, 'Return request');
  await captureWithText(page, 'Request returned', 'answer-link-returned');
  await page.reload();
  await captureWithText(page, 'This link no longer works', 'answer-link-expired');
  await captureQueryStates(page, 'answer-link', '/feedback/link');
});

test('Feedback review', async ({openApp}) => {
  const page = await openApp({user: 'ada', path: 'feedback-review'});
  await captureWithText(page, 'Each dot is one answer', 'feedback-review');
  await captureSheet(page, 'Change fellow', 'feedback-review-fellows');
  await chooseFilter(page, 'Fellow', 'Maya Raman');
  await page.getByRole('switch', {name: 'Feedback requests'}).click();
  await captureWithText(page, 'Feedback is off', 'feedback-review-off');
  await chooseFilter(page, 'Dates', 'Last academic year');
  await captureWithText(page, 'No feedback matches', 'feedback-review-no-results');
  await page.route('**/feedback/switch', () => {});
  await page.getByRole('switch', {name: 'Feedback requests'}).click();
  await captureScreen(page, 'feedback-review-saving');

  await page.reload();
  await pressButton(page, 'By level and attending');
  await captureScrolledToText(page, 'Levels', 'feedback-review-levels');
  await captureScrolledToText(page, 'Response rate by attending', 'feedback-review-rates');
  await page.route((url) => url.pathname === '/feedback/review', respondWithEmptyPage);
  await page.reload();
  await captureWithText(page, 'No feedback yet', 'feedback-review-empty');
  await captureQueryStates(page, 'feedback-review', '/feedback/review/summary');
});
