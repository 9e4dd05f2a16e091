import {screen} from '@testing-library/react-native';
import {listRequestBodies} from '../../../testing/accountRoutes';
import {ADMIN_ACCOUNT, PROGRAM_REQUEST, renderAdminPage} from '../../../testing/adminFixtures';
import {buildInvitation} from '../../../testing/programFixtures';
import {fillField, pressButton, renderApp} from '../../../testing/renderApp';

const LAKESIDE = {
  id: 'lakeside',
  name: 'Lakeside',
  timeZone: 'America/Chicago',
  memberCount: 12,
  directors: [{name: 'Ada Okafor', email: 'ada@example.org'}],
  needsDirector: false,
  isDeletable: false,
  invitation: null,
};
const SUMMIT = {...LAKESIDE, id: 'summit', name: 'Summit', directors: [], needsDirector: true};

const renderPrograms = (items, requests = []) =>
  renderAdminPage('admin/programs', {
    'GET /admin/programs': () => ({items}),
    'GET /admin/program-requests': () => ({items: requests}),
  });

async function fillDirector() {
  await fillField('Director’s full name', 'Ruth Stein');
  await fillField('Director’s email', 'ruth@example.org');
}

test('the phone app has no Programs tab', async () => {
  await renderApp({account: ADMIN_ACCOUNT});
  expect(screen.getByRole('tab', {name: 'More'})).toBeOnTheScreen();
  expect(screen.queryByRole('tab', {name: 'Programs'})).toBeNull();
});

test('a new program is sent with its director', async () => {
  const {server} = await renderPrograms([]);
  await pressButton('Create the first program');
  await fillField('Program name', 'Summit');
  await fillDirector();
  await pressButton('Create and invite');
  expect(listRequestBodies(server, 'POST /admin/programs')).toMatchObject([
    {name: 'Summit', directorName: 'Ruth Stein', directorEmail: 'ruth@example.org'},
  ]);
});

test('a successor is invited to the one program that has no director', async () => {
  const {server} = await renderPrograms([LAKESIDE, SUMMIT]);
  await pressButton(/Invite a successor/);
  await fillDirector();
  await pressButton('Send invitation');
  expect(listRequestBodies(server, 'POST /admin/programs/summit/director-invitation')).toEqual([
    {directorName: 'Ruth Stein', directorEmail: 'ruth@example.org'},
  ]);
});

test('an invitation is revoked after confirmation', async () => {
  const invitation = buildInvitation({role: 'director', facultyName: 'Ruth Stein'});
  const {server} = await renderPrograms([{...SUMMIT, invitation}]);
  await pressButton('Revoke the invitation to Summit');
  await pressButton('Revoke invitation');
  expect(server.listRequests('DELETE /admin/programs/summit/director-invitation')).toHaveLength(1);
});

test('search finds a program by its director', async () => {
  await renderPrograms([LAKESIDE, SUMMIT]);
  await fillField('Search programs', 'okafor');
  expect(screen.getByText('Lakeside')).toBeOnTheScreen();
  expect(screen.queryByText('Summit')).toBeNull();
});

test('closing New program asks first, and Keep editing restores the typed name', async () => {
  await renderPrograms([LAKESIDE]);
  await pressButton('New program');
  await fillField('Program name', 'Summit');
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Program name')).toHaveDisplayValue('Summit');
});

test('a requested program is created with the request’s details', async () => {
  const {server} = await renderPrograms([], [PROGRAM_REQUEST]);
  await pressButton('Review Summit');
  await pressButton('Create and invite');
  expect(listRequestBodies(server, 'POST /admin/program-requests/request/approve')).toEqual([
    {name: 'Summit', timeZone: 'America/Denver', directorName: 'Ruth Stein', directorEmail: 'ruth@example.org'},
  ]);
});

test('a new name is sent with the name that it replaces', async () => {
  const {server} = await renderPrograms([LAKESIDE]);
  await pressButton('Rename Lakeside');
  await fillField('Program name', 'Lakeside Retina');
  await pressButton('Save');
  expect(listRequestBodies(server, 'PATCH /admin/programs/lakeside')).toEqual([
    {name: 'Lakeside Retina', original: {name: 'Lakeside'}},
  ]);
});

test('only a program that never had a member can be deleted', async () => {
  const {server} = await renderPrograms([LAKESIDE, {...SUMMIT, isDeletable: true}]);
  await pressButton(/^Delete/);
  await pressButton('Delete program');
  expect(server.listRequests('DELETE /admin/programs/summit')).toHaveLength(1);
});
