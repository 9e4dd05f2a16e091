import {screen} from '@testing-library/react-native';
import {buildAnswer, buildRatedOperation, buildRequest} from '../../../../testing/feedbackFixtures';
import {buildAccount, buildCase} from '../../../../testing/fixtures';
import {fillField, pressButton, renderApp, runAndFlush} from '../../../../testing/renderApp';

const FEEDBACK_OFF_ACCOUNT = buildAccount('fellow', {program: {feedbackEnabled: false}});

const renderCase = (feedbackRequests = [], account) =>
  renderApp({path: 'cases/case-1', account, records: {cases: [buildCase({id: 'case-1'})], feedbackRequests}});

async function sendRequest(note) {
  await pressButton('Request feedback');
  await fillField('Note (optional)', note);
  await pressButton('Send request');
}

test('a request from Case detail syncs with its note', async () => {
  const {syncStore} = await renderCase();
  await sendRequest(' How was my peel? ');
  expect(syncStore.listRecords('feedbackRequests')).toMatchObject([
    {caseId: 'case-1', note: 'How was my peel?', status: 'pending'},
  ]);
});

test('a request made offline is saved on the device', async () => {
  const {services} = await renderCase();
  await runAndFlush(() => services.connectivity.setOnline(false));
  await sendRequest('');
  expect(screen.getByText('Saved on this device. It goes to Ada Okafor with the next sync.')).toBeOnTheScreen();
});

test('a request made online is not described as saved on the device', async () => {
  await renderCase();
  await sendRequest('');
  expect(screen.getByRole('button', {name: /^Withdraw/})).toBeOnTheScreen();
  expect(screen.queryByText(/Saved on this device/)).not.toBeOnTheScreen();
});

test('a note with a date is not sent', async () => {
  const {syncStore} = await renderCase();
  await sendRequest('Born 03/04/1960');
  expect(screen.getByRole('alert')).toHaveTextContent('De-identified data only. Remove “03/04/1960”.');
  expect(syncStore.listRecords('feedbackRequests')).toEqual([]);
});

test.each([
  [{emailedAt: '2027-01-12T18:00:00.000Z'}, 'Sent by email to Ada Okafor.'],
  [{emailedAt: null}, 'Waiting in the app for Ada Okafor, who hasn’t been emailed.'],
  [
    {status: 'unrouted', attendingMemberId: null},
    'Waiting for your program director. It hasn’t reached an attending yet.',
  ],
])('an open request with %j says “%s”', async (fields, expectedText) => {
  await renderCase([buildRequest('case-1', fields)]);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('an answer on an edited case says what it rated', async () => {
  const ratedOperation = buildRatedOperation('Scleral buckle', {role: 'assisting', surgeryDate: '2026-11-03'});
  await renderCase([buildAnswer('case-1', {ratedOperation})]);
  expect(screen.getByText(/This feedback is about Scleral buckle · Assisting · Nov 3, 2026\./)).toBeOnTheScreen();
});

test('an answer on an unchanged case mentions no edit', async () => {
  await renderCase([buildAnswer('case-1', {ratedOperation: buildRatedOperation('PPV for RD')})]);
  expect(screen.queryByText(/was edited later/)).toBeNull();
});

test('a request on a routed case is offered to its assigned attending', async () => {
  const routedCase = buildCase({
    id: 'case-1',
    attendingName: 'JL',
    attendingMemberId: 'munoz',
    hasAttendingOverride: true,
  });
  await renderApp({path: 'cases/case-1', records: {cases: [routedCase]}});
  expect(screen.getByText('Ask Luis Muñoz about this case')).toBeOnTheScreen();
});

test('a returned case says that the attending declined it', async () => {
  const returnedCase = buildCase({id: 'case-1', attendingMemberId: null, hasAttendingOverride: true});
  await renderApp({path: 'cases/case-1', records: {cases: [returnedCase]}});
  expect(screen.getByText(/said this wasn’t their case/)).toBeOnTheScreen();
});

test('a withdrawal syncs as a status and not as a deletion', async () => {
  const {syncStore} = await renderCase([buildRequest('case-1')]);
  await pressButton('Withdraw request');
  await pressButton('Withdraw');
  expect(syncStore.listRecords('feedbackRequests')).toMatchObject([{status: 'withdrawn', deletedAt: null}]);
});

test('the answer is shown in place of a later duplicate request', async () => {
  const duplicate = buildRequest('case-1', {status: 'withdrawn', createdAt: '2027-01-14T00:00:00.000Z'});
  await renderCase([buildAnswer('case-1'), duplicate]);
  expect(screen.getByText('Controlled peel.')).toBeOnTheScreen();
});

test('an answer names its author, who can differ from the case’s attending', async () => {
  await renderCase([buildAnswer('case-1', {attendingMemberId: 'munoz'})]);
  expect(screen.getByText(/^Luis Muñoz · /)).toBeOnTheScreen();
});

test('an answer whose author was deleted names no one', async () => {
  await renderCase([buildAnswer('case-1', {attendingMemberId: null})]);
  expect(screen.getByText(/^Former attending · /)).toBeOnTheScreen();
});

test('with feedback off, Case detail offers no request', async () => {
  await renderCase([], FEEDBACK_OFF_ACCOUNT);
  expect(screen.queryByRole('button', {name: 'Request feedback'})).toBeNull();
});

test('with feedback off, an answer stays visible', async () => {
  await renderCase([buildAnswer('case-1')], FEEDBACK_OFF_ACCOUNT);
  expect(screen.getByText('Passive help')).toBeOnTheScreen();
});

test('a request that arrived after feedback was turned off shows the reason', async () => {
  await renderCase(
    [buildRequest('case-1', {status: 'withdrawn', withdrawalReason: 'feedback_off'})],
    FEEDBACK_OFF_ACCOUNT,
  );
  expect(screen.getByText(/because your program had turned feedback off/)).toBeOnTheScreen();
});

test('with feedback off, a withdrawal does not promise a new request', async () => {
  await renderCase([buildRequest('case-1')], FEEDBACK_OFF_ACCOUNT);
  await pressButton('Withdraw request');
  expect(screen.getByText(/You can’t send a new one right now/)).toBeOnTheScreen();
});

test('closing the sheet asks before it discards a note', async () => {
  await renderCase();
  await pressButton('Request feedback');
  await fillField('Note (optional)', 'How was my peel?');
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('How was my peel?');
});

test.each([
  ['an answer', buildAnswer('case-1'), /^The feedback goes too/],
  ['an open request', buildRequest('case-1'), '1 open feedback request will be withdrawn.'],
])('deleting a case with %s says what is lost', async (_description, request, expectedText) => {
  await renderCase([request]);
  await pressButton('Delete case');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
