import {sumBy} from '../collections';
import {isCaseCounted} from '../progress/requirements';

/** Returns one `{row, count}` for the `rows` that earn the same credit. */
function countRowsByCredit(rows) {
  const tallies = new Map();
  for (const row of rows) {
    const key = row.activity?.type ?? `${row.values.procedureId} ${row.values.stepKeys} ${row.values.role}`;
    tallies.set(key, {row, count: row.count + (tallies.get(key)?.count ?? 0)});
  }
  return [...tallies.values()];
}

/** Returns each of `requirements` with the `addedCount` that importing `rows` gives it. */
export function listRequirementChanges(requirements, rows) {
  const tallies = countRowsByCredit(rows);
  return requirements.map((requirement) => {
    const isCounted = ({row: {activity, values, options}}) =>
      activity ? activity.type === requirement.key : isCaseCounted(requirement, values, options.procedureId.procedure);
    return {...requirement, addedCount: sumBy(tallies.filter(isCounted), ({count}) => count)};
  });
}
