import {screen} from '@testing-library/react-native';
import {buildErrorResponse} from '../../../../dev/standIns/fakeServer';
import {setUpWideLayout} from '../../../../testing/layout';
import {FELLOWSHIP_DATES, renderProgram} from '../../../../testing/programFixtures';
import {chooseOption, fillField, pressButton} from '../../../../testing/renderApp';

const DIRECTOR_INVITATION = {
  id: 'imani',
  fellowshipStart: null,
  fellowshipEnd: null,
  email: 'imani@example.org',
  role: 'director',
  facultyName: 'Imani Cole',
  expiresAt: '2027-01-10T12:00:00',
  isExpired: true,
};

async function startInvitation(routes) {
  const rendered = await renderProgram('program/invitations', {mutationRoute: 'POST /program/invitations', routes});
  await pressButton('Invite someone');
  await fillField('Email', 'sam@example.org');
  return rendered;
}

const renderInvitation = (options) =>
  renderProgram('program/invitations', {
    routes: {'GET /program/invitations': () => ({items: [DIRECTOR_INVITATION]})},
    ...options,
  });

test('no role is preselected', async () => {
  await startInvitation();
  await pressButton('Send invitation');
  expect(screen.getByRole('alert')).toHaveTextContent('Choose a role.');
});

test('a change of role clears the error of a field that it hides', async () => {
  const refuseDate = () => buildErrorResponse(422, {field: 'fellowshipEnd', message: 'Check the year.'});
  await startInvitation({'POST /program/invitations': refuseDate});
  await chooseOption('Fellow');
  await pressButton('Send invitation');
  expect(screen.getByText('Check the fields above.')).toBeOnTheScreen();
  await chooseOption('Coordinator');
  expect(screen.queryByText('Check the fields above.')).toBeNull();
});

describe('under the name of another attending', () => {
  async function inviteNamesake(name, answer) {
    const {listBodies} = await startInvitation();
    await chooseOption('Attending');
    await fillField('Full name', name);
    await pressButton('Send invitation');
    await chooseOption(answer);
    await pressButton('Send invitation');
    return listBodies();
  }

  test('the same person claims the former attending', async () => {
    expect(await inviteNamesake('Dr. Pat Lee', 'Same person')).toMatchObject([{claimedMemberId: 'lee'}]);
  });

  test('a different person is not invited', async () => {
    expect(await inviteNamesake('Pat Lee', 'Different person')).toEqual([]);
  });

  test('a current member is not invited again', async () => {
    expect(await inviteNamesake('Luis Munoz', 'Same person')).toEqual([]);
  });
});

test('a fellow defaults to the first-year class', async () => {
  const {listBodies} = await startInvitation();
  await chooseOption('Fellow');
  await pressButton('Send invitation');
  expect(listBodies()).toMatchObject([{email: 'sam@example.org', role: 'fellow', ...FELLOWSHIP_DATES}]);
});

test('an attending needs a full name', async () => {
  await startInvitation();
  await chooseOption('Attending');
  await pressButton('Send invitation');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter their full name.');
});

test('an error on a date, which takes no focus, is also reported above the button', async () => {
  const {server} = await startInvitation();
  server.setRoute('POST /program/invitations', () => buildErrorResponse(422, {field: 'fellowshipEnd'}));
  await chooseOption('Fellow');
  await pressButton('Send invitation');
  expect(screen.getByText('Check the fields above.')).toBeOnTheScreen();
});

test('a missing full name stops blocking the form after a change to another role', async () => {
  const {listBodies} = await startInvitation();
  await chooseOption('Attending');
  await pressButton('Send invitation');
  await chooseOption('Coordinator');
  await pressButton('Send invitation');
  expect(listBodies()).toMatchObject([{role: 'coordinator'}]);
});

test('choosing an attending without an account sends the claim and their name', async () => {
  const {listBodies} = await startInvitation();
  await chooseOption('Attending');
  await chooseOption('Johan Lindqvist');
  await pressButton('Send invitation');
  expect(listBodies()).toMatchObject([{claimedMemberId: 'lindqvist', facultyName: 'Johan Lindqvist'}]);
});

test('"Someone new" drops the name of the attending who was chosen before', async () => {
  await startInvitation();
  await chooseOption('Attending');
  await chooseOption('Johan Lindqvist');
  await chooseOption('Someone new');
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('');
});

test('Retry lists the attendings without an account after they failed to load', async () => {
  const {server} = await startInvitation();
  const restoreRoute = server.setRoute('GET /program/claimable-attendings', () => buildErrorResponse(503));
  await chooseOption('Attending');
  restoreRoute();
  await pressButton('Retry');
  expect(screen.getByRole('radio', {name: 'Johan Lindqvist'})).toBeOnTheScreen();
});

test('a refused address stays in the form with the reason', async () => {
  const message = 'This person is already in your program.';
  await startInvitation({'POST /program/invitations': () => buildErrorResponse(422, {field: 'email', message})});
  await chooseOption('Coordinator');
  await pressButton('Send invitation');
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.org');
});

test('closing the form asks first, and Keep editing restores the typed address', async () => {
  await startInvitation();
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.org');
});

test('an expired invitation shows its expiry date', async () => {
  await renderInvitation();
  expect(screen.getByText(/Expired Jan 10, 2027/)).toBeOnTheScreen();
});

test('Resend reports the new code', async () => {
  await renderInvitation({mutationRoute: 'POST /program/invitations/imani/resend'});
  await pressButton(/imani@example.org/);
  await pressButton('Resend');
  expect(screen.getByText('New code sent to imani@example.org')).toBeOnTheScreen();
});

test('Revoke deletes the invitation after confirmation', async () => {
  const {listBodies} = await renderInvitation({mutationRoute: 'DELETE /program/invitations/imani'});
  await pressButton(/imani@example.org/);
  await pressButton('Revoke');
  await pressButton('Revoke invitation');
  expect(listBodies()).toHaveLength(1);
});

test('a coordinator has no actions on the invitation of a director', async () => {
  await renderInvitation({role: 'coordinator'});
  expect(screen.getByText('imani@example.org')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /imani@example.org/})).toBeNull();
});

describe('in the wide layout', () => {
  setUpWideLayout();

  test('Revoke deletes the invitation of its row', async () => {
    const {listBodies} = await renderInvitation({mutationRoute: 'DELETE /program/invitations/imani'});
    await pressButton('Revoke the invitation to imani@example.org');
    await pressButton('Revoke invitation');
    expect(listBodies()).toHaveLength(1);
  });

  test('a coordinator has no buttons on the invitation of a director', async () => {
    await renderInvitation({role: 'coordinator'});
    expect(screen.getByText('imani@example.org')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^(Resend|Revoke)/})).toBeNull();
  });
});
