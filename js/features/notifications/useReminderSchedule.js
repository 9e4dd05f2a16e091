import {createSelector} from '@reduxjs/toolkit';
import {useEffect} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import {selectCases} from '../../sync/recordSelectors';
import {selectPreferences} from './preferences';

/** The reminders of the days that have no case. It is undefined until the preferences are known. */
const selectOpenReminders = createSelector([selectPreferences, selectCases], (preferences, cases) => {
  const surgeryDates = new Set(cases.map((record) => record.surgeryDate));
  return preferences?.reminders.filter((reminder) => !surgeryDates.has(reminder.date));
});

function buildReminderMessage({date, dueAt}) {
  return {
    id: `reminder-${date}`,
    title: 'Any cases today?',
    body: 'Log them while they’re fresh. It takes a few taps.',
    screenPath: 'log',
    dueAt,
  };
}

/** Keeps the device's scheduled notifications equal to the open reminders. */
export function useReminderSchedule(pushService, permission) {
  const reminders = useSelector(selectOpenReminders, shallowEqual);
  useEffect(() => {
    if (reminders && permission) {
      pushService.scheduleReminders(permission === 'granted' ? reminders.map(buildReminderMessage) : []);
    }
  }, [pushService, permission, reminders]);
}
