import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {buildCase} from '../../../testing/fixtures';
import {pressButton, renderApp, runAndFlush} from '../../../testing/renderApp';

/** Opens the platform's calendar from Bulk duplicate, and returns the props that the library received. */
async function openCalendar() {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  await renderApp({path: 'cases/case-1/duplicate', records: {cases: [buildCase({id: 'case-1'})]}});
  await pressButton('Copy 1 date: Jan 14, 2027');
  return Platform.OS === 'android' ? openDialog.mock.lastCall[0] : screen.UNSAFE_getByType(DateTimePicker).props;
}

test('a day that is picked late in the evening keeps its local date', async () => {
  const {onValueChange} = await openCalendar();
  await runAndFlush(() => onValueChange({}, new Date(2026, 11, 3, 23, 30)));
  expect(screen.getByLabelText('Copy 1 date: Dec 3, 2026', {includeHiddenElements: true})).toBeOnTheScreen();
});

test('the calendar is limited to the fellowship so far', async () => {
  expect(await openCalendar()).toMatchObject({
    minimumDate: new Date(2026, 6, 1),
    maximumDate: new Date(2027, 0, 14, 23, 59, 59, 999),
  });
});

if (Platform.OS === 'ios') {
  test('closing the calendar without a choice keeps the date', async () => {
    await openCalendar();
    await pressButton('Done');
    expect(screen.getByRole('button', {name: 'Copy 1 date: Jan 14, 2027'})).toBeOnTheScreen();
  });
}

if (Platform.OS === 'android') {
  test('a dialog that fails to open shows an error toast', async () => {
    const {onError} = await openCalendar();
    await runAndFlush(() => onError(new Error('No activity')));
    expect(screen.getByText('Couldn’t open the calendar. Try again.')).toBeOnTheScreen();
  });
}
