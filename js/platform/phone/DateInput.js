import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import moment from 'moment';
import {useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {useSelector} from 'react-redux';
import {Button} from '../../components/controls/Button';
import {SelectBox} from '../../components/controls/SelectBox';
import {Sheet} from '../../components/sheets/Sheet';
import {useToast} from '../../components/status/Toast';
import {clampDate, toCalendarDate} from '../../domain/calendar/dates';
import {formatDate} from '../../domain/text/formatting';
import {selectToday} from '../../state/deviceSlice';
import {useTheme} from '../../theme/theme';

// Local noon exists on every date, including one whose daylight saving change skips midnight.
const toLocalNoon = (date) => moment(date).hour(12).toDate();

export function DateInput({label, value, minimumDate, maximumDate, hasError, onChange}) {
  const theme = useTheme();
  const showToast = useToast();
  const today = useSelector(selectToday);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const initialDate = clampDate(value ?? today, minimumDate, maximumDate);

  function selectDate(date) {
    setIsCalendarOpen(false);
    onChange(date);
  }

  const pickerProps = {
    mode: 'date',
    value: toLocalNoon(initialDate),
    minimumDate: minimumDate ? moment(minimumDate).toDate() : undefined,
    maximumDate: maximumDate ? moment(maximumDate).endOf('day').toDate() : undefined,
    onValueChange: (_event, date) => onChange(toCalendarDate(date)),
  };

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...pickerProps,
        onError: () => showToast({message: 'Couldn’t open the calendar. Try again.', isError: true}),
      });
    } else {
      setIsCalendarOpen(true);
    }
  }

  return (
    <>
      <SelectBox
        label={label}
        icon="calendar-blank-outline"
        value={value && formatDate(value)}
        placeholder="Choose a date"
        hasError={hasError}
        onPress={openPicker}
      />
      {isCalendarOpen && (
        <Sheet
          title={label}
          onDismiss={() => setIsCalendarOpen(false)}
          footer={<Button label="Done" onPress={() => selectDate(initialDate)} />}>
          <DateTimePicker {...pickerProps} display="inline" accentColor={theme.colors.primary} />
        </Sheet>
      )}
    </>
  );
}
