import {RowGroup} from '../../components/Card';
import {Stack} from '../../components/Layout';
import {Section} from '../../components/Section';
import {formatTimeZone} from '../../domain/timeZones';
import {formatWeeklySchedule, WEEKDAY_NAMES} from '../../domain/weeklySchedule';
import {HubRow} from './HubRow';
import {NotificationDefaultsSheet} from './NotificationDefaultsSheet';
import {ProgramNameSheet} from './ProgramNameSheet';
import {ProgramTimeZoneSheet} from './ProgramTimeZoneSheet';
import {ReminderSheet} from './ReminderSheet';
import {WeeklySummarySheet} from './WeeklySummarySheet';

/** The settings of `program`. A row passes `onOpenSheet` a component that takes `{program, onDismiss}`. */
export function SettingsSections({program, onOpenSheet}) {
  return (
    <Stack>
      <Section title="Notifications">
        <RowGroup>
          <HubRow
            icon="alarm"
            title="Logging reminders"
            subtitle={formatWeeklySchedule(program.reminderDays, program.reminderTime)}
            onPress={() => onOpenSheet(ReminderSheet)}
          />
          <HubRow
            icon="calendar-week-outline"
            title="Weekly summary"
            subtitle={program.weeklySummaryEnabled ? `Every ${WEEKDAY_NAMES[program.weeklySummaryDay]}` : 'Off'}
            onPress={() => onOpenSheet(WeeklySummarySheet)}
          />
          <HubRow
            icon="bell-outline"
            title="Notification defaults"
            subtitle={`${program.notificationDefaults.length || 'None'} suggested to new members`}
            onPress={() => onOpenSheet(NotificationDefaultsSheet)}
          />
        </RowGroup>
      </Section>
      <Section title="General">
        <RowGroup>
          <HubRow
            icon="rename-outline"
            title="Program name"
            subtitle={program.name}
            onPress={() => onOpenSheet(ProgramNameSheet)}
          />
          <HubRow
            icon="earth"
            title="Time zone"
            subtitle={formatTimeZone(program.timeZone)}
            onPress={() => onOpenSheet(ProgramTimeZoneSheet)}
          />
        </RowGroup>
      </Section>
    </Stack>
  );
}
