import {createSelector} from '@reduxjs/toolkit';
import {useEffect} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import {selectCases} from '../../sync/recordSelectors';
import {selectPreferences} from './preferences';

/** `cases` are latest first, so the search ends at the first case that is not after `date`. */
const hasCaseOnDate = (cases, date) => cases.find((record) => record.surgeryDate <= date)?.surgeryDate === date;

/** The reminders of the days that have no case. It is undefined until the preferences are known. */
const selectOpenReminders = createSelector([selectPreferences, selectCases], (preferences, cases) =>
  preferences?.reminders.filter((reminder) => !hasCaseOnDate(cases, reminder.date)),
);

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
