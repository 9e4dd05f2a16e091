import {screen} from '@testing-library/react-native';
import {buildListedRequest, buildPage} from '../../../../testing/feedbackFixtures';
import {buildAccount} from '../../../../testing/fixtures';
import {renderWithNotifications} from '../../../../testing/notifications';
import {pullToRefresh} from '../../../../testing/pullToRefresh';
import {chooseOption, pressButton, renderApp} from '../../../../testing/renderApp';

const INBOX_ROUTE = 'GET /feedback/inbox';

const renderInbox = (routes) =>
  renderApp({
    path: 'inbox',
    account: buildAccount('attending'),
    routes: {[INBOX_ROUTE]: () => buildPage([]), ...routes},
  });

test('the Waiting count includes the requests of later pages', async () => {
  await renderInbox({[INBOX_ROUTE]: () => ({...buildPage([buildListedRequest('first')]), totalCount: 60})});
  expect(screen.getByRole('radio', {name: 'Waiting · 60'})).toBeOnTheScreen();
});

test('an empty inbox can be pulled to refresh', async () => {
  const {server} = await renderInbox();
  server.setRoute(INBOX_ROUTE, () => buildPage([buildListedRequest('first')]));
  await pullToRefresh();
  expect(screen.getByRole('button', {name: /Maya Raman/})).toBeOnTheScreen();
});

test('the Answered list shows what the attending sent', async () => {
  const answer = buildListedRequest('old', {
    status: 'answered',
    attendingName: 'Ada Okafor',
    zwischLevel: 'active_help',
    comment: 'Keep the eye centered.',
  });
  await renderInbox({'GET /feedback/answers': () => buildPage([answer])});
  await chooseOption('Answered');
  expect(await screen.findByText('Keep the eye centered.')).toBeOnTheScreen();
});

test('a row shows the steps and the eye', async () => {
  const request = buildListedRequest('first', {stepKeys: ['sf6', 'endolaser'], eye: 'left'});
  await renderInbox({[INBOX_ROUTE]: () => buildPage([request])});
  expect(screen.getByText('PPV + ERM peel · EL/SF6 · Left eye Primary · ERM')).toBeOnTheScreen();
});

test('a row whose request was withdrawn opens without the patient code', async () => {
  const {server} = await renderInbox({
    [INBOX_ROUTE]: () => buildPage([buildListedRequest('first', {patientCode: 'QX-77'})]),
  });
  server.setRoute(INBOX_ROUTE, () => buildPage([]));
  await pressButton(/Maya Raman/);
  expect(await screen.findByText('This request is closed')).toBeOnTheScreen();
  expect(screen.queryByText(/QX-77/)).toBeNull();
});

test('an unconfirmed attending is told why the inbox is empty', async () => {
  await renderInbox({[INBOX_ROUTE]: () => ({...buildPage([]), isAwaitingConfirmation: true})});
  expect(screen.getByRole('heading', {name: 'Waiting for your director'})).toBeOnTheScreen();
});

describe('the prompt for request emails', () => {
  const renderPrompt = (enabledTypes) =>
    renderWithNotifications({
      path: 'inbox',
      account: buildAccount('attending'),
      stored: {enabledTypes},
      routes: {[INBOX_ROUTE]: () => buildPage([])},
    });

  test('enables them', async () => {
    const {store} = await renderPrompt([]);
    await pressButton('Email me requests');
    expect(store.enabledTypes).toEqual(['feedback_request']);
  });

  test('is absent while they are on', async () => {
    await renderPrompt(['feedback_request']);
    expect(screen.queryByRole('button', {name: 'Email me requests'})).toBeNull();
  });
});
