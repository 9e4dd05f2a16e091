import {screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {buildCase} from '../../../testing/fixtures';
import {fillField, pressButton, renderApp} from '../../../testing/renderApp';

function TextDateInput({label, value, onChange}) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

async function renderCopies(copyCount) {
  const app = await renderApp({
    path: 'cases/case-1/duplicate',
    records: {cases: [buildCase({id: 'case-1'})]},
    services: {DateInput: TextDateInput},
  });
  await fillField('Copies', String(copyCount));
  return app;
}

describe('acceptance check 4: bulk duplicate', () => {
  test('the count stops at 10', async () => {
    await renderCopies(11);
    expect(screen.getByLabelText('Copies')).toHaveDisplayValue('10');
    expect(screen.getByRole('button', {name: 'One more'})).toBeDisabled();
  });

  test('10 copies with distinct dates create 10 cases', async () => {
    const {syncStore} = await renderCopies(10);
    const dates = Array.from({length: 10}, (_, index) => `2026-12-1${index}`);
    for (const [index, date] of dates.entries()) {
      await fillField(`Copy ${index + 1} date`, date);
    }
    await pressButton('Save 10 copies');
    expect(
      syncStore
        .listRecords('cases')
        .slice(1)
        .map(({surgeryDate}) => surgeryDate)
        .sort(),
    ).toEqual(dates);
  });
});

test('a repeated patient code, in any letter case, is an error on its own row', async () => {
  await renderCopies(3);
  await fillField('Copy 1 patient code', 'a-1');
  await fillField('Copy 3 patient code', 'A-1');
  expect(screen.getByRole('alert')).toHaveTextContent('Copy 1 already has this code.');
});

test('one invalid copy saves none', async () => {
  const {syncStore} = await renderCopies(2);
  await fillField('Copy 2 date', '2027-01-15');
  await pressButton('Save 2 copies');
  expect(syncStore.listRecords('cases')).toHaveLength(1);
});

test('a case with text that the server would refuse in a new one cannot be copied', async () => {
  await renderApp({
    path: 'cases/case-1/duplicate',
    records: {cases: [buildCase({id: 'case-1', diagnosis: 'MRN 4471'})]},
  });
  expect(screen.getByRole('button', {name: 'Save 1 copy'})).toBeDisabled();
});
