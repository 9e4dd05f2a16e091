import {groupItems} from '../collections';
import {COMPLICATION_LABELS} from '../text/labels';
import {countBothRoles} from './logSummary';

function countKinds(cases) {
  const keysByKind = groupItems(
    cases.flatMap((record) => record.complicationKeys),
    (key) => key,
  );
  return Array.from(keysByKind, ([key, keys]) => ({label: COMPLICATION_LABELS[key], count: keys.length})).sort(
    (first, second) => second.count - first.count,
  );
}

/**
 * Returns a row for each of `groups`, the case mix of `cases`, that has a complication. `affectedCount` counts cases,
 * and `kinds` are `{label, count}`, most frequent first.
 */
export function summarizeComplications(cases, getProcedure, groups) {
  const affectedCases = groupItems(
    cases.filter((record) => record.complicationKeys.length > 0),
    (record) => getProcedure(record.procedureId).group,
  );
  return groups
    .filter(({key}) => affectedCases.has(key))
    .map((group) => ({
      key: group.key,
      name: group.name,
      caseCount: countBothRoles(group),
      affectedCount: affectedCases.get(group.key).length,
      kinds: countKinds(affectedCases.get(group.key)),
    }));
}
