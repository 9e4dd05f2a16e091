import {leaveAndReturn} from '../../testing/appState';
import {renderWithNotifications} from '../../testing/notifications';
import {pressButton} from '../../testing/renderApp';

let server;

// The tab bar reads this query.
const countRequests = () => server.listRequests('GET /notifications/unread-count').length;
// A return to the app invalidates every query.
const invalidateAllQueries = () => leaveAndReturn(1000);

beforeEach(async () => {
  ({server} = await renderWithNotifications());
});

test('an invalidation refetches the query of the visible screen', async () => {
  await invalidateAllQueries();
  expect(countRequests()).toBe(2);
});

describe('a hidden screen', () => {
  beforeEach(() => pressButton('Log case'));

  test('sends no request after an invalidation', async () => {
    await invalidateAllQueries();
    expect(countRequests()).toBe(1);
  });

  test('refetches an invalidated query when it is shown', async () => {
    await invalidateAllQueries();
    await pressButton('Close');
    expect(countRequests()).toBe(2);
  });

  test('does not refetch a current query when it is shown', async () => {
    await pressButton('Close');
    expect(countRequests()).toBe(1);
  });
});
