import {screen} from '@testing-library/react-native';
import {buildCase} from '../../../testing/fixtures';
import {fillField, pressButton, renderApp, runAndFlush} from '../../../testing/renderApp';

describe('refused activities', () => {
  async function reviewRefusal() {
    const app = await renderApp({path: 'activity'});
    app.syncStore.validateRecord = () => ({status: 422, message: 'The date is after your fellowship ended.'});
    await pressButton('Add several');
    await pressButton('Add 10 injections');
    await pressButton('Review');
    return app;
  }

  test('share one row with the reason', async () => {
    await reviewRefusal();
    expect(screen.getByRole('button', {name: '10 injections · Jan 14, 2027'})).toHaveTextContent(/fellowship ended/);
  });

  test('open the history, where they can be deleted', async () => {
    await reviewRefusal();
    await pressButton('10 injections · Jan 14, 2027');
    expect(screen.getByRole('heading', {name: 'Activity history'})).toBeOnTheScreen();
  });

  test('upload again with Retry all', async () => {
    const {syncStore} = await reviewRefusal();
    syncStore.validateRecord = () => null;
    await pressButton('Retry all');
    expect(syncStore.listRecords('activities')).toHaveLength(10);
  });
});

test('an offline edit that a later one replaced stays readable', async () => {
  const {services, syncStore} = await renderApp({path: 'cases/case-1', records: {cases: [buildCase({id: 'case-1'})]}});
  await runAndFlush(() => services.connectivity.setOnline(false));
  await pressButton('Edit case');
  await fillField('Diagnosis', 'Giant tear');
  await pressButton('Save');
  await pressButton('Done');
  syncStore.writeRecords({cases: [{id: 'case-1', diagnosis: 'Dialysis', updatedAt: '2027-01-20T00:00:00.000Z'}]});
  await runAndFlush(() => services.connectivity.setOnline(true));
  await pressButton('Review');
  expect(screen.getByText('Giant tear')).toBeOnTheScreen();
});
