import {getAcademicYearStart} from '../calendar/dateRanges';
import {parseDate} from '../calendar/dates';

const FELLOWSHIP_YEAR_COUNT = 2;

function buildClass(startYear) {
  const endYear = startYear + FELLOWSHIP_YEAR_COUNT;
  return {label: `${startYear}–${String(endYear).slice(2)}`, start: `${startYear}-07-01`, end: `${endYear}-06-30`};
}

/** Returns the usual dates, July 1 to June 30 two years later, of each class as of `today`. */
export function getFellowshipClasses(today) {
  const academicYear = parseDate(getAcademicYearStart(today)).year();
  return {
    secondYear: buildClass(academicYear - 1),
    firstYear: buildClass(academicYear),
    incoming: buildClass(academicYear + 1),
  };
}
