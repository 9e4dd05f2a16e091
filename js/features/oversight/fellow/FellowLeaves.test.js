import {screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {buildErrorResponse} from '../../../../dev/standIns/fakeServer';
import {buildAccount, FELLOWSHIP} from '../../../../testing/fixtures';
import {buildFellowLog, buildStaffRoutes} from '../../../../testing/oversightFixtures';
import {fillField, pressButton, renderApp} from '../../../../testing/renderApp';

const CREATE_ROUTE = 'POST /oversight/fellows/maya/leaves';
const UPDATE_ROUTE = 'PUT /oversight/fellows/maya/leaves/october';
const DELETE_ROUTE = 'DELETE /oversight/fellows/maya/leaves/october';
const fellowship = {...FELLOWSHIP, leaves: [{id: 'october', start: '2026-10-01', end: '2026-10-31'}]};

const DateInput = ({label, onChange}) => <TextInput aria-label={label} onChangeText={onChange} />;

function renderLeaves(routes) {
  return renderApp({
    path: 'fellows/maya?section=leave',
    account: buildAccount('coordinator'),
    routes: {...buildStaffRoutes([buildFellowLog('Maya Raman', {fellow: {fellowship}})]), ...routes},
    services: {DateInput},
  });
}

async function recordLeave(start, end) {
  await pressButton('Record leave');
  await fillField('First day', start);
  await fillField('Last day', end);
  await pressButton('Save');
}

test('recording a leave sends only its dates', async () => {
  const {server} = await renderLeaves({[CREATE_ROUTE]: () => undefined});
  await recordLeave('2027-02-01', '2027-03-15');
  expect(server.listRequests(CREATE_ROUTE)[0].body).toEqual({start: '2027-02-01', end: '2027-03-15'});
});

test('a leave needs a last day', async () => {
  await renderLeaves();
  await recordLeave('2027-02-01', null);
  expect(screen.getByText('Choose a date.')).toBeOnTheScreen();
});

test('a refused leave shows the reason', async () => {
  const message = 'These dates overlap leave that is already recorded.';
  await renderLeaves({[CREATE_ROUTE]: () => buildErrorResponse(422, {message, field: 'start'})});
  await recordLeave('2026-10-20', '2026-11-05');
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('editing a leave keeps its unchanged date', async () => {
  const {server} = await renderLeaves({[UPDATE_ROUTE]: () => undefined});
  await pressButton(/^Oct 1, 2026/);
  await fillField('Last day', '2026-10-20');
  await pressButton('Save');
  expect(server.listRequests(UPDATE_ROUTE)[0].body).toEqual({start: '2026-10-01', end: '2026-10-20'});
});

test('a leave is removed after confirmation', async () => {
  const {server} = await renderLeaves({[DELETE_ROUTE]: () => undefined});
  await pressButton(/^Remove leave/);
  await pressButton('Remove');
  expect(server.listRequests(DELETE_ROUTE)).toHaveLength(1);
});
