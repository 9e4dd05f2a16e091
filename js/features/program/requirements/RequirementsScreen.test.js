import {screen} from '@testing-library/react-native';
import {buildErrorResponse} from '../../../../dev/standIns/fakeServer';
import {renderProgram} from '../../../../testing/programFixtures';
import {fillField, pressButton, pressRole} from '../../../../testing/renderApp';

const renderRequirements = (options) =>
  renderProgram('program/requirements', {mutationRoute: 'PUT /program/requirements', ...options});

async function changeVitrectomyMinimum(minimum) {
  await pressButton(/Vitrectomy/);
  await fillField('Minimum', minimum);
  await pressButton('Done');
}

async function stopTracking(label) {
  await pressButton(label);
  await pressRole('switch', 'Track this requirement');
  await pressButton('Done');
}

function renderTarget(key, label) {
  const items = [{key, label, body: 'ASRS', minimum: 40, role: 'any', isTracked: true}];
  return renderRequirements({
    routes: {'GET /program/requirements': () => ({isConfirmed: false, items, programItems: []})},
  });
}

test('confirmation sends the edited and the unchanged targets', async () => {
  const {listBodies} = await renderRequirements();
  await changeVitrectomyMinimum('150');
  await pressButton('Confirm targets');
  expect(listBodies()[0].items).toEqual([
    {key: 'vitrectomy', body: 'AUPO', minimum: 150, role: 'primary'},
    {key: 'scleral_buckle', body: 'AUPO', minimum: 20, role: 'primary'},
  ]);
});

test('losing access with an unsaved edit shows the refusal', async () => {
  const {server} = await renderRequirements();
  await changeVitrectomyMinimum('150');
  const refuseRequest = () => buildErrorResponse(403, {code: 'forbidden', message: 'You no longer have access.'});
  server.setRoute('PUT /program/requirements', refuseRequest);
  server.setRoute('GET /program/requirements', refuseRequest);
  await pressButton('Confirm targets');
  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});

test('an untracked requirement is not sent', async () => {
  const {listBodies} = await renderRequirements();
  await stopTracking(/Vitrectomy/);
  await pressButton('Confirm targets');
  expect(listBodies()[0].items).toMatchObject([{key: 'scleral_buckle'}]);
});

test('confirmation is disabled when no requirement is tracked', async () => {
  await renderRequirements();
  await stopTracking(/Vitrectomy/);
  await stopTracking(/Scleral buckle/);
  expect(screen.getByRole('button', {name: 'Confirm targets'})).toBeDisabled();
});

test('a failed save keeps the edit', async () => {
  await renderRequirements({routes: {'PUT /program/requirements': () => buildErrorResponse(503)}});
  await changeVitrectomyMinimum('150');
  await pressButton('Confirm targets');
  expect(screen.getByText('150')).toBeOnTheScreen();
});

test('Back asks before discarding an edit', async () => {
  await renderRequirements();
  await changeVitrectomyMinimum('150');
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a coordinator reads the targets and has no controls', async () => {
  await renderRequirements({role: 'coordinator'});
  expect(screen.getByText('Vitrectomy')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Vitrectomy|Confirm targets/})).toBeNull();
});

test('closing the sheet asks first, and Keep editing restores the typed minimum', async () => {
  await renderRequirements();
  await pressButton(/Vitrectomy/);
  await fillField('Minimum', '150');
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Minimum')).toHaveDisplayValue('150');
});

test('Done without an edit counts as no change', async () => {
  await renderRequirements();
  await changeVitrectomyMinimum('100');
  expect(screen.getByText('2 targets')).toBeOnTheScreen();
});

test('a requirement that only activities credit names no role', async () => {
  await renderTarget('didactic', 'Didactics');
  expect(screen.getByText('Logged as activities')).toBeOnTheScreen();
  await pressButton(/^Didactics/);
  expect(screen.queryByRole('radio', {name: 'Any role'})).toBeNull();
});

test('an edit of a requirement without a role field keeps its stored role', async () => {
  const {listBodies} = await renderTarget('didactic', 'Didactics');
  await pressButton(/^Didactics/);
  await fillField('Minimum', '30');
  await pressButton('Done');
  await pressButton('Confirm targets');
  expect(listBodies()[0].items).toEqual([{key: 'didactic', body: 'ASRS', minimum: 30, role: 'any'}]);
});

test('a requirement that cases and activities credit says that activities count', async () => {
  await renderTarget('laser', 'Lasers');
  await pressButton(/^Lasers/);
  expect(screen.getByText('Lasers logged as activities always count.')).toBeOnTheScreen();
});

test('a requirement that only cases credit does not mention activities', async () => {
  await renderRequirements();
  await pressButton(/Vitrectomy/);
  expect(screen.queryByText(/activities/i)).toBeNull();
});
