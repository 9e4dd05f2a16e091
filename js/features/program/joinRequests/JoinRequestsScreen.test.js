import {screen} from '@testing-library/react-native';
import {buildMember, renderProgram} from '../../../../testing/programFixtures';
import {fillField, pressButton} from '../../../../testing/renderApp';

const REQUEST = buildMember('Priya Shah', 'attending', {status: 'pending'});

const renderRequest = (mutationRoute) =>
  renderProgram('program/requests', {
    mutationRoute,
    routes: {'GET /program/join-requests': () => ({items: [REQUEST]})},
  });

test('approval sends the requested role and the name that staff typed', async () => {
  const {listBodies} = await renderRequest('POST /program/join-requests/priya/approve');
  await pressButton('Approve Priya Shah');
  await fillField('Full name', 'Priyanka Shah');
  await pressButton('Add to program');
  expect(listBodies()).toMatchObject([{role: 'attending', facultyName: 'Priyanka Shah'}]);
});

test('a declined request leaves the list', async () => {
  const {server} = await renderRequest('POST /program/join-requests/priya/decline');
  await pressButton('Decline Priya Shah');
  server.setRoute('GET /program/join-requests', () => ({items: []}));
  await pressButton('Decline request');
  expect(await screen.findByText('No one is waiting')).toBeOnTheScreen();
});
