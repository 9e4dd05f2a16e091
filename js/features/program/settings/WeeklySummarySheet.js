import {useController} from 'react-hook-form';
import {Text} from '../../../components/content/Text';
import {SwitchRow} from '../../../components/controls/SwitchRow';
import {PillField} from '../../../components/forms/PillField';
import {RowGroup} from '../../../components/layout/Card';
import {FormSheet} from '../../../components/sheets/FormSheet';
import {formatTimeZone} from '../../../domain/calendar/timeZones';
import {WEEKDAY_NAMES} from '../../../domain/calendar/weeklySchedule';
import {useSettingsForm} from './useSettingsForm';

const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((label, value) => ({value, label}));

export function WeeklySummarySheet({program: {weeklySummaryEnabled, weeklySummaryDay, timeZone}, onDismiss}) {
  const form = useSettingsForm({weeklySummaryEnabled, weeklySummaryDay}, onDismiss);
  const {field: isEnabled} = useController({control: form.control, name: 'weeklySummaryEnabled'});
  return (
    <FormSheet title="Weekly summary" submitLabel="Save" form={form} onDismiss={onDismiss}>
      <Text color="textMuted">An email with the past week’s counts, for each member who turns it on.</Text>
      <RowGroup>
        <SwitchRow title="Send weekly summaries" value={isEnabled.value} onChange={isEnabled.onChange} />
      </RowGroup>
      {isEnabled.value && (
        <PillField
          control={form.control}
          name="weeklySummaryDay"
          label="Day"
          annotation={formatTimeZone(timeZone)}
          options={WEEKDAY_OPTIONS}
        />
      )}
    </FormSheet>
  );
}
