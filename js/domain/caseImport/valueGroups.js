import {CASE_FIELD_NAMES} from '../cases/caseFields';
import {describeOperationCells} from './cells';
import {findRowActivity, isTreatmentType} from './matching/activities';
import {matchAttendingName} from './matching/attendings';
import {matchComplications} from './matching/complications';
import {matchEye} from './matching/details';
import {matchDiagnosis} from './matching/diagnoses';
import {matchLocation} from './matching/locations';
import {buildOpenMatch, resolveGroup} from './matching/match';
import {matchOperation} from './matching/operations';
import {matchRole} from './matching/roles';
import {findRowError, parseCount} from './rowErrors';
import {getTextKey} from './textKeys';

/**
 * The rows whose cells mean the same for a `field`. `text` and `cells` are those of the first row, and `text` is empty
 * for blank cells or a missing column.
 *
 * @typedef {import('./matching/match').Match & {key: string, field: string, text: string, cells: object, rowCount: number}} ValueGroup
 */

/** A field whose `match` returns undefined is imported as written. `getInputKey` covers every cell that `match` reads. */
const FIELD_MATCHERS = {
  procedureId: {
    getText: describeOperationCells,
    getInputKey: ({procedure, steps, cpt, diagnosis, category, count}) =>
      [procedure, steps, cpt, diagnosis, category, Boolean(count)].join('\n'),
    match: (_text, context, cells) => matchOperation(cells, context),
  },
  diagnosis: {getText: (cells) => cells.diagnosis, match: matchDiagnosis},
  role: {getText: (cells) => cells.role, match: matchRole},
  locationId: {getText: (cells) => cells.location, match: (text, {locations}) => matchLocation(text, locations)},
  attendingName: {
    getText: (cells) => cells.attending,
    match: (text, context) =>
      context.isExport && text ? undefined : matchAttendingName(text, context.attendings, context),
  },
  surgeryDate: {getText: () => '', match: (_text, {hasDateColumn}) => (hasDateColumn ? undefined : buildOpenMatch())},
  eye: {getText: (cells) => cells.eye, match: matchEye},
  complicationKeys: {getText: (cells) => cells.complications, match: matchComplications},
};
const FIELDS = Object.keys(FIELD_MATCHERS);

/** An invalid row, such as a note or a total, raises no question. An activity has fewer fields. */
function listAskedFields(row, groups, {hasDateColumn}) {
  if (findRowError(row) || (hasDateColumn && !row.date)) {
    return [];
  }
  const {cells} = row;
  const operation = resolveGroup(groups.procedureId, {});
  const role = resolveGroup(groups.role, {})?.value;
  const activity = findRowActivity({cells, operation, role, count: parseCount(cells, operation)});
  if (!activity) {
    return FIELDS;
  }
  return ['procedureId', 'surgeryDate', ...(cells.role && isTreatmentType(activity.type) ? ['role'] : [])];
}

/** `addRow(row)` returns the row with its `groups` by field, and with the `eye` that its wording names. */
export function createValueGrouper(context) {
  const groupsByKey = new Map();
  const matchesByField = Object.fromEntries(FIELDS.map((field) => [field, new Map()]));

  function matchCells(field, cells) {
    const text = FIELD_MATCHERS[field].getText(cells);
    const match = FIELD_MATCHERS[field].match(text, context, cells);
    if (!match) {
      return {};
    }
    const key = `${field}\n${match.groupKey ?? getTextKey(text)}`;
    if (!groupsByKey.has(key)) {
      groupsByKey.set(key, {...match, key, field, text, cells, rowCount: 0});
    }
    return {group: groupsByKey.get(key), eye: match.eye};
  }

  function getMatch(field, cells) {
    const {getText, getInputKey = getText} = FIELD_MATCHERS[field];
    const matches = matchesByField[field];
    const inputKey = getInputKey(cells);
    if (!matches.has(inputKey)) {
      matches.set(inputKey, matchCells(field, cells));
    }
    return matches.get(inputKey);
  }

  function addRow(row) {
    const groups = {};
    let eye = null;
    for (const field of FIELDS) {
      const match = getMatch(field, row.cells);
      eye ??= match.eye ?? null;
      if (match.group) {
        groups[field] = match.group;
      }
    }
    for (const field of listAskedFields(row, groups, context).filter((name) => name in groups)) {
      groups[field].rowCount += row.rowNumbers.length;
    }
    return {...row, groups, eye};
  }

  const getFieldIndex = ({field}) => CASE_FIELD_NAMES.indexOf(field);
  const listGroups = () =>
    [...groupsByKey.values()]
      .filter(({rowCount}) => rowCount > 0)
      .sort((first, second) => getFieldIndex(first) - getFieldIndex(second) || second.rowCount - first.rowCount);
  return {addRow, listGroups};
}
