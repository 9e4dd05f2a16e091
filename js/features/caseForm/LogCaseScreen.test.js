import {fireEvent, screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {buildAccount, buildCase, FELLOWSHIP} from '../../../testing/fixtures';
import {completeForm, renderWithOneCase, waitForNextSync} from '../../../testing/logbook';
import {chooseOption, fillField, pressButton, pressRole, renderApp, runAndFlush} from '../../../testing/renderApp';

describe('acceptance check 1: a new fellow opens Log case', () => {
  test('only the date is filled', async () => {
    await renderApp({path: 'log'});
    expect(screen.getByRole('button', {name: 'Date: Today, Jan 14'})).toBeOnTheScreen();
    expect(screen.queryAllByRole('radio', {checked: true})).toHaveLength(0);
    expect(screen.getByLabelText('Diagnosis')).toHaveDisplayValue('');
    expect(screen.getByRole('button', {name: 'Location: Choose'})).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Attending: Choose'})).toBeOnTheScreen();
  });

  test('Next focuses the procedure search', async () => {
    await renderApp({path: 'log'});
    await pressButton('Next: Procedure');
    expect(screen.getByLabelText('Search procedures')).toHaveProp('autoFocus', true);
  });
});

test('acceptance check 2: role, location and attending carry over', async () => {
  await renderWithOneCase({role: 'primary', locationId: 'Location A', attendingName: 'X'});
  expect(screen.getByRole('radio', {name: 'Primary'})).toBeChecked();
  expect(screen.getByRole('button', {name: 'Location: Location A'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Attending: X'})).toBeOnTheScreen();
});

describe('acceptance check 3: only the diagnosis is missing', () => {
  test('Next focuses the diagnosis', async () => {
    await renderWithOneCase();
    await chooseOption('PPV');
    await pressButton('Next: Diagnosis');
    expect(TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label']).toBe('Diagnosis');
  });

  test('Save is disabled until the diagnosis is filled', async () => {
    await renderWithOneCase();
    await chooseOption('PPV');
    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
    await fillField('Diagnosis', 'Floaters');
    expect(screen.getByRole('button', {name: 'Save'})).toBeEnabled();
  });
});

test('acceptance check 6: a birth date as the patient code shows the error and is not saved', async () => {
  const {syncStore} = await renderWithOneCase();
  await completeForm();
  await fillField('Patient code', '03/04/1960');
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('De-identified data only. Remove “03/04/1960”.');
  expect(syncStore.listRecords('cases')).toHaveLength(1);
});

test('the next case of the day takes 4 taps and no typing', async () => {
  const {syncStore} = await renderApp({records: {cases: [buildCase()]}});
  await pressButton('Log case');
  await chooseOption('PPV + ILM peel');
  await chooseOption('Macular hole');
  await pressButton('Save');
  expect(syncStore.listRecords('cases')[1]).toMatchObject({
    procedureId: 'PPV + ILM peel',
    diagnosis: 'Macular hole',
    role: 'primary',
    locationId: 'Location A',
    attendingName: 'Ada Okafor',
    surgeryDate: '2027-01-14',
  });
});

test('a double tap on Save creates one case', async () => {
  const {syncStore} = await renderWithOneCase();
  await completeForm();
  const saveButton = screen.getByRole('button', {name: 'Save'});
  await runAndFlush(() => [saveButton, saveButton].forEach((button) => fireEvent.press(button)));
  expect(syncStore.listRecords('cases')).toHaveLength(2);
});

test('a failed storage write keeps the form open with an error', async () => {
  const {services} = await renderWithOneCase();
  await completeForm();
  jest.spyOn(services.storage, 'setMany').mockRejectedValue(new Error('Disk full'));
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save on this device/);
  expect(screen.getByLabelText('Diagnosis')).toHaveDisplayValue('Macular hole');
});

test('an archived location is not offered', async () => {
  await renderApp({path: 'log'});
  await pressButton('Location: Choose');
  expect(screen.getAllByRole('radio', {name: /Location|clinic/})).toHaveLength(2);
});

test('an untouched form moves to the new date after midnight', async () => {
  await renderWithOneCase();
  jest.setSystemTime(new Date('2027-01-15T07:00:00'));
  await runAndFlush(() => jest.runOnlyPendingTimers());
  expect(screen.getByRole('button', {name: 'Date: Today, Jan 15'})).toBeOnTheScreen();
});

test('after the fellowship, the form explains why its date is not today', async () => {
  await renderApp({
    path: 'log',
    account: buildAccount('fellow', {fellowship: {...FELLOWSHIP, lastDate: '2026-12-31'}}),
  });
  expect(screen.getByRole('button', {name: 'Date: Thu, Dec 31, 2026'})).toBeOnTheScreen();
  expect(screen.getByText(/^Your fellowship ended on Dec 31, 2026\./)).toBeOnTheScreen();
});

test('a note that is hidden when feedback is turned off does not block Save', async () => {
  const {serverUser, syncStore} = await renderWithOneCase();
  await completeForm();
  await pressRole('switch', 'Request feedback');
  await fillField('Note (optional)', 'Born 03/04/1960');
  serverUser.account = buildAccount('fellow', {program: {feedbackEnabled: false}});
  await waitForNextSync();
  await pressButton('Save');
  expect(syncStore.listRecords('cases')).toHaveLength(2);
});

describe('feedback is turned off after it was requested in the form', () => {
  async function renderBlockedRequest() {
    const {serverUser} = await renderWithOneCase();
    await completeForm();
    await pressRole('switch', 'Request feedback');
    serverUser.account = buildAccount('fellow', {program: {feedbackEnabled: false}});
    await waitForNextSync();
  }

  test('the form says that the request will not be sent', async () => {
    await renderBlockedRequest();
    expect(screen.getByText(/your request and its note won’t be sent/)).toBeOnTheScreen();
  });

  test('Save says that the request was not sent', async () => {
    await renderBlockedRequest();
    await pressButton('Save');
    expect(screen.getByText(/^Case saved\. Your request wasn’t sent/)).toBeOnTheScreen();
  });
});

describe('after a case is saved for an earlier day', () => {
  async function saveEarlierCase() {
    await renderWithOneCase();
    await completeForm();
    await pressButton(/^Date:/);
    await chooseOption('Mon 11');
    await pressButton('Save');
  }

  test('Another for that day keeps the date', async () => {
    await saveEarlierCase();
    await pressButton('Another for Jan 11');
    expect(screen.getByRole('button', {name: 'Date: Mon, Jan 11, 2027'})).toBeOnTheScreen();
  });

  test('Log defaults to today', async () => {
    await saveEarlierCase();
    await pressButton('Done');
    await pressButton('Log case');
    expect(screen.getByRole('button', {name: 'Date: Today, Jan 14'})).toBeOnTheScreen();
  });
});

test('a double tap on Save does not press the button that replaces it', async () => {
  await renderWithOneCase();
  await completeForm();
  for (const [name, timestamp] of [
    ['Save', 1000],
    ['Log another', 1200],
  ]) {
    const event = {nativeEvent: {pageX: 250, pageY: 800, timestamp}};
    await runAndFlush(() => fireEvent.press(screen.getByRole('button', {name}), event));
  }
  expect(screen.getByRole('heading', {name: 'Case'})).toBeOnTheScreen();
});
