import {screen} from '@testing-library/react-native';
import {COMPLETE_SETUP, renderProgram} from '../../../../testing/programFixtures';
import {chooseOption, fillField, pressButton, pressRole} from '../../../../testing/renderApp';

const TIME_ZONES = [
  {name: 'America/Chicago', utcOffsetMinutes: -360},
  {name: 'America/Sao_Paulo', utcOffsetMinutes: -180},
];
const INCOMPLETE_SETUP_ROUTES = {'GET /program/setup': () => ({...COMPLETE_SETUP, hasAttendings: false})};

const renderSettings = (options) => renderProgram('program', {mutationRoute: 'PATCH /program/settings', ...options});

test('the reminder schedule saves its days and time', async () => {
  const {listBodies} = await renderSettings();
  await pressButton(/Logging reminders/);
  await pressRole('checkbox', 'Friday');
  await pressButton('Later');
  await pressButton('Save');
  expect(listBodies()).toMatchObject([{reminderDays: [1, 2, 3, 4], reminderTime: '18:15'}]);
});

test('the weekly summary can move to Sunday', async () => {
  const {listBodies} = await renderSettings();
  await pressButton(/Weekly summary/);
  await chooseOption('Sunday');
  await pressButton('Save');
  expect(listBodies()).toMatchObject([{weeklySummaryEnabled: true, weeklySummaryDay: 0}]);
});

test('the weekly summary states when it is sent', async () => {
  await renderSettings();
  await pressButton(/Weekly summary/);
  expect(screen.getByText(/^Sent at 7:00 AM, .* Time/)).toBeOnTheScreen();
});

test('a notification type can be added to the defaults', async () => {
  const {listBodies} = await renderSettings();
  await pressButton(/Notification defaults/);
  await pressRole('switch', 'Program updates');
  await pressButton('Save');
  expect(listBodies()).toEqual([{notificationDefaults: ['program_update'], original: {notificationDefaults: []}}]);
});

test('a time zone is found by its city and saved by its IANA name', async () => {
  const {listBodies} = await renderSettings({routes: {'GET /time-zones': () => ({items: TIME_ZONES})}});
  await pressButton(/Time zone/);
  await fillField('Search time zones', 'são paulo');
  await chooseOption('Sao Paulo');
  expect(listBodies()).toEqual([{timeZone: 'America/Sao_Paulo'}]);
});

test.each([
  ['director', 1],
  ['coordinator', 0],
])('a %s has %i link to the feedback switch', async (role, expectedCount) => {
  await renderSettings({role});
  expect(screen.queryAllByRole('button', {name: /Case feedback/})).toHaveLength(expectedCount);
});

test('a setup step opens a roster with its role', async () => {
  await renderSettings({routes: INCOMPLETE_SETUP_ROUTES});
  await pressButton('Invite your attendings');
  await fillField('Roster', 'Sam Ito <sam@example.org>');
  expect(screen.getByRole('radio', {name: 'Attending'})).toBeChecked();
});

test('the setup checklist is hidden once complete', async () => {
  await renderSettings();
  expect(screen.getByText('People')).toBeOnTheScreen();
  expect(screen.queryByText('Set up your program')).toBeNull();
});

test('a coordinator gets the setup checklist', async () => {
  await renderSettings({role: 'coordinator', routes: INCOMPLETE_SETUP_ROUTES});
  expect(screen.getByRole('button', {name: 'Invite your attendings'})).toBeOnTheScreen();
});

test('the alumni count includes a removed fellow', async () => {
  await renderSettings();
  expect(screen.getByLabelText('2 Alumni')).toBeOnTheScreen();
});

test('a coordinator’s checklist is hidden when only the director’s step remains', async () => {
  const routes = {'GET /program/setup': () => ({...COMPLETE_SETUP, hasConfirmedRequirements: false})};
  await renderSettings({role: 'coordinator', routes});
  expect(screen.getByText('People')).toBeOnTheScreen();
  expect(screen.queryByText('Set up your program')).toBeNull();
});

test.each([
  [/Logging reminders/, 'checkbox', 'Friday'],
  [/Weekly summary/, 'radio', 'Sunday'],
  [/Notification defaults/, 'switch', 'Program updates'],
])('closing %s asks before discarding a change', async (rowName, controlRole, controlName) => {
  await renderSettings();
  await pressButton(rowName);
  await pressRole(controlRole, controlName);
  await pressButton('Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
