import {screen} from '@testing-library/react-native';
import {buildErrorResponse} from '../../../../dev/standIns/fakeServer';
import {buildAccount, buildActivity, buildCase} from '../../../../testing/fixtures';
import {openTab, pressButton, pressRole, renderApp} from '../../../../testing/renderApp';
import {
  buildChanges,
  buildSignedLog,
  buildSignedLogRoutes,
  buildSignOffRequest,
  getSharedPdfText,
  VERIFICATION_URL,
} from '../../../../testing/signedLogFixtures';

const REQUEST_ROUTE = 'POST /sign-off-requests';
const LINK_ROUTE = 'PUT /signed-logs/log-1/link';

function renderSignedLog(lists, {routes, ...options} = {}) {
  return renderApp({
    path: 'signed-log',
    records: {cases: [buildCase(), buildCase({surgeryDate: '2026-10-05'})], activities: [buildActivity()]},
    routes: {...buildSignedLogRoutes('/signed-logs', lists), [REQUEST_ROUTE]: () => buildSignOffRequest(), ...routes},
    ...options,
  });
}

async function sendRequest() {
  await pressButton('Ask for sign-off');
  await pressButton('Send request');
}

test('a request has the period so far and the counts on the device', async () => {
  const {server} = await renderSignedLog();
  await sendRequest();
  expect(server.listRequests(REQUEST_ROUTE)[0].body).toEqual({
    programId: 'lakeside',
    startDate: '2026-07-01',
    endDate: '2027-01-14',
    caseCount: 2,
    activityCount: 1,
  });
});

test('no request is sent while an entry of the period is unsynced', async () => {
  const {server} = await renderSignedLog(
    {},
    {path: 'activity', routes: {'POST /sync/push': () => buildErrorResponse(503)}},
  );
  await pressButton(/Lasers\. Log one$/);
  await openTab('More');
  await pressButton('Signed log');
  await sendRequest();
  expect(screen.getByText(/^1 entry in this period must sync first/)).toBeOnTheScreen();
  expect(server.listRequests(REQUEST_ROUTE)).toEqual([]);
});

test('a period without cases cannot be sent', async () => {
  await renderSignedLog({}, {records: {}});
  await pressButton('Ask for sign-off');
  expect(screen.getByRole('button', {name: 'Send request'})).toBeDisabled();
});

test('a refused request shows the reason', async () => {
  const message = 'The period can’t end after your fellowship.';
  await renderSignedLog({}, {routes: {[REQUEST_ROUTE]: () => buildErrorResponse(422, {message, field: 'endDate'})}});
  await sendRequest();
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a waiting request can be withdrawn', async () => {
  const requests = [buildSignOffRequest()];
  function deleteRequest() {
    requests.pop();
  }
  await renderSignedLog({requests}, {routes: {'DELETE /sign-off-requests/request-1': deleteRequest}});
  await pressButton('Withdraw');
  await pressButton('Withdraw request');
  expect(screen.getByText('Get your log signed')).toBeOnTheScreen();
});

test('asking again after a decline keeps the period', async () => {
  const {server} = await renderSignedLog({requests: [buildSignOffRequest({declineReason: 'Check your roles.'})]});
  await pressButton('Ask again');
  await pressButton('Send request');
  expect(server.listRequests(REQUEST_ROUTE)[0].body).toMatchObject({endDate: '2026-12-31', caseCount: 1});
});

test('a removed fellow shares the signed PDF with its link', async () => {
  const account = buildAccount('fellow', {membership: {status: 'removed'}, permissions: ['sync_own_log']});
  const {services} = await renderSignedLog(
    {signedLogs: [buildSignedLog({verificationUrl: VERIFICATION_URL})]},
    {account},
  );
  await pressButton('Share signed PDF');
  expect(getSharedPdfText(services)).toContain(VERIFICATION_URL);
});

test('changes since signing can be reviewed', async () => {
  const changes = buildChanges({
    signed: {cases: [{id: 'edited'}]},
    current: {cases: [{id: 'edited', role: 'assisting'}]},
  });
  await renderSignedLog({signedLogs: [buildSignedLog()], changes});
  await pressButton('Review');
  expect(screen.getByText(/Role: Primary, now Assisting/)).toBeOnTheScreen();
});

test('the switch turns the verification link on', async () => {
  const signedLog = buildSignedLog();
  function putLink({body}) {
    signedLog.verificationUrl = body.isEnabled ? VERIFICATION_URL : null;
  }
  await renderSignedLog({signedLogs: [signedLog]}, {routes: {[LINK_ROUTE]: putLink}});
  await pressRole('switch', /^Verification link/);
  expect(screen.getByRole('switch')).toBeChecked();
});

test('the switch stays on if turning the link off fails', async () => {
  const signedLogs = [buildSignedLog({verificationUrl: VERIFICATION_URL})];
  await renderSignedLog({signedLogs}, {routes: {[LINK_ROUTE]: () => buildErrorResponse(503)}});
  await pressRole('switch', /^Verification link/);
  expect(screen.getByRole('switch')).toBeChecked();
});

test('a revoked signature opens from the list, with its reason and without a PDF', async () => {
  const revokedLog = buildSignedLog({
    id: 'log-2',
    status: 'revoked',
    statusDate: '2027-01-10',
    revocationReason: 'Wrong roles.',
  });
  await renderSignedLog({signedLogs: [revokedLog, buildSignedLog()]});
  await pressButton(/Revoked/);
  expect(screen.getByText('“Wrong roles.”')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Share signed PDF'})).toBeNull();
});
