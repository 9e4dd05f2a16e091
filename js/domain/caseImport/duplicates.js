import {memoizeByArgument} from '../collections';
import {matchAttending, normalizeName} from '../text/attendingNames';
import {getTextKey} from './textKeys';

/** Removes one occurrence of `code` from the Map `codeCounts`, and returns whether it had one. */
function takeCode(codeCounts, code) {
  const count = codeCounts.get(code) ?? 0;
  if (count > 1) {
    codeCounts.set(code, count - 1);
  } else {
    codeCounts.delete(code);
  }
  return count > 0;
}

/**
 * Returns the Set of valid `rows` that the log already holds. Each logged case accounts for one row, so two identical
 * rows are two cases. A patient code that only one side has does not make a different case.
 */
export function findDuplicateRows(rows, {cases, getProcedure, attendings}) {
  const getCachedTextKey = memoizeByArgument(getTextKey);
  const getAttendingKey = memoizeByArgument((name) => matchAttending(name, attendings)?.id ?? normalizeName(name));
  // Procedures compare by name, because a removed custom procedure would be created again with another id.
  const getCaseKey = ({surgeryDate, role, locationId, diagnosis, attendingName}, procedureName) =>
    [
      surgeryDate,
      role,
      locationId,
      getCachedTextKey(procedureName),
      getCachedTextKey(diagnosis),
      getAttendingKey(attendingName),
    ].join('\n');

  const codeCountsByKey = new Map();
  for (const record of cases) {
    const key = getCaseKey(record, getProcedure(record.procedureId).name);
    const code = getCachedTextKey(record.patientCode ?? '');
    const codeCounts = codeCountsByKey.get(key) ?? new Map();
    codeCountsByKey.set(key, codeCounts.set(code, (codeCounts.get(code) ?? 0) + 1));
  }

  const duplicateRows = new Set();
  const inexactMatches = [];
  for (const row of rows) {
    const codeCounts = codeCountsByKey.get(getCaseKey(row.values, row.options.procedureId.label));
    if (codeCounts && takeCode(codeCounts, getCachedTextKey(row.values.patientCode))) {
      duplicateRows.add(row);
    } else if (codeCounts) {
      inexactMatches.push({row, codeCounts});
    }
  }
  for (const {row, codeCounts} of inexactMatches) {
    const loggedCode = row.values.patientCode ? '' : codeCounts.keys().next().value;
    if (takeCode(codeCounts, loggedCode)) {
      duplicateRows.add(row);
    }
  }
  return duplicateRows;
}
