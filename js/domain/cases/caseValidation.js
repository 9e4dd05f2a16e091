import {isCalendarDate} from '../calendar/dates';
import {validateFreeText} from '../text/deidentification';
import {formatDate} from '../text/formatting';
import {CASE_FIELDS, FREE_TEXT_FIELDS, REQUIRED_FIELDS} from './caseFields';

export const MAX_LENGTHS = {
  ...Object.fromEntries(FREE_TEXT_FIELDS.map((field) => [field, CASE_FIELDS[field].maxLength])),
  note: 280,
  procedureName: 80,
};

export function listEmptyFields(values) {
  return REQUIRED_FIELDS.filter((field) => !values[field]?.trim());
}

/**
 * Returns the dates that a calendar offers for a case or activity. Before `fellowship.start` both bounds are `today`,
 * because the phone's calendar throws if `minimumDate` is after `maximumDate`.
 */
export function getDateBounds(fellowship, today) {
  const limitToToday = (date) => (date < today ? date : today);
  return {minimumDate: limitToToday(fellowship.start), maximumDate: limitToToday(fellowship.lastDate)};
}

/** Returns the error message for the date of a case or activity, or undefined if `date` is valid. */
export function validateRecordDate(date, fellowship, today) {
  if (!isCalendarDate(date)) {
    return 'Choose a date.';
  }
  if (date > today) {
    return 'The date can’t be in the future.';
  }
  if (date < fellowship.start) {
    return `The date is before your fellowship’s start, ${formatDate(fellowship.start)}.`;
  }
  if (date > fellowship.lastDate) {
    return `The date is after your fellowship’s end, ${formatDate(fellowship.lastDate)}.`;
  }
  return undefined;
}

/**
 * Returns error messages by field name; an empty object means that `values` is valid.
 * `acceptedValues` are the stored fields of an edited case. They stay valid after the fellowship's dates move or a
 * rule becomes stricter.
 */
export function validateCase(values, {fellowship, today, acceptedValues = {}}) {
  const isChanged = (field) => values[field] !== acceptedValues[field];
  const textErrors = FREE_TEXT_FIELDS.filter((field) => values[field] && isChanged(field)).map((field) => [
    field,
    validateFreeText(values[field], MAX_LENGTHS[field]),
  ]);
  const errors = {
    ...Object.fromEntries(textErrors),
    surgeryDate: isChanged('surgeryDate') && validateRecordDate(values.surgeryDate, fellowship, today),
    note: values.isFeedbackRequested ? validateFreeText(values.note, MAX_LENGTHS.note) : undefined,
  };
  for (const field of listEmptyFields(values)) {
    errors[field] = `${CASE_FIELDS[field].label} is required.`;
  }
  return Object.fromEntries(Object.entries(errors).filter(([, message]) => message));
}
