// Classifies the gaps that the pace formula flags by priority.
import {formatNumber} from '../text/formatting';

export const MINOR_GAPS_NOTE =
  'A gap is minor if it is under one case, in diagnostics or scholarly work, or on a minimum that assisting cases already meet.';

/** Only activities credit these requirements, and none of them is a procedure. */
const ACTIVITY_ONLY_KEYS = ['diagnostic', 'didactic', 'conference', 'presentation', 'publication'];

export const isActivityOnly = ({key}) => ACTIVITY_ONLY_KEYS.includes(key);

/** A gap of at least one whole case in a procedure whose minimum is not met. */
export const isSurgicalGap = (progress) =>
  !isActivityOnly(progress) && !progress.isMet && progress.expectedCount - progress.primaryCount >= 1;

/** Divides the requirements that are behind pace into two lists, each with the largest gap first. */
export function classifyGaps(progressList) {
  const gaps = progressList.filter(({paceGap}) => paceGap > 0).sort((first, second) => second.paceGap - first.paceGap);
  return {surgicalGaps: gaps.filter(isSurgicalGap), minorGaps: gaps.filter((gap) => !isSurgicalGap(gap))};
}

/** "Scleral buckle and 2 more". */
export function describeGaps([firstGap, ...otherGaps]) {
  return otherGaps.length > 0 ? `${firstGap.label} and ${otherGaps.length} more` : firstGap.label;
}

/** "22 behind pace". If the requirement's count includes assisting cases, it names the count that pace uses. */
export function describePaceGap({paceGap, count, primaryCount}) {
  return `${formatNumber(paceGap)} behind ${primaryCount < count ? 'as primary' : 'pace'}`;
}
