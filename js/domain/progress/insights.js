// A program's figures for a date range, from each fellow's grouped counts.
import {groupItems} from '../collections';
import {countBothRoles, sortByCaseCount, sumByGroup, sumRoleCounts} from './logSummary';

/** "68%". A share between 0% and 100% is never rounded to either, and a `total` of 0 has no share. */
export function formatShare(count, total) {
  if (total === 0) {
    return '–';
  }
  const percent = Math.round((100 * count) / total);
  if (percent === 0 && count > 0) {
    return '<1%';
  }
  return percent === 100 && count < total ? '>99%' : `${percent}%`;
}

export const formatPrimaryShare = (roleCounts) => formatShare(roleCounts.primary, countBothRoles(roleCounts));

/** Sums the `rows` of each key, largest first. Of several spellings, the one that sorts first is the name. */
function mergeRows(rows, getKey) {
  const groups = groupItems(rows, getKey);
  return sortByCaseCount(
    Array.from(groups, ([key, group]) => ({
      key,
      name: group.map((row) => row.name).sort()[0],
      ...sumRoleCounts(group),
    })),
  );
}

/**
 * Each list of the result has rows of `{key, name, primary, assisting}`, and each list sums to `cases`.
 * A fellow's `attendingCaseCounts` are in the order of `attendings`.
 *
 * @param {import('../../api/types').Schemas['FellowPeriod'][]} logs
 */
export function computeInsights(logs) {
  const procedureCounts = logs.flatMap(({period}) => period.procedureCounts);
  const attendingCounts = logs.flatMap(({period}) => period.attendingCounts);
  const attendings = mergeRows(attendingCounts, (row) => row.key);

  function buildFellowRow({fellow, period}) {
    const caseCountsByKey = new Map(period.attendingCounts.map((row) => [row.key, countBothRoles(row)]));
    return {
      key: fellow.id,
      name: fellow.name,
      ...sumRoleCounts(period.procedureCounts),
      attendingCaseCounts: attendings.map(({key}) => caseCountsByKey.get(key) ?? 0),
    };
  }

  return {
    cases: sumRoleCounts(procedureCounts),
    groups: sumByGroup(procedureCounts),
    procedures: mergeRows(procedureCounts, (row) => row.procedureId),
    attendings,
    fellows: logs.map(buildFellowRow),
  };
}
