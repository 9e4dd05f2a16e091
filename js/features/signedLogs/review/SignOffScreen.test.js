import {fireEvent, screen} from '@testing-library/react-native';
import {buildErrorResponse} from '../../../../dev/standIns/fakeServer';
import {buildAccount} from '../../../../testing/fixtures';
import {setUpWideLayout} from '../../../../testing/layout';
import {buildFellowLog, buildStaffRoutes} from '../../../../testing/oversightFixtures';
import {chooseOption, fillField, pressButton, renderApp, runAndFlush} from '../../../../testing/renderApp';
import {
  buildRecords,
  buildReview,
  buildSignedLog,
  buildSignedLogRoutes,
  buildSignOffRequest,
} from '../../../../testing/signedLogFixtures';

const REVIEW_ROUTE = 'GET /program/sign-off-requests/request-1';
const SIGNATURE_ROUTE = 'POST /program/sign-off-requests/request-1/signature';
const DECLINE_ROUTE = 'POST /program/sign-off-requests/request-1/decline';

async function openReview(review = buildReview()) {
  const {server} = await renderApp({
    account: buildAccount('director'),
    routes: {
      ...buildStaffRoutes([buildFellowLog('Maya Raman')], {tasks: {signOffRequests: [buildSignOffRequest()]}}),
      ...buildSignedLogRoutes('/program/signed-logs', {signedLogs: [buildSignedLog()]}),
      [REVIEW_ROUTE]: () => review,
      [SIGNATURE_ROUTE]: () => buildSignedLog(),
      [DECLINE_ROUTE]: () => undefined,
    },
  });
  await pressButton('Sign Maya Raman’s log');
  return server;
}

async function signLog() {
  await pressButton('Sign');
  await fillField('Password', 'correct password');
  await pressButton('Sign log');
}

function changeLog(server) {
  server.setRoute(REVIEW_ROUTE, () => buildReview({digest: 'second'}));
  server.setRoute(SIGNATURE_ROUTE, ({body}) =>
    body.digest === 'second' ? buildSignedLog() : buildErrorResponse(409, {code: 'log_changed'}),
  );
}

test('signing opens the signed log', async () => {
  await openReview();
  await signLog();
  expect(screen.getByText('Signed by Ada Okafor')).toBeOnTheScreen();
});

test('the signer is told that their name stays', async () => {
  await openReview();
  await pressButton('Sign');
  expect(screen.getByText(/^Your name stays on this signed log, even if you delete your account/)).toBeOnTheScreen();
});

test('a wrong password is shown at its field', async () => {
  const server = await openReview();
  server.setRoute(SIGNATURE_ROUTE, () =>
    buildErrorResponse(422, {field: 'password', message: 'That password isn’t right.'}),
  );
  await signLog();
  expect(screen.getByRole('alert')).toHaveTextContent('That password isn’t right.');
});

test('a log that changed cannot be signed before another review', async () => {
  changeLog(await openReview());
  await signLog();
  expect(screen.getByText(/^This log changed while you were reviewing it/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Sign'})).toBeNull();
});

test('each attempt sends the digest of the review on screen', async () => {
  const server = await openReview();
  changeLog(server);
  await signLog();
  await pressButton('Review again');
  await signLog();
  expect(server.listRequests(SIGNATURE_ROUTE).map(({body}) => body.digest)).toEqual(['first', 'second']);
});

test('the review lists each case', async () => {
  await openReview();
  await chooseOption('Cases');
  expect(screen.getByText('Primary · Ada Okafor Location A')).toBeOnTheScreen();
});

describe('in the wide layout', () => {
  setUpWideLayout();

  test('a row of the case table opens its case', async () => {
    await openReview();
    await chooseOption('Cases');
    await runAndFlush(() => fireEvent.press(screen.getByText('Location A')));
    expect(screen.getByRole('heading', {name: 'Maya Raman'})).toBeOnTheScreen();
  });
});

test('the review shows what a custom procedure counts toward', async () => {
  const records = buildRecords({cases: [{procedureId: 'PPV'}]});
  Object.assign(records.procedures[0], {name: 'Eye exam', custom: true});
  await openReview(buildReview({records}));
  expect(screen.getByText('Eye exam (custom, counts toward: Vitrectomy)')).toBeOnTheScreen();
});

test('the review reports cases that arrived after the request', async () => {
  await openReview(buildReview({records: buildRecords({cases: [{}, {}]})}));
  expect(screen.getByText('This period had 1 case when the fellow asked, and has 2 now.')).toBeOnTheScreen();
});

test.each([
  ['Check your roles.', [{reason: 'Check your roles.'}]],
  [' ', []],
  ['MRN 4471902 is wrong', []],
])('declining with the reason "%s" sends %j', async (reason, expectedBodies) => {
  const server = await openReview();
  await pressButton('Decline');
  await fillField('Reason', reason);
  await pressButton('Decline request');
  expect(server.listRequests(DECLINE_ROUTE).map(({body}) => body)).toEqual(expectedBodies);
});
