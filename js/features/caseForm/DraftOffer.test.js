import {screen} from '@testing-library/react-native';
import {CATALOG} from '../../../testing/fixtures';
import {completeForm, renderWithOneCase} from '../../../testing/logbook';
import {fillField, launchApp, pressButton, renderApp} from '../../../testing/renderApp';

async function reopenForm() {
  await pressButton('Close');
  await pressButton('Log case');
}

test('a draft survives a restart', async () => {
  const {services} = await renderApp({path: 'log'});
  await fillField('Diagnosis', 'Giant tear');
  screen.unmount();
  await launchApp(services, 'log');
  await pressButton('Resume draft');
  expect(screen.getByLabelText('Diagnosis')).toHaveDisplayValue('Giant tear');
});

test('a draft is not loaded automatically', async () => {
  await renderWithOneCase();
  await fillField('Diagnosis', 'Giant tear');
  await reopenForm();
  expect(screen.getByLabelText('Diagnosis')).toHaveDisplayValue('');
});

test('an untouched form leaves no draft', async () => {
  await renderWithOneCase();
  await reopenForm();
  expect(screen.queryByRole('button', {name: 'Resume draft'})).toBeNull();
});

test('saving another case keeps the earlier draft', async () => {
  await renderWithOneCase();
  await fillField('Diagnosis', 'Giant tear');
  await reopenForm();
  await completeForm();
  await pressButton('Save');
  await pressButton('Log another');
  expect(screen.getByText('Giant tear · Today')).toBeOnTheScreen();
});

test('text that fails de-identification is not stored', async () => {
  const {services} = await renderApp({path: 'log'});
  await fillField('Diagnosis', 'RRD 03/04/1960');
  const storedValues = await services.storage.listEntries('');
  expect(JSON.stringify(storedValues)).not.toContain('1960');
});

test('Undo restores a discarded draft', async () => {
  await renderWithOneCase();
  await fillField('Diagnosis', 'Giant tear');
  await reopenForm();
  await pressButton('Discard draft');
  await pressButton('Undo');
  expect(screen.getByText('Giant tear · Today')).toBeOnTheScreen();
});

test('a form whose draft another form has saved can log the next case', async () => {
  const {syncStore} = await renderWithOneCase();
  await completeForm();
  for (const name of ['Recents', /^Mac-off RRD/, 'Another for Jan 12', 'Resume draft', 'Save', 'Done', 'Back']) {
    await pressButton(name);
  }
  await completeForm();
  await pressButton('Save');
  expect(syncStore.listRecords('cases')).toHaveLength(3);
});

test('an older draft can be resumed', async () => {
  await renderWithOneCase();
  for (const diagnosis of ['Giant tear', 'Optic pit']) {
    await fillField('Diagnosis', diagnosis);
    await reopenForm();
  }
  await pressButton('Show 1 older draft');
  await pressButton('Giant tear · Today');
  expect(screen.getByLabelText('Diagnosis')).toHaveDisplayValue('Giant tear');
});

test('a resumed draft omits a location that has been archived', async () => {
  const {server, services} = await renderWithOneCase();
  await fillField('Diagnosis', 'Giant tear');
  screen.unmount();
  const locations = CATALOG.locations.map((location) => ({...location, archived: location.id === 'Location A'}));
  server.setRoute('GET /catalog', () => ({...CATALOG, locations}));
  await launchApp(services, 'log');
  await pressButton('Resume draft');
  expect(screen.getByRole('button', {name: 'Location: Choose'})).toBeOnTheScreen();
});
