import {useController} from 'react-hook-form';
import {RowGroup} from '../../components/Card';
import {FormSheet} from '../../components/FormSheet';
import {PillField} from '../../components/PillField';
import {SwitchRow} from '../../components/SwitchRow';
import {Text} from '../../components/Text';
import {formatTimeZone} from '../../domain/timeZones';
import {WEEKDAY_NAMES} from '../../domain/weeklySchedule';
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
