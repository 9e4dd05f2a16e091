import {isCalendarDate} from '../calendar/dates';
import {validateFreeText, validateLength} from '../text/deidentification';
import {formatDate} from '../text/formatting';

export const MAX_LENGTHS = {diagnosis: 80, attendingName: 80, patientCode: 12, note: 280, procedureName: 80};

/** The required fields in form order, which is also the order that Next follows. */
export const REQUIRED_FIELD_LABELS = {
  procedureId: 'Procedure',
  diagnosis: 'Diagnosis',
  role: 'Role',
  locationId: 'Location',
  attendingName: 'Attending',
  surgeryDate: 'Date',
};

export function listEmptyFields(values) {
  return Object.keys(REQUIRED_FIELD_LABELS).filter((field) => !values[field]?.trim());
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
 * `acceptedDate` is the current date of an edited case. It stays valid after the fellowship's dates move.
 */
export function validateCase(values, {fellowship, today, acceptedDate}) {
  const isDateAccepted = values.surgeryDate === acceptedDate;
  const errors = {
    diagnosis: validateFreeText(values.diagnosis ?? '', MAX_LENGTHS.diagnosis),
    attendingName: validateLength(values.attendingName ?? '', MAX_LENGTHS.attendingName),
    surgeryDate: isDateAccepted ? undefined : validateRecordDate(values.surgeryDate, fellowship, today),
    patientCode: validateFreeText(values.patientCode ?? '', MAX_LENGTHS.patientCode),
    note: values.isFeedbackRequested ? validateFreeText(values.note, MAX_LENGTHS.note) : undefined,
  };
  for (const field of listEmptyFields(values)) {
    errors[field] = `${REQUIRED_FIELD_LABELS[field]} is required.`;
  }
  return Object.fromEntries(Object.entries(errors).filter(([, message]) => message));
}
