import {screen} from '@testing-library/react-native';
import {buildCase, buildRecord} from '../../../../testing/fixtures';
import {pressButton, renderApp} from '../../../../testing/renderApp';

const DELETED_AT = '2027-01-01T00:00:00.000Z';

function renderConflicts({path = 'sync', lostValues = {locationId: 'Location B'}, caseFields, conflictCount = 1}) {
  const conflicts = Array.from({length: conflictCount}, () =>
    buildRecord({collection: 'cases', recordId: 'case-1', lostValues}),
  );
  return renderApp({
    path,
    records: {cases: [buildCase({id: 'case-1', ...caseFields}), buildCase({id: 'case-2'})], conflicts},
  });
}

const findServerCase = (syncStore) => syncStore.listRecords('cases').find(({id}) => id === 'case-1');
const countNotices = () => screen.queryAllByLabelText('Location, replaced: Location B').length;

describe.each(['sync', 'cases/case-1'])('a notice at %s', (path) => {
  test('shows the lost value beside the current one', async () => {
    await renderConflicts({path});
    expect(screen.getByLabelText('Location, replaced: Location B')).toBeOnTheScreen();
    expect(screen.getByLabelText('Location, now: Location A')).toBeOnTheScreen();
  });

  test('uploads the lost value with Restore', async () => {
    const {syncStore} = await renderConflicts({path});
    await pressButton('Restore');
    expect(findServerCase(syncStore).locationId).toBe('Location B');
  });
});

test('another case has no notice', async () => {
  await renderConflicts({path: 'cases/case-2'});
  expect(countNotices()).toBe(0);
});

test('Dismiss deletes the conflict for every device', async () => {
  const {syncStore} = await renderConflicts({});
  await pressButton('Dismiss');
  expect(syncStore.listRecords('conflicts')).toMatchObject([{deletedAt: expect.any(String)}]);
});

test.each(['Restore', 'Dismiss'])('Undo after %s shows the notice again', async (label) => {
  await renderConflicts({});
  await pressButton(label);
  await pressButton('Undo');
  expect(countNotices()).toBe(1);
});

test('a case that an edit restored can be deleted again', async () => {
  const {syncStore} = await renderConflicts({lostValues: {deletedAt: DELETED_AT}});
  await pressButton('Delete again');
  expect(findServerCase(syncStore).deletedAt).toBe(DELETED_AT);
});

test('restoring a value of a deleted case restores the case', async () => {
  const {syncStore} = await renderConflicts({caseFields: {deletedAt: DELETED_AT}});
  await pressButton('Restore');
  expect(findServerCase(syncStore)).toMatchObject({deletedAt: null, locationId: 'Location B'});
});

describe('with 300 conflicts', () => {
  beforeEach(() => renderConflicts({conflictCount: 300}));

  test('ten notices are rendered', () => {
    expect(countNotices()).toBe(10);
  });

  test('Show more renders ten more', async () => {
    await pressButton('Show more (290 left)');
    expect(countNotices()).toBe(20);
  });

  test('Dismiss all includes the notices that are not rendered', async () => {
    await pressButton('Dismiss all');
    await pressButton('Dismiss notices');
    expect(countNotices()).toBe(0);
  });
});
