import {screen} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../../testing/renderApp';

function renderWithUnreadPost(path) {
  const post = {
    id: 'post-1',
    kind: 'whats_new',
    title: 'Import',
    body: 'Text',
    publishedAt: '2027-01-10T12:00:00',
    isUnread: true,
  };
  const routes = {
    'GET /announcements': () => ({items: [post], nextCursor: null}),
    'GET /announcements/unread': () => ({announcement: 0, whatsNew: Number(post.isUnread)}),
    'POST /announcements/post-1/read'() {
      post.isUnread = false;
    },
  };
  return renderApp({path, routes});
}

test('reading What’s New clears its unread count on More', async () => {
  await renderWithUnreadPost('more');
  await pressButton('What’s New, 1 new');
  await pressButton('Back');
  expect(screen.queryByText('1 new')).toBeNull();
});

test('a post keeps its New badge during the visit that marks it as read', async () => {
  const {server} = await renderWithUnreadPost('announcements?kind=whats_new');
  expect(await screen.findByText('New')).toBeOnTheScreen();
  expect(server.listRequests('POST /announcements/post-1/read')).toHaveLength(1);
});
