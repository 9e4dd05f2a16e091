import {formatDate} from '../text/formatting';

/** Returns a warning if new fellowship dates leave out cases of `member`, who is a ProgramMember. */
export function describeExcludedCases(member, {fellowshipStart, fellowshipEnd}) {
  const {firstCaseDate, lastCaseDate} = member;
  const exclusions = [
    fellowshipStart !== member.fellowshipStart &&
      firstCaseDate < fellowshipStart &&
      `Their first case, on ${formatDate(firstCaseDate)}, is before this start.`,
    fellowshipEnd !== member.fellowshipEnd &&
      lastCaseDate > fellowshipEnd &&
      `Their latest case, on ${formatDate(lastCaseDate)}, is after this end.`,
  ].filter(Boolean);
  if (exclusions.length === 0) {
    return undefined;
  }
  return `${exclusions.join(' ')} Logged cases stay, but they can’t add one outside these dates, and their pace and averages will change.`;
}
