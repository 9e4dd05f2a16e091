import {fireEvent, screen} from '@testing-library/react-native';
import {buildErrorResponse} from '../../../dev/standIns/fakeServer';
import {buildAccountChangeHandler, listRequestBodies} from '../../../testing/accountRoutes';
import {advanceTime} from '../../../testing/appState';
import {buildAccount} from '../../../testing/fixtures';
import {fillField, pressButton, renderApp, runAndFlush} from '../../../testing/renderApp';
import {REQUEST_TIMEOUT_MS} from '../../api/httpClient';

const renderProfile = (routes) => renderApp({path: 'profile', routes});

async function submitName() {
  await pressButton(/Name/);
  await fillField('Full name', 'Maya Cho');
  await pressButton('Save name');
}

async function submitPasswords() {
  await pressButton('Change password');
  await fillField('Current password', 'old password');
  await fillField('New password', 'a long password');
  await pressButton('Save password');
}

test('the profile shows a saved name', async () => {
  await renderProfile({
    'PATCH /me': buildAccountChangeHandler(buildAccount('fellow', {user: {displayName: 'Maya Cho'}})),
  });
  await submitName();
  expect(screen.getByRole('button', {name: /Name/})).toHaveTextContent(/Maya Cho/);
});

test('a failed save shows the cause and keeps the typed name', async () => {
  await renderProfile({'PATCH /me': () => Promise.reject(new TypeError('Network failure'))});
  await submitName();
  expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach the server/);
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Maya Cho');
});

test('a password change sends both passwords', async () => {
  const {server} = await renderProfile({'PUT /me/password': () => undefined});
  await submitPasswords();
  expect(listRequestBodies(server, 'PUT /me/password')).toEqual([
    {currentPassword: 'old password', newPassword: 'a long password'},
  ]);
});

test('a wrong current password is shown in the sheet', async () => {
  await renderProfile({
    'PUT /me/password': () => buildErrorResponse(422, {field: 'currentPassword', message: 'Not right.'}),
  });
  await submitPasswords();
  expect(screen.getByRole('alert')).toHaveTextContent('Not right.');
});

test('an email change sends the code with the new address', async () => {
  const {server} = await renderProfile({
    'POST /me/email/code': () => undefined,
    'PUT /me/email': () => buildAccount().user,
  });
  await pressButton(/Email/);
  await fillField('New email', 'maya@example.com');
  await fillField('Current password', 'old password');
  await pressButton('Send code');
  await fillField('Code', 'ABCD2345');
  await pressButton('Confirm email');
  expect(listRequestBodies(server, 'PUT /me/email')).toEqual([{email: 'maya@example.com', code: 'ABCD2345'}]);
});

test('moving to another program leaves the current one only after confirmation', async () => {
  const {server} = await renderProfile({
    'POST /join': ({body}) =>
      body.leaveCurrentProgram ? buildAccount().membership : buildErrorResponse(409, {code: 'leave_required'}),
  });
  await pressButton('Move to another program');
  await fillField('Invitation code', 'ABCD2345');
  await pressButton('Join program');
  await pressButton('Leave and join');
  expect(listRequestBodies(server, 'POST /join')).toEqual([
    {code: 'ABCD2345'},
    {code: 'ABCD2345', leaveCurrentProgram: true},
  ]);
});

describe('closing a sheet', () => {
  test.each([
    ['Full name', /Name/],
    ['New email', /Email/],
    ['New password', 'Change password'],
    ['Invitation code', 'Move to another program'],
  ])('asks first, and Keep editing restores "%s"', async (fieldLabel, rowName) => {
    await renderProfile();
    await pressButton(rowName);
    await fillField(fieldLabel, 'typed text');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue('typed text');
  });

  test('discards the edit after confirmation', async () => {
    await renderProfile();
    await pressButton(/Name/);
    await fillField('Full name', 'Maya Cho');
    await pressButton('Close');
    await pressButton('Discard changes');
    await pressButton(/Name/);
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Maya Raman');
  });

  test('asks nothing if the form is unchanged', async () => {
    await renderProfile();
    await pressButton(/Name/);
    await pressButton('Close');
    expect(screen.queryByRole('button', {name: 'Close'})).toBeNull();
  });

  test('does not hide the failure of a save that is in progress', async () => {
    await renderProfile({'PATCH /me': () => new Promise(() => {})});
    await pressButton(/Name/);
    // pressButton would wait for the request to settle.
    fireEvent.press(screen.getByRole('button', {name: 'Save name'}));
    await runAndFlush();
    await pressButton('Close');
    await advanceTime(REQUEST_TIMEOUT_MS);
    expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach the server/);
  });
});
