import {screen} from '@testing-library/react-native';
import {buildErrorResponse} from '../../../dev/standIns/fakeServer';
import {buildCase} from '../../../testing/fixtures';
import {pressButton, renderApp} from '../../../testing/renderApp';

/** Renders the app while every download fails. After `endOutage()`, the server has one case to send. */
async function renderDuringOutage(path) {
  let isOutage = true;
  const pullRecords = (request, defaultHandler) => (isOutage ? buildErrorResponse(503) : defaultHandler(request));
  await renderApp({path, records: {cases: [buildCase({id: 'case-1'})]}, routes: {'GET /sync/pull': pullRecords}});
  return {endOutage: () => (isOutage = false)};
}

test.each([
  'dashboard',
  'cases',
  'cases/case-1',
  'recents',
  'activity/history',
  'stats',
  'stats/vitrectomy',
  'feedback',
])('after a failed first download, %s shows the failure and not an empty log', async (path) => {
  await renderDuringOutage(path);
  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings.slice(1)).toEqual(['Couldn’t download your log']);
});

test('Activity reports a failed first download once', async () => {
  await renderDuringOutage('activity');
  expect(screen.getAllByRole('button', {name: 'Retry'})).toHaveLength(1);
});

test('Retry completes the download', async () => {
  const {endOutage} = await renderDuringOutage('dashboard');
  endOutage();
  await pressButton('Retry');
  expect(screen.getByRole('button', {name: '1 Primary PPV'})).toBeOnTheScreen();
});

test.each(['dashboard', 'cases'])('%s offers Log before the download completes', async (path) => {
  await renderDuringOutage(path);
  expect(screen.getByRole('button', {name: 'Log case'})).toBeOnTheScreen();
});

test('an activity tile has no count before the download completes', async () => {
  await renderDuringOutage('activity');
  expect(screen.getByRole('button', {name: 'Lasers. Log one'})).toBeOnTheScreen();
});

test('the export menu has no count before the download completes', async () => {
  await renderDuringOutage('cases');
  await pressButton('Export and import');
  expect(screen.getByText('Your whole log, once it has downloaded')).toBeOnTheScreen();
});
