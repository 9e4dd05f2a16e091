import {screen} from '@testing-library/react-native';
import {buildActivity, buildCase, buildRecord} from '../../../testing/fixtures';
import {launchApp, pressButton, runAndFlush} from '../../../testing/renderApp';
import {buildCsv} from '../../../testing/spreadsheets';
import {chooseFile, continueToReview, openImport, pressAndWait} from '../../../testing/spreadsheets/openImport';
import {buildCaseCsv} from '../../domain/cases/caseCsv';

const CUSTOM_PROCEDURE = {name: 'Retinal graft', category: 'PPV'};
const EXPORTED_CASE = {...buildCase({diagnosis: '+PVD'}), procedure: CUSTOM_PROCEDURE, locationName: 'Closed clinic'};
const EXPORT_TEXT = buildCaseCsv([EXPORTED_CASE, EXPORTED_CASE]);
const TWO_WRITE_TEXT = buildCsv([...Array(500).fill({}), {Diagnosis: 'Last row'}]);

async function importExport(records) {
  const app = await openImport(EXPORT_TEXT, {records});
  await pressAndWait('Import 2 cases');
  return app;
}

async function restartApp(services) {
  screen.unmount();
  await launchApp(services, 'import');
}

/** Imports 501 cases, of which the last is in a second write that fails. */
async function failSecondWrite() {
  const app = await openImport(TWO_WRITE_TEXT);
  await continueToReview();
  const {storage} = app.services;
  const {setMany} = storage;
  storage.setMany = (entries) =>
    JSON.stringify(entries).includes('Last row') ? Promise.reject(new Error('Disk full')) : setMany(entries);
  await pressAndWait('Import 501 cases');
  storage.setMany = setMany;
  return app;
}

describe('saving', () => {
  test('an export needs no mapping, and recreates its custom procedure once', async () => {
    const {listUploaded} = await importExport();
    expect(listUploaded('procedures')).toMatchObject([CUSTOM_PROCEDURE]);
    const expected = {procedureId: listUploaded('procedures')[0].id, diagnosis: '+PVD', locationId: 'Closed clinic'};
    expect(listUploaded('cases')).toMatchObject([expected, expected]);
  });

  test('importing the same file again offers nothing to import', async () => {
    const {services} = await importExport();
    await pressButton('Import another file');
    await chooseFile(services, EXPORT_TEXT);
    expect(screen.getByRole('radio', {name: 'In your log: 2'})).toBeChecked();
    expect(screen.queryByRole('button', {name: /^Import \d/})).toBeNull();
  });

  test('the upload starts after the last write', async () => {
    const {services, syncStore} = await openImport(TWO_WRITE_TEXT);
    await continueToReview();
    const {mock} = jest.spyOn(services.storage, 'setMany');
    let writesBeforeUpload;
    syncStore.validateRecord = () => {
      writesBeforeUpload ??= JSON.stringify(mock.calls);
      return null;
    };
    await pressAndWait('Import 501 cases');
    expect(writesBeforeUpload).toContain('Last row');
  });

  test('a case that syncs after the review is not saved again', async () => {
    const {services, syncStore, listUploaded} = await openImport(buildCsv([{}, {}]));
    await continueToReview();
    await runAndFlush(() => services.connectivity.setOnline(false));
    syncStore.writeRecords({cases: [buildCase()]});
    await runAndFlush(() => services.connectivity.setOnline(true));
    await pressAndWait('Import 2 cases');
    expect(listUploaded('cases')).toHaveLength(2);
  });

  test('an import completes offline', async () => {
    const {services} = await openImport(EXPORT_TEXT);
    await runAndFlush(() => services.connectivity.setOnline(false));
    await pressAndWait('Import 2 cases');
    expect(screen.getByText('2 cases imported')).toBeOnTheScreen();
  });

  test('an offline import uploads on reconnection', async () => {
    const {services, listUploaded} = await openImport(EXPORT_TEXT);
    await runAndFlush(() => services.connectivity.setOnline(false));
    await pressAndWait('Import 2 cases');
    await runAndFlush(() => services.connectivity.setOnline(true));
    expect(listUploaded('cases')).toHaveLength(2);
  });

  test('imported cases do not carry over to Log case', async () => {
    const {services} = await importExport();
    screen.unmount();
    await launchApp(services, 'log');
    expect(screen.getByRole('radio', {name: 'Primary'})).not.toBeChecked();
  });
});

describe('activities', () => {
  async function importLasers(records) {
    const app = await openImport('Date,Procedure,Count\n2026-07-14,PRP,2', {records});
    await continueToReview();
    await pressAndWait('Import 2 activities');
    return app;
  }

  test('a count becomes that many activities', async () => {
    const {listUploaded} = await importLasers();
    expect(listUploaded('activities')).toMatchObject(
      Array(2).fill({type: 'laser', laserType: 'prp', date: '2026-07-14'}),
    );
  });

  test('undo removes them, and leaves other activities', async () => {
    const {listUploaded} = await importLasers({activities: [buildActivity({id: 'logged'})]});
    await pressButton('Undo import');
    await pressButton('Remove 2 activities');
    expect(listUploaded('activities')).toMatchObject([{id: 'logged'}]);
  });
});

describe('a failed write', () => {
  test('reports how many cases were saved', async () => {
    await failSecondWrite();
    expect(screen.getByText('500 of 501 cases saved')).toBeOnTheScreen();
  });

  test('is completed by Try again, without duplicates', async () => {
    const {listUploaded} = await failSecondWrite();
    await pressAndWait('Try again');
    expect(screen.getByText('501 cases imported')).toBeOnTheScreen();
    expect(listUploaded('cases')).toHaveLength(501);
  });

  test('is still reported after a restart', async () => {
    const {services} = await failSecondWrite();
    await restartApp(services);
    expect(screen.getByText(/^Your last import has saved only 500 of 501 cases/)).toBeOnTheScreen();
  });
});

describe('undo', () => {
  test('works after a restart, and leaves other cases', async () => {
    const {services, listUploaded} = await importExport({cases: [buildCase({id: 'logged'})]});
    await restartApp(services);
    await pressButton('Undo import of 2 cases');
    await pressButton('Remove 2 cases');
    expect(listUploaded('cases')).toMatchObject([{id: 'logged'}]);
  });

  test('removes a custom procedure that the import created', async () => {
    const {listUploaded} = await importExport();
    await pressButton('Undo import');
    await pressButton('Remove 2 cases');
    expect(listUploaded('procedures')).toEqual([]);
  });

  test('keeps a custom procedure that existed before', async () => {
    const {listUploaded} = await importExport({
      procedures: [buildRecord({...CUSTOM_PROCEDURE, id: 'graft', custom: true, group: 'other', requirementKeys: []})],
    });
    await pressButton('Undo import');
    await pressButton('Remove 2 cases');
    expect(listUploaded('procedures')).toMatchObject([{id: 'graft'}]);
  });

  test('keeps a created procedure that a later case uses', async () => {
    const {services, syncStore, listUploaded} = await importExport();
    syncStore.writeRecords({cases: [buildCase({procedureId: listUploaded('procedures')[0].id})]});
    await restartApp(services);
    await pressButton('Undo import of 2 cases');
    await pressButton('Remove 2 cases');
    expect(listUploaded('procedures')).toMatchObject([CUSTOM_PROCEDURE]);
  });
});
