import {useController} from 'react-hook-form';
import {Text} from '../../../components/content/Text';
import {SwitchRow} from '../../../components/controls/SwitchRow';
import {Field} from '../../../components/forms/Field';
import {RowGroup} from '../../../components/layout/Card';
import {FormSheet} from '../../../components/sheets/FormSheet';
import {formatTimeZone} from '../../../domain/calendar/timeZones';
import {useSettingsForm} from './useSettingsForm';
import {WeekdayPills} from './WeekdayPills';

export function WeeklySummarySheet({program: {weeklySummaryEnabled, weeklySummaryDay, timeZone}, onDismiss}) {
  const form = useSettingsForm({weeklySummaryEnabled, weeklySummaryDay}, onDismiss);
  const {field: isEnabled} = useController({control: form.control, name: 'weeklySummaryEnabled'});
  const {field: weekday} = useController({control: form.control, name: 'weeklySummaryDay'});
  return (
    <FormSheet title="Weekly summary" submitLabel="Save" form={form} onDismiss={onDismiss}>
      <Text color="textMuted">An email with the past week’s counts, for each member who turns it on.</Text>
      <RowGroup>
        <SwitchRow title="Send weekly summaries" value={isEnabled.value} onChange={isEnabled.onChange} />
      </RowGroup>
      {isEnabled.value && (
        <Field label="Day" hint={`Sent at 7:00 AM, ${formatTimeZone(timeZone)}.`}>
          <WeekdayPills label="Day" role="radio" selectedWeekdays={[weekday.value]} onPress={weekday.onChange} />
        </Field>
      )}
    </FormSheet>
  );
}
