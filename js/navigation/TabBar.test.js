import {screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {advanceTime} from '../../testing/appState';
import {buildAccount} from '../../testing/fixtures';
import {openTab, renderApp} from '../../testing/renderApp';

const getTabHint = (name) => screen.getByRole('tab', {name}).props.accessibilityHint;

describe('unread counts', () => {
  test('More counts notifications and posts together', async () => {
    const routes = {
      'GET /notifications/unread-count': () => ({unreadCount: 2}),
      'GET /announcements/unread': () => ({announcement: 1, whatsNew: 4}),
    };
    await renderApp({routes});
    expect(getTabHint('More')).toBe('7 new');
  });

  test('a tab with nothing unread has no count', async () => {
    await renderApp();
    expect(getTabHint('More')).toBeUndefined();
  });

  test('a notification that arrives while the app is open is counted within a minute', async () => {
    const {server} = await renderApp();
    server.setRoute('GET /notifications/unread-count', () => ({unreadCount: 1}));
    await advanceTime(60_000);
    expect(getTabHint('More')).toBe('1 new');
  });

  test('Inbox counts the waiting requests', async () => {
    const routes = {'GET /feedback/inbox': () => ({items: [], nextCursor: null, totalCount: 3})};
    await renderApp({path: 'more', account: buildAccount('attending'), routes});
    expect(getTabHint('Inbox')).toBe('3 new');
  });
});

describe('scrolling', () => {
  beforeEach(() => ScrollView.prototype.scrollTo.mockClear());

  test('pressing the active tab scrolls to the top', async () => {
    await renderApp();
    await openTab('Dashboard');
    expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([[{y: 0, animated: true}]]);
  });

  test('returning to a tab keeps its scroll position', async () => {
    await renderApp();
    await openTab('More');
    await openTab('Dashboard');
    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});
