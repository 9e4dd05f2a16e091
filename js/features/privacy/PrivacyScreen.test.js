import {screen} from '@testing-library/react-native';
import {buildErrorResponse} from '../../../dev/standIns/fakeServer';
import {advanceTime} from '../../../testing/appState';
import {buildAccount, buildCase} from '../../../testing/fixtures';
import {chooseOption, fillField, launchApp, pressButton, renderApp} from '../../../testing/renderApp';

const REQUEST = {
  id: 'request',
  kind: 'delete',
  createdAt: '2027-01-14T12:00:00',
  completedAt: null,
  status: 'received',
  dueAt: '2027-02-13T12:00:00',
  processAfter: '2027-01-21T12:00:00',
};
const DATA_COPY = {createdAt: '2027-01-14T12:00:00', expiresAt: '2027-01-21T12:00:00'};

function renderPrivacy(initialOverview, options) {
  const overview = {exportRequest: null, deletionRequest: null, dataCopy: null, isOnlyAdmin: false, ...initialOverview};
  const routes = {
    'GET /privacy': () => overview,
    'GET /privacy/export': () => ({fileName: 'copy.zip', content: 'UEs='}),
    'POST /privacy/export': () => (overview.exportRequest = REQUEST),
    'POST /privacy/deletion': () => (overview.deletionRequest = REQUEST),
    'DELETE /privacy/deletion': () => {
      overview.deletionRequest = null;
    },
  };
  return renderApp({path: 'privacy', routes, ...options});
}

async function confirmDeletion() {
  await pressButton('Request account deletion');
  await fillField('Password', 'a password');
  await pressButton('Delete my account');
}

test('a requested copy shows its due date', async () => {
  await renderPrivacy();
  await pressButton('Request a data copy');
  expect(await screen.findByText(/is due by Feb 13, 2027/)).toBeOnTheScreen();
});

test('a finished copy appears without a refresh', async () => {
  const {server} = await renderPrivacy({exportRequest: REQUEST});
  server.setRoute('GET /privacy', () => ({
    exportRequest: null,
    deletionRequest: null,
    dataCopy: DATA_COPY,
    isOnlyAdmin: false,
  }));
  await advanceTime(4000);
  expect(await screen.findByRole('button', {name: 'Download'})).toBeOnTheScreen();
});

test('the screen does not poll while no copy is being prepared', async () => {
  const {server} = await renderPrivacy();
  await advanceTime(10_000);
  expect(server.listRequests('GET /privacy')).toHaveLength(1);
});

test('a case that has not synced is reported as missing from a copy', async () => {
  const {server, services} = await renderPrivacy({}, {path: 'log', records: {cases: [buildCase()]}});
  server.setRoute('POST /sync/push', () => buildErrorResponse(503));
  await chooseOption('PPV for RD');
  await fillField('Diagnosis', 'Mac-on RRD');
  await pressButton('Save');
  screen.unmount();
  await launchApp(services, 'privacy');
  expect(screen.getByText('Not synced yet: 1 case. A copy holds only what has synced.')).toBeOnTheScreen();
});

test.each([
  ['fellow', /^This erases your profile, log, .* their verification links stop working\.$/],
  ['attending', /Your name stays on the cases where a fellow typed it\.$/],
  ['coordinator', /^This erases your profile, settings and game scores\.$/],
  ['director', /stays on the logs that you signed\. .* the Plana team invites a successor\.$/],
])('the %s is told what deletion does to their data', async (role, expectedText) => {
  await renderPrivacy({}, {account: buildAccount(role)});
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Download shares the ZIP file', async () => {
  const {services} = await renderPrivacy({dataCopy: DATA_COPY});
  await pressButton('Download');
  expect(services.files.shareFile).toHaveBeenCalledWith({
    fileName: 'copy.zip',
    content: 'UEs=',
    mimeType: 'application/zip',
    encoding: 'base64',
  });
});

test('deletion offers a copy first', async () => {
  const {server} = await renderPrivacy();
  await pressButton('Request account deletion');
  await pressButton('Get a copy first');
  expect(server.listRequests('POST /privacy/export')).toHaveLength(1);
});

test('a confirmed deletion is acknowledged with its due date', async () => {
  await renderPrivacy({dataCopy: DATA_COPY});
  await confirmDeletion();
  expect(await screen.findByText(/will be deleted by Feb 13, 2027/)).toBeOnTheScreen();
});

test('an open deletion names the time of the erasure, which is before its due date', async () => {
  await renderPrivacy({deletionRequest: REQUEST});
  expect(
    screen.getByText('Your account will be erased on Jan 21, 2027 at 12:00 PM. You can cancel until then.'),
  ).toBeOnTheScreen();
});

test('an open deletion is headed by the date of its request', async () => {
  await renderPrivacy({deletionRequest: REQUEST});
  expect(screen.getByText('You asked on Jan 14, 2027')).toBeOnTheScreen();
});

test('a wrong password is shown under its field', async () => {
  const {server} = await renderPrivacy({dataCopy: DATA_COPY});
  server.setRoute('POST /privacy/deletion', () =>
    buildErrorResponse(422, {field: 'password', message: 'Wrong password.'}),
  );
  await confirmDeletion();
  expect(screen.getByRole('alert')).toHaveTextContent('Wrong password.');
});

test('a deletion can be cancelled', async () => {
  await renderPrivacy({deletionRequest: REQUEST});
  await pressButton('Cancel deletion');
  expect(await screen.findByRole('button', {name: 'Request account deletion'})).toBeOnTheScreen();
});

test('a deletion that is in progress cannot be cancelled', async () => {
  await renderPrivacy({deletionRequest: {...REQUEST, status: 'processing'}});
  expect(screen.queryByRole('button', {name: 'Cancel deletion'})).toBeNull();
});

test('the only admin is told why deletion is not offered', async () => {
  await renderPrivacy({isOnlyAdmin: true});
  expect(screen.getByText(/^You’re the only Plana admin\./)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Request account deletion'})).toBeNull();
});
