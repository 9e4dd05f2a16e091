import {screen} from '@testing-library/react-native';
import {buildNotification, renderWithNotifications} from '../../../testing/notifications';
import {pullToRefresh} from '../../../testing/pullToRefresh';
import {pressButton} from '../../../testing/renderApp';

const renderList = (...notifications) => renderWithNotifications({path: 'notifications', stored: {notifications}});

test('an unread notification is labelled as unread', async () => {
  await renderList(buildNotification(), buildNotification({id: 'read', readAt: '2027-01-14T16:00:00.000Z'}));
  expect(screen.getByRole('button', {name: /^Unread: /})).toHaveAccessibleName(
    'Unread: Requirements changed, 9:30 AM · See the new targets.',
  );
});

test.each([
  ['sync', 'Sync'],
  ['cases', 'Cases'],
])('pressing a notification for the path "%s" opens %s', async (screenPath, title) => {
  await renderList(buildNotification({screenPath}));
  await pressButton(/^Unread: /);
  expect(await screen.findByRole('heading', {name: title})).toBeOnTheScreen();
});

test('pressing a notification marks it as read', async () => {
  const {server} = await renderList(buildNotification());
  await pressButton(/^Unread: /);
  expect(server.listRequests('POST /notifications/notification-1/read')).toHaveLength(1);
});

test('a notification for a screen of an earlier role explains why it does not open', async () => {
  await renderList(buildNotification({screenPath: 'program/requests'}));
  await pressButton(/^Unread: /);
  expect(screen.getByText('You no longer have access to that screen.')).toBeOnTheScreen();
});

test('"Mark all as read" clears every unread mark', async () => {
  await renderList(buildNotification(), buildNotification({id: 'second'}));
  await pressButton('Mark all as read');
  expect(screen.getAllByLabelText(/^Requirements changed/)).toHaveLength(2);
});

test('an empty list leads to the settings', async () => {
  await renderList();
  await pressButton('Choose notifications');
  expect(screen.getByRole('switch', {name: /^Program updates/})).toBeOnTheScreen();
});

test('a refresh updates the unread count with the list', async () => {
  const {store} = await renderList(buildNotification());
  store.notifications.push(buildNotification({id: 'second'}));
  await pullToRefresh();
  expect(screen.getByText('2 unread')).toBeOnTheScreen();
});
