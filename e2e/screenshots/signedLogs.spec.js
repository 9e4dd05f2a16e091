const {chooseOption, fillField, getButton, openTab, pressButton} = require('../support/actions');
const {captureSubmitStates, captureWithText} = require('../support/captureFormStates');
const {capturePdf} = require('../support/capturePdf');
const {captureQueryStates} = require('../support/captureQueryStates');
const {captureScreen, captureScrolled} = require('../support/captureScreen');
const {getAccount, test} = require('../support/fixtures');
const {
  changeRoles,
  loadGraduateLog,
  openWaitingReview,
  signReviewedLog,
  toggleSwitch,
} = require('../support/signedLogs');

test('a graduate’s signed log', async ({server, openApp}) => {
  await changeRoles(server, 'elena', 2);
  const page = await openApp({user: 'elena'});
  await captureWithText(page, 'Your signed log', 'signed-dashboard');
  await pressButton(page, 'Your signed log');
  await captureWithText(page, 'Signed totals', 'signed-log');
  await captureScrolled(getButton(page, 'Ask for a new signature'), 'signed-log-end');
  await pressButton(page, 'Review');
  await captureScreen(page, 'signed-changes');
  await pressButton(page, 'Close');
  await pressButton(page, 'Share signed PDF');
  await capturePdf(page, 'signed-log');
  await captureQueryStates(page, 'signed-log', '/signed-logs');
});

test('verification and revocation', async ({server, openApp}) => {
  const {id, verificationUrl} = await loadGraduateLog(server);
  const page = await openApp({path: verificationUrl});
  await captureWithText(page, 'Signature on record', 'signed-verification');

  const directorPage = await openApp({user: 'ada', path: `fellows/signed-logs/${id}`});
  await captureWithText(directorPage, 'Signed totals', 'signed-staff');
  await pressButton(directorPage, 'Revoke signature');
  await fillField(directorPage, 'Reason', 'Several cases from March list the wrong role.');
  await fillField(directorPage, 'Password', getAccount('ada').password);
  await captureScreen(directorPage, 'signed-revoke');
  await pressButton(directorPage, 'Revoke');
  await captureWithText(directorPage, 'The program revoked', 'signed-revoked');

  await page.reload();
  await captureWithText(page, 'The program revoked', 'signed-verification-revoked');
  await page.goto('verify');
  await captureWithText(page, 'Verify a signed log', 'signed-verification-form');
  await fillField(page, 'Verification code', 'AAAAA-AAAAA-AAAAA-AAAAA-AAAAA');
  await pressButton(page, 'Verify');
  await captureWithText(page, 'can’t be verified', 'signed-verification-unknown');
});

test('a request', async ({openApp}) => {
  const page = await openApp({user: 'tomas', path: 'signed-log'});
  await captureWithText(page, 'Get your log signed', 'signed-empty');
  await pressButton(page, 'Ask for sign-off');
  await captureWithText(page, 'Whole fellowship', 'signed-request');
  await captureSubmitStates(page, {name: 'signed-request', buttonName: 'Send request', apiPath: '/sign-off-requests'});
  await pressButton(page, 'Send request');
  await captureWithText(page, 'Waiting for your director', 'signed-waiting');
});

test('a review', async ({server, openApp}) => {
  const page = await openWaitingReview(openApp);
  await captureScreen(page, 'signed-review');
  await chooseOption(page, 'Activities');
  await captureScreen(page, 'signed-review-activities');
  await chooseOption(page, 'Cases');
  await captureScreen(page, 'signed-review-cases');
  await pressButton(page, 'Sign');
  await captureScreen(page, 'signed-sign');
  await pressButton(page, 'Close');
  await changeRoles(server, 'femi', 1);
  await signReviewedLog(page);
  await captureWithText(page, 'This log changed', 'signed-review-outdated');
  await pressButton(page, 'Review again');
  await pressButton(page, 'Decline');
  await fillField(page, 'Reason', 'Your October cases at the VA are missing.');
  await captureScreen(page, 'signed-decline');
  await pressButton(page, 'Decline request');
  await openTab(page, 'Fellows');
  await pressButton(page, /^Femi Adeyemi/);
  await captureWithText(page, 'Review report', 'signed-fellow');
  await chooseOption(page, 'Signed logs');
  await captureWithText(page, 'Declined:', 'signed-staff-list');
  await captureWithText(await openApp({user: 'femi', path: 'signed-log'}), 'didn’t sign', 'signed-declined');
});

test('the summary and the worksheet', async ({openApp}) => {
  const page = await openApp({user: 'elena', path: 'cases?role=primary'});
  await pressButton(page, 'Export and import');
  await pressButton(page, 'Share PDF');
  await captureWithText(page, 'Use the current filter', 'signed-share-pdf');
  await toggleSwitch(page, 'Use the current filter');
  await toggleSwitch(page, 'Requirement progress');
  await chooseOption(page, 'Other dates');
  await captureScreen(page, 'signed-share-pdf-dates');
  await pressButton(page, 'Create PDF');
  await capturePdf(page, 'summary-with-progress');

  await page.goto('activity');
  await pressButton(page, /Lasers\. Log one$/);
  await pressButton(page, /Lasers\. Log one$/);
  await pressButton(page, /Presentations\. Log one$/);
  await pressButton(page, /^Edit 1 presentation, Jun 30.*Add a title$/);
  await fillField(page, 'Title', 'Scleral buckling without drainage: ten years of outcomes');
  await captureScreen(page, 'signed-activity-title');
  await pressButton(page, 'Save');
  await captureScrolled(getButton(page, /Scleral buckling/), 'signed-activities');
  await pressButton(page, /^Edit \d+ lasers, Jun 30/);
  await chooseOption(page, 'PRP');
  await captureScreen(page, 'signed-activity-laser');
  await pressButton(page, 'Save');
  await pressButton(page, 'Export activities');
  await pressButton(page, 'Year-end worksheet');
  await captureScreen(page, 'signed-worksheet');
  await pressButton(page, 'Create PDF');
  await capturePdf(page, 'worksheet');
});
