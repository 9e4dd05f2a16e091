import {useState} from 'react';
import {RowGroup} from '../../components/Card';
import {Stack} from '../../components/Layout';
import {Section} from '../../components/Section';
import {useAsyncAction} from '../../components/useAsyncAction';
import {formatTimeZone} from '../../domain/timeZones';
import {formatWeeklySchedule, WEEKDAY_NAMES} from '../../domain/weeklySchedule';
import {HubRow} from './HubRow';
import {ProgramNameSheet} from './ProgramNameSheet';
import {ReminderSheet} from './ReminderSheet';
import {TimeZoneSheet} from './TimeZoneSheet';
import {useProgramMutation} from './useProgramMutation';
import {WeeklySummarySheet} from './WeeklySummarySheet';

/** The settings of `program`. Each row opens a sheet. */
export function SettingsSections({program}) {
  const updateSettings = useProgramMutation('PATCH', '/program/settings');
  const [saveTimeZone] = useAsyncAction((timeZone) => updateSettings({body: {timeZone}}, 'Time zone saved'));
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <Stack>
      <Section title="Notifications">
        <RowGroup>
          <HubRow
            icon="alarm"
            title="Logging reminders"
            subtitle={formatWeeklySchedule(program.reminderDays, program.reminderTime)}
            onPress={() => setOpenSheet('reminders')}
          />
          <HubRow
            icon="calendar-week-outline"
            title="Weekly summary"
            subtitle={program.weeklySummaryEnabled ? `Every ${WEEKDAY_NAMES[program.weeklySummaryDay]}` : 'Off'}
            onPress={() => setOpenSheet('summary')}
          />
        </RowGroup>
      </Section>
      <Section title="General">
        <RowGroup>
          <HubRow
            icon="rename-outline"
            title="Program name"
            subtitle={program.name}
            onPress={() => setOpenSheet('name')}
          />
          <HubRow
            icon="earth"
            title="Time zone"
            subtitle={formatTimeZone(program.timeZone)}
            onPress={() => setOpenSheet('timeZone')}
          />
        </RowGroup>
      </Section>
      {openSheet === 'reminders' && <ReminderSheet program={program} onDismiss={closeSheet} />}
      {openSheet === 'summary' && <WeeklySummarySheet program={program} onDismiss={closeSheet} />}
      {openSheet === 'name' && <ProgramNameSheet program={program} onDismiss={closeSheet} />}
      {openSheet === 'timeZone' && (
        <TimeZoneSheet value={program.timeZone} onSelect={saveTimeZone} onDismiss={closeSheet} />
      )}
    </Stack>
  );
}
