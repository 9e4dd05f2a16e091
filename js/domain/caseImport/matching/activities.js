import {ACTIVITY_LABELS} from '../../activities/activities';
import {getPhrase} from '../textKeys';

// In order of precedence: a poster at a meeting is a presentation, and a case conference is a didactic.
const ACTIVITY_NAMES = {
  publication: 'publication|paper|manuscript|article|case report|book chapter|chapter',
  presentation: '(oral |poster |podium |case )?presentation|poster|podium|talk|presented',
  didactic:
    'didactic|lecture|journal club|grand rounds|(case|imaging|fa|surgical|retina) conference|m m|wet ?lab|seminar',
  conference: 'conference|(annual )?meeting|congress|symposium|course',
  diagnostic: 'diagnostic|fa|ffa|ivfa|icga|oct|octa|erg|[ab] ?scan|ultrasound|ubm|(fluorescein |icg )?angiogra(m|phy)',
  laser: '(other )?laser',
  injection: 'injection',
};
const PATTERNS = Object.entries(ACTIVITY_NAMES).map(([type, names]) => ({
  type,
  exact: new RegExp(`^(${names})s?$`),
  partial: new RegExp(`\\b(${names})s?\\b`),
}));
const LASER_TYPES = {
  'Laser retinopexy': 'retinopexy',
  'Barrier laser for RD': 'barrier',
  PRP: 'prp',
  'Focal laser': 'focal',
  'ROP laser': 'rop',
  PDT: 'pdt',
};

/** These are both activity types and procedure categories. */
export const isTreatmentType = (type) => type === 'injection' || type === 'laser';

export const toActivityOption = (type) => ({
  value: `activity/${type}`,
  label: ACTIVITY_LABELS[type],
  description: 'Activity',
  activityType: type,
});

/** Returns `{type, isExact}` for the activity that `text` names, or undefined. `isExact` means it names nothing else. */
export function findActivityType(text) {
  const phrase = getPhrase(text);
  const match = PATTERNS.find(({partial}) => partial.test(phrase));
  return match && {type: match.type, isExact: match.exact.test(phrase)};
}

/**
 * Returns `{type, laserType}` if a row is imported as activities, and otherwise undefined. An injection or laser is a
 * case if its row describes one. It is also a case if it was assisted, because activities count as primary.
 */
export function findRowActivity({cells, operation, role, count}) {
  if (operation?.activityType) {
    const isOtherLaser = operation.activityType === 'laser' && getPhrase(cells.procedure) === 'other laser';
    return {type: operation.activityType, laserType: isOtherLaser ? 'other' : null};
  }
  const isCase = role === 'assisting' || (count === 1 && Boolean(cells.attending));
  if (!operation || !isTreatmentType(operation.procedure.category) || (cells.role && isCase)) {
    return undefined;
  }
  const {category, name, custom} = operation.procedure;
  return {type: category, laserType: custom ? null : (LASER_TYPES[name] ?? null)};
}
