const RECENT_CASE_COUNT = 20;

/**
 * Returns the 20 most recently logged of `cases`, which are sorted by surgery date, latest first. The `loggedAt` of an
 * imported case, or one after the timestamp `now`, does not tell when the fellow logged it, so its surgery date counts.
 */
export function listRecentCases(cases, now) {
  const getRank = ({importBatchId, loggedAt, surgeryDate}) =>
    importBatchId || loggedAt > now ? surgeryDate : loggedAt;
  // Few of the older surgeries outrank one of the latest, so a large log is not sorted.
  const [lowestRank] = cases.slice(0, RECENT_CASE_COUNT).map(getRank).sort();
  return cases
    .filter((record) => getRank(record) >= lowestRank)
    .sort((first, second) => Date.parse(getRank(second)) - Date.parse(getRank(first)))
    .slice(0, RECENT_CASE_COUNT);
}
