import {screen} from '@testing-library/react-native';
import {renderAdminPage} from '../../../testing/adminFixtures';
import {setUpWideLayout} from '../../../testing/layout';
import {chooseOption} from '../../../testing/renderApp';

const OPEN_DELETION = {
  id: 'request-1',
  kind: 'delete',
  status: 'received',
  email: 'maya@example.org',
  createdAt: '2026-12-01T12:00:00',
  processAfter: '2026-12-08T12:00:00',
  dueAt: '2026-12-31T12:00:00',
  completedAt: null,
};
const FINISHED_DELETION = {...OPEN_DELETION, status: 'done', email: null, completedAt: '2026-12-08T12:00:00'};

const listRequests = ({query}) => ({
  items: [query.isDone === 'true' ? FINISHED_DELETION : OPEN_DELETION],
  nextCursor: null,
});
const renderRequests = () => renderAdminPage('admin/privacy', {'GET /admin/privacy-requests': listRequests});

test('an open request past its due date is overdue', async () => {
  await renderRequests();
  expect(screen.getByText('Overdue')).toBeOnTheScreen();
});

test('a finished deletion names no account', async () => {
  await renderRequests();
  await chooseOption('Finished');
  expect(await screen.findByText('Deleted account')).toBeOnTheScreen();
});

test('a finished request is no longer shown as due', async () => {
  await renderRequests();
  await chooseOption('Finished');
  const lines = (await screen.findAllByText(/ Dec /)).map((line) => [line.props.children].flat().join(''));
  expect(lines).toEqual(['Finished Dec 8, 2026', 'Requested Dec 1, 2026', 'Was due Dec 31, 2026']);
});

describe('in the wide layout', () => {
  setUpWideLayout();

  test('a finished request lists the dates on which it was requested, due and finished', async () => {
    await renderRequests();
    await chooseOption('Finished');
    const dates = (await screen.findAllByText(/^Dec /)).map((cell) => cell.props.children);
    expect(dates).toEqual(['Dec 1, 2026', 'Dec 31, 2026', 'Dec 8, 2026']);
  });
});
