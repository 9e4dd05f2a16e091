import {screen} from '@testing-library/react-native';
import {launchApp, pressButton, renderApp} from '../../testing/renderApp';
import version1 from '../../testing/storage/version1.json';

// Each file in testing/storage is a copy of the storage of a released schema version, and must not be edited.
describe.each([[1, version1]])('storage of schema version %i', (_version, valuesByKey) => {
  async function openStoredData(path, otherValuesByKey = {}) {
    const {services} = await renderApp({isSignedIn: false});
    screen.unmount();
    await services.storage.setMany({...valuesByKey, ...otherValuesByKey});
    services.connectivity.setOnline(false);
    await services.tokenStorage.saveTokens({accessToken: 'access', refreshToken: 'refresh'});
    await launchApp(services, path);
  }

  test('shows its synced case with its feedback request', async () => {
    await openStoredData('cases');
    await pressButton(/Giant tear/);
    expect(screen.getByRole('button', {name: /^Withdraw/})).toBeOnTheScreen();
  });

  test('shows its unsynced case as pending', async () => {
    await openStoredData('cases');
    expect(screen.getByRole('button', {name: /Retinal dialysis/})).toHaveTextContent(/Pending/);
  });

  test('shows a replaced edit beside the current value', async () => {
    const syncedCase = JSON.parse(Object.values(valuesByKey).find((value) => value.includes('Giant tear')));
    const replacedEdits = [{collection: 'cases', record: {...syncedCase, role: 'assisting', syncState: 'pending'}}];
    const key = `users/${valuesByKey.signedInUserId}/cache/replacedEdits`;
    await openStoredData('sync', {[key]: JSON.stringify(replacedEdits)});
    expect(screen.getByLabelText('Role, replaced: Assisting')).toBeOnTheScreen();
  });

  test('counts its activity', async () => {
    await openStoredData('activity');
    expect(screen.getByRole('button', {name: '1 Lasers. Log one'})).toBeOnTheScreen();
  });

  test('resumes its draft', async () => {
    await openStoredData('log');
    await pressButton('Resume draft');
    expect(screen.getByLabelText('Diagnosis')).toHaveDisplayValue('Macular hole');
  });
});
