import {MAX_ACTIVITY_TEXT_LENGTH} from '../activities/activities';
import {CASE_FIELDS, FREE_TEXT_FIELDS} from '../cases/caseFields';
import {listEmptyFields, MAX_LENGTHS, validateRecordDate} from '../cases/caseValidation';
import {memoizeByArgument, pickFields} from '../collections';
import {findRowActivity, isTreatmentType} from './matching/activities';
import {resolveGroup} from './matching/match';
import {describeMissingDate, findRowError, parseCount, validateImportedText} from './rowErrors';
import {quoteCell} from './textKeys';

/**
 * A row after validation. If `errors` is empty, the row stands for `count` records: activities if it has `activity`,
 * and otherwise cases with the form `values`. `options` hold the labels of the values.
 *
 * @typedef {object} CheckedRow
 * @property {string} key
 * @property {object} source The row of analyzeTable.
 * @property {object} values
 * @property {Record<string, ?import('./matching/match').Option>} options
 * @property {{type: string, laserType: ?string}} [activity]
 * @property {number} count
 * @property {Record<string, string>} errors
 */

const ACTIVITY_TEXT_FIELDS = ['title', 'venue'];
/** The fields that the user can correct in a row. */
export const ROW_FIELDS = {
  ...CASE_FIELDS,
  title: {label: 'Title', maxLength: MAX_ACTIVITY_TEXT_LENGTH},
  venue: {label: 'Venue', maxLength: MAX_ACTIVITY_TEXT_LENGTH},
};
/** The record is complete without these, so the user can drop those that are invalid. */
export const NOTE_FIELDS = ['privateNote', ...ACTIVITY_TEXT_FIELDS];

function buildValues({cells, date, eye}, options) {
  const values = {
    ...pickFields(cells, ['diagnosis', 'patientCode', ...ACTIVITY_TEXT_FIELDS]),
    surgeryDate: date,
    stepKeys: options.procedureId?.stepKeys ?? [],
    attendingName: cells.attending,
    eye,
    complicationKeys: [],
    privateNote: cells.note,
  };
  for (const field of Object.keys(options)) {
    values[field] = options[field]?.value ?? null;
  }
  return values;
}

function describeEmptyField(field, row, choices) {
  const {label} = CASE_FIELDS[field];
  const group = row.groups[field];
  if (!group?.text) {
    return `${label} is required.`;
  }
  return `${label} ${quoteCell(group.text)} ${group.key in choices ? 'is skipped' : 'isn’t matched'}.`;
}

/**
 * Returns `checkRow(row)`, which validates a row of analyzeTable and returns a CheckedRow. `choices` are options by
 * group key. `rowEdits` are `{options, isExcluded}` by row key, and take precedence.
 */
export function createRowChecker({choices, rowEdits, dropsInvalidNotes}, {fellowship, today}) {
  const validateDate = memoizeByArgument((date) => validateRecordDate(date, fellowship, today));
  const getTextValidator = memoizeByArgument((field) =>
    memoizeByArgument((text) => validateImportedText(text, ROW_FIELDS[field])),
  );

  function listErrors(row, {values, options, activity}) {
    // A row without a date is often a heading or a total, so its other empty cells get no error message.
    if (!values.surgeryDate) {
      return [['surgeryDate', describeMissingDate(row)]];
    }
    const hasRole = !activity || (isTreatmentType(activity.type) && Boolean(row.cells.role));
    const emptyFields = listEmptyFields(values).filter((field) => !activity || (field === 'role' && hasRole));
    const textFields = (activity ? ACTIVITY_TEXT_FIELDS : FREE_TEXT_FIELDS).filter((field) => values[field]);
    const newName = options.procedureId?.isNew && options.procedureId.procedure.name;
    const isAssistedActivity = activity && hasRole && values.role === 'assisting';
    return [
      ...emptyFields.map((field) => [field, describeEmptyField(field, row, choices)]),
      ...textFields.map((field) => [field, getTextValidator(field)(values[field])]),
      ['surgeryDate', validateDate(values.surgeryDate)],
      [
        'procedureId',
        newName && validateImportedText(newName, {label: 'Procedure', maxLength: MAX_LENGTHS.procedureName}),
      ],
      [
        'procedureId',
        isAssistedActivity && 'An activity counts as primary. Choose a procedure to import this as assisting.',
      ],
    ].filter(([, message]) => message);
  }

  return function checkRow(row) {
    const edit = rowEdits[row.key];
    const options = {};
    for (const group of Object.values(row.groups)) {
      options[group.field] = resolveGroup(group, choices);
    }
    Object.assign(options, edit?.options);
    const values = buildValues(row, options);
    for (const field of dropsInvalidNotes ? NOTE_FIELDS : []) {
      values[field] = getTextValidator(field)(values[field]) ? '' : values[field];
    }
    const count = parseCount(row.cells, options.procedureId);
    const activity = findRowActivity({cells: row.cells, operation: options.procedureId, role: values.role, count});
    const rowError = edit?.isExcluded ? 'You left this row out.' : findRowError(row);
    const errors = rowError ? {row: rowError} : Object.fromEntries(listErrors(row, {values, options, activity}));
    return {key: row.key, source: row, values, options, activity, count, errors};
  };
}
