import {screen} from '@testing-library/react-native';
import {buildErrorResponse} from '../../../../dev/standIns/fakeServer';
import {buildMember, renderProgram} from '../../../../testing/programFixtures';
import {chooseOption, fillField, pressButton, runAndFlush} from '../../../../testing/renderApp';

const renderMembers = (options) => renderProgram('program/members', options);

test('graduates and removed members are not counted as fellows', async () => {
  await renderMembers();
  const headings = screen.getAllByRole('heading', {name: /·/}).map((heading) => heading.props.children);
  expect(headings).toEqual(['Fellows · 1', 'Faculty · 2', 'Coordinators · 1', 'Graduates · 1', 'Former members · 1']);
});

test('search ignores accents', async () => {
  await renderMembers();
  await fillField('Search members', 'munoz');
  expect(screen.getByText('Luis Muñoz')).toBeOnTheScreen();
  expect(screen.queryByText('Maya Raman')).toBeNull();
});

test.each(['director', 'coordinator'])('the %s cannot edit the only director', async (role) => {
  await renderMembers({role});
  expect(screen.getByText('Ada Okafor')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Ada Okafor/})).toBeNull();
});

test('a coordinator is not offered the director role', async () => {
  await renderMembers({role: 'coordinator'});
  await pressButton(/Luis Muñoz/);
  expect(screen.getByRole('radio', {name: 'Attending'})).toBeChecked();
  expect(screen.queryByRole('radio', {name: 'Program director'})).toBeNull();
});

test('choosing a class sets both fellowship dates', async () => {
  const {listBodies} = await renderMembers({mutationRoute: 'PUT /program/members/maya'});
  await pressButton(/Maya Raman/);
  await chooseOption('2025–27');
  await pressButton('Save');
  expect(listBodies()).toMatchObject([{role: 'fellow', fellowshipStart: '2025-07-01', fellowshipEnd: '2027-06-30'}]);
});

test('removal waits for confirmation', async () => {
  const {listBodies} = await renderMembers({mutationRoute: 'DELETE /program/members/maya'});
  await pressButton(/Maya Raman/);
  await pressButton('Remove from program');
  expect(listBodies()).toHaveLength(0);
  await pressButton('Remove member');
  expect(listBodies()).toHaveLength(1);
});

test('a refused change shows the reason and keeps the chosen role', async () => {
  const refuseChange = () => buildErrorResponse(404, {message: 'This person is no longer in your program.'});
  await renderMembers({routes: {'PUT /program/members/maya': refuseChange}});
  await pressButton(/Maya Raman/);
  await chooseOption('Coordinator');
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('This person is no longer in your program.');
  expect(screen.getByRole('radio', {name: 'Coordinator'})).toBeChecked();
});

test('inviting a removed fellow again keeps their address and dates', async () => {
  const {listBodies} = await renderMembers({mutationRoute: 'POST /program/invitations'});
  await pressButton('Invite Ravi Menon again');
  await chooseOption('Fellow');
  await pressButton('Send invitation');
  expect(listBodies()).toMatchObject([{email: 'ravi@example.org', fellowshipStart: '2026-08-01'}]);
});

test('cancelling a removal returns to the edited form', async () => {
  await renderMembers();
  await pressButton(/Luis Muñoz/);
  await fillField('Full name', 'Luis A. Muñoz');
  await pressButton('Remove from program');
  await pressButton('Cancel');
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Luis A. Muñoz');
});

test('a director is told that saving confirms an attending whom a coordinator added', async () => {
  const items = [buildMember('Imani Cole', 'attending', {needsConfirmation: true})];
  await renderMembers({routes: {'GET /program/members': () => ({items})}});
  await pressButton(/Imani Cole/);
  expect(screen.getByText(/Saving confirms this name/)).toBeOnTheScreen();
});

test('dates that exclude a logged case show a warning before they are saved', async () => {
  await renderMembers();
  await pressButton(/Maya Raman/);
  await chooseOption('2027–29');
  expect(screen.getByText(/^Their first case, on Jul 6, 2026, is before this start/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Save anyway'})).toBeOnTheScreen();
});

describe('after a save from a stale list', () => {
  async function saveStaleMember() {
    const rendered = await renderMembers({mutationRoute: 'PUT /program/members/luis'});
    const {server} = rendered;
    await pressButton(/Luis Muñoz/);
    await fillField('Full name', 'Luis A. Muñoz');
    server.setRoute('GET /program/members', () => ({items: [buildMember('Luis Muñoz', 'director')]}));
    const restoreRoute = server.setRoute('PUT /program/members/luis', () =>
      buildErrorResponse(409, {code: 'stale_form'}),
    );
    await pressButton('Save');
    await runAndFlush(restoreRoute);
    return rendered;
  }

  test('the form shows the colleague’s change', async () => {
    await saveStaleMember();
    expect(screen.getByRole('radio', {name: 'Program director'})).toBeChecked();
  });

  test('the next save has both changes', async () => {
    const {listBodies} = await saveStaleMember();
    await pressButton('Save');
    expect(listBodies()).toMatchObject([
      {original: {role: 'attending'}},
      {role: 'director', facultyName: 'Luis A. Muñoz', original: {role: 'director'}},
    ]);
  });
});
