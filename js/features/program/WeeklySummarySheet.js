import {RowGroup} from '../../components/Card';
import {Field} from '../../components/Field';
import {FormSheet} from '../../components/FormSheet';
import {PillGroup} from '../../components/Pill';
import {SwitchRow} from '../../components/SwitchRow';
import {Text} from '../../components/Text';
import {formatTimeZone} from '../../domain/timeZones';
import {WEEKDAY_NAMES} from '../../domain/weeklySchedule';
import {useSettingsForm} from './useSettingsForm';

const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((label, value) => ({value, label}));

export function WeeklySummarySheet({program: {weeklySummaryEnabled, weeklySummaryDay, timeZone}, onDismiss}) {
  const form = useSettingsForm({weeklySummaryEnabled, weeklySummaryDay}, onDismiss);
  const values = form.watch();
  return (
    <FormSheet title="Weekly summary" submitLabel="Save" form={form} onDismiss={onDismiss}>
      <Text color="textMuted">An email with the past week’s counts, for each member who turns it on.</Text>
      <RowGroup>
        <SwitchRow
          title="Send weekly summaries"
          value={values.weeklySummaryEnabled}
          onChange={(isEnabled) => form.setValue('weeklySummaryEnabled', isEnabled)}
        />
      </RowGroup>
      {values.weeklySummaryEnabled && (
        <Field label="Day" annotation={formatTimeZone(timeZone)}>
          <PillGroup
            label="Day"
            options={WEEKDAY_OPTIONS}
            value={values.weeklySummaryDay}
            onChange={(weekday) => form.setValue('weeklySummaryDay', weekday)}
          />
        </Field>
      )}
    </FormSheet>
  );
}
