import {useState} from 'react';
import {RowGroup} from '../../../components/layout/Card';
import {Stack} from '../../../components/layout/Layout';
import {Section} from '../../../components/layout/Section';
import {formatTimeZone} from '../../../domain/calendar/timeZones';
import {formatWeeklySchedule, WEEKDAY_NAMES} from '../../../domain/calendar/weeklySchedule';
import {NotificationDefaultsSheet} from './NotificationDefaultsSheet';
import {ProgramNameSheet} from './ProgramNameSheet';
import {ProgramTimeZoneSheet} from './ProgramTimeZoneSheet';
import {ReminderSheet} from './ReminderSheet';
import {SettingRow} from './SettingRow';
import {WeeklySummarySheet} from './WeeklySummarySheet';

export function SettingsSections({program}) {
  const [sheetName, setSheetName] = useState(null);
  const sheetProps = {program, onDismiss: () => setSheetName(null)};
  return (
    <Stack>
      <Section title="Notifications">
        <RowGroup>
          <SettingRow
            icon="alarm"
            title="Logging reminders"
            subtitle={formatWeeklySchedule(program.reminderDays, program.reminderTime)}
            onPress={() => setSheetName('reminders')}
          />
          <SettingRow
            icon="calendar-week-outline"
            title="Weekly summary"
            subtitle={program.weeklySummaryEnabled ? `Every ${WEEKDAY_NAMES[program.weeklySummaryDay]}` : 'Off'}
            onPress={() => setSheetName('weeklySummary')}
          />
          <SettingRow
            icon="bell-outline"
            title="Notification defaults"
            subtitle={`${program.notificationDefaults.length || 'None'} suggested to new members`}
            onPress={() => setSheetName('notificationDefaults')}
          />
        </RowGroup>
      </Section>
      <Section title="General">
        <RowGroup>
          <SettingRow
            icon="rename-outline"
            title="Program name"
            subtitle={program.name}
            onPress={() => setSheetName('name')}
          />
          <SettingRow
            icon="earth"
            title="Time zone"
            subtitle={formatTimeZone(program.timeZone)}
            onPress={() => setSheetName('timeZone')}
          />
        </RowGroup>
      </Section>
      {sheetName === 'reminders' && <ReminderSheet {...sheetProps} />}
      {sheetName === 'weeklySummary' && <WeeklySummarySheet {...sheetProps} />}
      {sheetName === 'notificationDefaults' && <NotificationDefaultsSheet {...sheetProps} />}
      {sheetName === 'name' && <ProgramNameSheet {...sheetProps} />}
      {sheetName === 'timeZone' && <ProgramTimeZoneSheet {...sheetProps} />}
    </Stack>
  );
}
