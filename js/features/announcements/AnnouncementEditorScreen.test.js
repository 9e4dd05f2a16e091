import {screen} from '@testing-library/react-native';
import {buildErrorResponse} from '../../../dev/standIns/fakeServer';
import {listRequestBodies} from '../../../testing/accountRoutes';
import {renderAdminPage} from '../../../testing/adminFixtures';
import {chooseOption, fillField, pressButton} from '../../../testing/renderApp';

const DRAFT = {id: 'post-1', kind: 'announcement', title: 'Maintenance', body: 'Sunday night', publishedAt: null};
const PUBLISHED_POST = {...DRAFT, publishedAt: '2027-01-10T12:00:00'};

async function openEditor(post, handleSave = () => post) {
  const {server} = await renderAdminPage('admin/announcements', {
    'GET /admin/announcements': () => ({items: [post], nextCursor: null}),
    'GET /admin/announcements/post-1': () => post,
    'PUT /admin/announcements/post-1': handleSave,
  });
  await pressButton(/Maintenance/);
  await screen.findByLabelText('Title');
  return server;
}

test('Publish sends the edited post', async () => {
  const server = await openEditor(DRAFT);
  await chooseOption('What’s New');
  await fillField('Text', 'Monday night');
  await pressButton('Publish');
  expect(listRequestBodies(server, 'PUT /admin/announcements/post-1')).toEqual([
    {kind: 'whats_new', title: 'Maintenance', body: 'Monday night', isPublished: true},
  ]);
});

test.each([
  ['Save draft', 'Draft saved', DRAFT],
  ['Publish', 'Post published', DRAFT],
  ['Update', 'Post updated', PUBLISHED_POST],
  ['Unpublish', 'Post unpublished', PUBLISHED_POST],
])('%s reports "%s"', async (buttonName, expectedMessage, post) => {
  await openEditor(post);
  await pressButton(buttonName);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a blank title is refused', async () => {
  await openEditor(DRAFT);
  await fillField('Title', '  ');
  await pressButton('Publish');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a title.');
});

test('a failed save shows the cause and keeps the typed text', async () => {
  await openEditor(DRAFT, () => buildErrorResponse(503, {message: 'Plana is unavailable.'}));
  await fillField('Text', 'Monday night');
  await pressButton('Publish');
  expect(screen.getByRole('alert')).toHaveTextContent('Plana is unavailable.');
  expect(screen.getByLabelText('Text')).toHaveDisplayValue('Monday night');
});

test('Back asks before discarding typed text', async () => {
  await openEditor(DRAFT);
  await fillField('Text', 'Monday night');
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
