// The role and fellowship dates in the cells of a pasted roster.
import moment from 'moment';
import {getFellowshipClasses} from '../progress/fellowshipClasses';

const DATE_FORMATS = ['YYYY-MM-DD', 'M/D/YYYY', 'MM/DD/YYYY', 'M/D/YY', 'MM/DD/YY', 'MMM D, YYYY', 'MMMM D, YYYY'];
const YEAR_RANGE = /\b(20\d\d) ?[-–] ?(?:20)?(\d\d)(?![\d-])/;
const CLASS_PATTERNS = {
  firstYear: /\b(?:(?:1st|first)[- ]year|year 1|f1|junior)\b/i,
  secondYear: /\b(?:(?:2nd|second)[- ]year|year 2|f2|senior)\b/i,
  incoming: /\bincoming\b/i,
};
const ROLE_QUALIFIERS = /\b(?:retina|vitreoretinal|surgical|surgery|associate|assistant|program|fellowship)\b/gi;
// A whole cell must match, so that "Jane Fellow" is a name and "Medical director" grants nothing.
const ROLE_PATTERNS = {
  fellow: /^fellow$/i,
  attending: /^(?:attending(?: surgeon| physician)?|faculty|professor|consultant)$/i,
  coordinator: /^(?:coordinator|administrator)$/i,
};
const DIRECTOR_PATTERN = /^(?:(?:associate |assistant )?(?:program |fellowship )+)?director$/i;

/** Returns the role that `cell` names, or undefined. */
export function parseRole(cell) {
  if (DIRECTOR_PATTERN.test(cell)) {
    return 'director';
  }
  const word = [ROLE_QUALIFIERS, YEAR_RANGE, ...Object.values(CLASS_PATTERNS), /[(),-]/g]
    .reduce((text, pattern) => text.replace(pattern, ''), cell)
    .trim();
  return Object.keys(ROLE_PATTERNS).find((role) => ROLE_PATTERNS[role].test(word));
}

/** Returns the date in `cell`, or null. */
export function parseRosterDate(cell) {
  const date = moment(cell, DATE_FORMATS, true);
  return date.isValid() ? date.format('YYYY-MM-DD') : null;
}

/** Returns the `{start, end}` of the class that `text` names, such as "2nd year" or "2026–28", or of the first year. */
export function parseClass(text, today) {
  const years = text.match(YEAR_RANGE);
  if (years) {
    return {start: `${years[1]}-07-01`, end: `20${years[2]}-06-30`};
  }
  const className = Object.keys(CLASS_PATTERNS).find((name) => CLASS_PATTERNS[name].test(text));
  return getFellowshipClasses(today)[className ?? 'firstYear'];
}
