import {screen} from '@testing-library/react-native';
import {buildErrorResponse} from '../../../dev/standIns/fakeServer';
import {listRequestBodies} from '../../../testing/accountRoutes';
import {renderAdminPage} from '../../../testing/adminFixtures';
import {chooseOption, fillField, launchApp, pressButton} from '../../../testing/renderApp';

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

test('Save draft is disabled while the post is being published', async () => {
  await openEditor(DRAFT, () => new Promise(() => {}));
  await pressButton('Publish');
  expect(screen.getByRole('button', {name: 'Save draft'})).toBeDisabled();
});

test('Back asks before discarding typed text', async () => {
  await openEditor(DRAFT);
  await fillField('Text', 'Monday night');
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('a new post', () => {
  const EDITOR_PATH = 'admin/announcements/editor';

  async function typePost(handleCreate = () => PUBLISHED_POST) {
    const app = await renderAdminPage(EDITOR_PATH, {
      'GET /admin/announcements': () => ({items: [], nextCursor: null}),
      'POST /admin/announcements': handleCreate,
    });
    await fillField('Title', 'Maintenance');
    await fillField('Text', 'Sunday night');
    return app;
  }

  async function reloadEditor(services) {
    screen.unmount();
    await launchApp(services, EDITOR_PATH);
  }

  test('keeps its input through a reload', async () => {
    const {server, services} = await typePost();
    await chooseOption('What’s New');
    await reloadEditor(services);
    await pressButton('Publish');
    expect(listRequestBodies(server, 'POST /admin/announcements')).toEqual([
      {kind: 'whats_new', title: 'Maintenance', body: 'Sunday night', isPublished: true},
    ]);
  });

  test.each([[['Publish']], [['Back', 'Discard changes']], [['Start over']]])(
    'is empty again after %j',
    async (buttonNames) => {
      const {services} = await typePost();
      await reloadEditor(services);
      for (const name of buttonNames) {
        await pressButton(name);
      }
      await reloadEditor(services);
      expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
    },
  );
});
