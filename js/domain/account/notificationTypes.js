import {formatWeeklySchedule, WEEKDAY_NAMES} from '../calendar/weeklySchedule';

export const NOTIFICATION_TYPES = {
  reminder: {
    label: 'Logging reminders',
    icon: 'alarm',
    description: 'On days when no case is logged yet',
  },
  feedback_request: {
    label: 'Feedback requests',
    icon: 'message-question-outline',
    description: 'They arrive by email, and you can answer them without the app',
  },
  feedback_answer: {
    label: 'Feedback answers',
    icon: 'message-text-outline',
    description: 'When an attending sends you feedback',
  },
  program_update: {
    label: 'Program updates',
    icon: 'hospital-building',
    description: 'Signed logs, and changes to membership, requirements and feedback',
  },
  weekly_summary: {
    label: 'Weekly summary',
    icon: 'calendar-week-outline',
    description: 'The week in a few numbers, by email',
  },
};

/** Returns the types that `account` can receive, in display order. */
export function listReceivableTypes({membership, permissions}) {
  const isReceivable = {
    reminder: permissions.includes('log_cases'),
    feedback_request: permissions.includes('answer_feedback'),
    feedback_answer: permissions.includes('log_cases'),
    program_update: true,
    weekly_summary: membership?.status === 'active',
  };
  return Object.keys(NOTIFICATION_TYPES).filter((type) => isReceivable[type]);
}

function describeReminders({reminderDays, reminderTime}) {
  if (reminderDays.length === 0) {
    return 'Your program has none scheduled';
  }
  return `${formatWeeklySchedule(reminderDays, reminderTime)} program time, unless the day has a case`;
}

function describeWeeklySummary({weeklySummaryEnabled, weeklySummaryDay}) {
  return weeklySummaryEnabled
    ? `The week in a few numbers, by email every ${WEEKDAY_NAMES[weeklySummaryDay]}`
    : 'Your program isn’t sending these right now';
}

const SCHEDULE_DESCRIBERS = {reminder: describeReminders, weekly_summary: describeWeeklySummary};

/** Describes `type` with the schedule of `program`, which is null for a user who has none. */
export function describeNotificationType(type, program) {
  const describeSchedule = SCHEDULE_DESCRIBERS[type];
  return program && describeSchedule ? describeSchedule(program) : NOTIFICATION_TYPES[type].description;
}
