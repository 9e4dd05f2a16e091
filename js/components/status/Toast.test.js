import {screen} from '@testing-library/react-native';
import {completeForm, renderWithOneCase} from '../../../testing/logbook';
import {openTab, pressButton, renderApp} from '../../../testing/renderApp';

async function showUndoToast() {
  await renderApp({path: 'activity'});
  await pressButton(/Lasers. Log one/);
}

test('a toast follows the user to another tab', async () => {
  await showUndoToast();
  await openTab('Dashboard');
  expect(screen.getByRole('button', {name: 'Undo'})).toBeOnTheScreen();
});

test('a toast is reachable while a sheet is open', async () => {
  await showUndoToast();
  await pressButton('Add several');
  expect(screen.getByRole('button', {name: 'Undo'})).toBeOnTheScreen();
});

test('a toast returns to the screen when the sheet closes', async () => {
  await showUndoToast();
  await pressButton('Add several');
  await pressButton('Close');
  expect(screen.getByRole('button', {name: 'Undo'})).toBeOnTheScreen();
});

test('only one outlet renders the toast', async () => {
  await showUndoToast();
  await pressButton('Add several');
  expect(screen.getAllByText('1 laser logged', {includeHiddenElements: true})).toHaveLength(1);
});

test('a successful retry removes the error toast of the first attempt', async () => {
  const {services} = await renderWithOneCase();
  await completeForm();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(services.storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));
  await pressButton('Save');
  expect(screen.getByRole('alert')).toBeOnTheScreen();
  await pressButton('Save');
  expect(screen.queryByRole('alert')).toBeNull();
});
