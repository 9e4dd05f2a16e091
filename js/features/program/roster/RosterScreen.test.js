import {screen} from '@testing-library/react-native';
import {buildErrorResponse} from '../../../../dev/standIns/fakeServer';
import {renderProgram} from '../../../../testing/programFixtures';
import {chooseOption, fillField, pressButton} from '../../../../testing/renderApp';

const BATCH_ROUTE = 'POST /program/invitation-batches';
const ROWS = 'Sam Ito\tsam@example.org\tAttending\nNoor Haddad\tnoor@example.org\tFellow';

async function pasteRoster(text, routes) {
  const rendered = await renderProgram('program/invite', {mutationRoute: BATCH_ROUTE, routes});
  await fillField('Roster', text);
  return rendered;
}

test('one request invites everyone', async () => {
  const {listBodies} = await pasteRoster(ROWS);
  await pressButton('Send 2 invitations');
  expect(listBodies()).toMatchObject([
    {
      items: [
        {email: 'sam@example.org', role: 'attending', facultyName: 'Sam Ito'},
        {email: 'noor@example.org', role: 'fellow', fellowshipStart: '2026-07-01'},
      ],
    },
  ]);
});

test('the screen closes once everyone is invited', async () => {
  await pasteRoster(ROWS);
  await pressButton('Send 2 invitations');
  expect(screen.queryByLabelText('Roster')).toBeNull();
});

test('an address line takes one role for all, with exceptions', async () => {
  const {listBodies} = await pasteRoster('Sam Ito <sam@example.org>; Noor Haddad <noor@example.org>');
  await chooseOption('Attending');
  await pressButton('Role of Noor Haddad: Attending');
  await chooseOption(/^Second-year fellow/);
  await pressButton('Send 2 invitations');
  expect(listBodies()).toMatchObject([{items: [{role: 'attending'}, {role: 'fellow', fellowshipStart: '2025-07-01'}]}]);
});

test('an invalid line stays, with its number, after the others are sent', async () => {
  await pasteRoster(`${ROWS}\nKim Park\tAttending`);
  await pressButton('Send 2 invitations');
  expect(screen.getByText('Line 3: No email address.')).toBeOnTheScreen();
});

test('the cells of a line without an address stay apart', async () => {
  await pasteRoster('Kim Park\t\tAttending');
  expect(screen.getByText('Kim Park · Attending')).toBeOnTheScreen();
});

test('a row without a role says so', async () => {
  await pasteRoster('Sam Ito <sam@example.org>');
  expect(screen.getByText('Line 1: Choose a role.')).toBeOnTheScreen();
});

test('a refusal by the server is shown on its row', async () => {
  const refuseBatch = () => buildErrorResponse(422, {field: 'items.1.email', message: 'Enter a valid email address.'});
  await pasteRoster(ROWS, {[BATCH_ROUTE]: refuseBatch});
  await pressButton('Send 2 invitations');
  expect(screen.getByText('Line 2: Enter a valid email address.')).toBeOnTheScreen();
});

test('a namesake is sent as the same person after the answer', async () => {
  const {listBodies} = await pasteRoster('Pat Lee\tlee@example.org\tAttending');
  await pressButton(/lee@example.org/);
  await chooseOption('Same person');
  await pressButton('Done');
  await pressButton('Send 1 invitation');
  expect(listBodies()).toMatchObject([{items: [{claimedMemberId: 'lee'}]}]);
});

test('leaving with unsent rows asks first', async () => {
  await pasteRoster(ROWS);
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
