import {screen} from '@testing-library/react-native';
import {buildListedRequest, buildPage} from '../../../../testing/feedbackFixtures';
import {buildAccount} from '../../../../testing/fixtures';
import {pullToRefresh} from '../../../../testing/pullToRefresh';
import {chooseOption, renderApp} from '../../../../testing/renderApp';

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
