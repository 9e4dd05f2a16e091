import {useController} from 'react-hook-form';
import {Text} from '../../../components/content/Text';
import {IconButton} from '../../../components/controls/Button';
import {PillGroup} from '../../../components/controls/Pill';
import {Field, FieldBox} from '../../../components/forms/Field';
import {Stack} from '../../../components/layout/Layout';
import {FormSheet} from '../../../components/sheets/FormSheet';
import {formatTimeZone} from '../../../domain/calendar/timeZones';
import {addMinutes, formatTimeOfDay} from '../../../domain/calendar/weeklySchedule';
import {toggleItem} from '../../../domain/collections';
import {useSettingsForm} from './useSettingsForm';
import {WeekdayPills} from './WeekdayPills';

const STEP_MINUTES = 15;
const TIME_OPTIONS = ['07:00', '12:00', '16:00', '18:00', '20:00', '22:00'].map((value) => ({
  value,
  label: formatTimeOfDay(value),
}));

function DaysField({control}) {
  const {value, onChange} = useController({control, name: 'reminderDays'}).field;
  return (
    <Field label="Days" hint={value.length === 0 && 'With no days chosen, reminders are off.'}>
      <WeekdayPills
        label="Days"
        role="checkbox"
        selectedWeekdays={value}
        onPress={(weekday) => onChange(toggleItem(value, weekday))}
      />
    </Field>
  );
}

function TimeField({control, timeZone}) {
  const {value, onChange} = useController({control, name: 'reminderTime'}).field;
  return (
    <Field label="Time" annotation={formatTimeZone(timeZone)}>
      <FieldBox>
        <IconButton label="Earlier" icon="minus" onPress={() => onChange(addMinutes(value, -STEP_MINUTES))} />
        <Stack fill>
          <Text variant="subtitle" weight="bold" align="center" role="status">
            {formatTimeOfDay(value)}
          </Text>
        </Stack>
        <IconButton label="Later" icon="plus" onPress={() => onChange(addMinutes(value, STEP_MINUTES))} />
      </FieldBox>
      <PillGroup label="Common times" options={TIME_OPTIONS} value={value} onChange={onChange} />
    </Field>
  );
}

export function ReminderSheet({program: {reminderDays, reminderTime, timeZone}, onDismiss}) {
  const form = useSettingsForm({reminderDays, reminderTime}, onDismiss);
  return (
    <FormSheet title="Logging reminders" submitLabel="Save" form={form} onDismiss={onDismiss}>
      <Text color="textMuted">A reminder on days with no case logged, for each fellow who turns it on.</Text>
      <DaysField control={form.control} />
      <TimeField control={form.control} timeZone={timeZone} />
    </FormSheet>
  );
}
