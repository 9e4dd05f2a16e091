import {isPlaceholder} from '../cells';
import {getPhrase} from '../textKeys';
import {toListOption} from './details';
import {buildCertainMatch, buildSuggestedMatch} from './match';

// The first pattern that matches applies, so "capsule tear" is not a retinal tear.
const COMPLICATION_PATTERNS = {
  capsule_rupture: /\b(pcr|pc (tear|rent|rupture)|capsul(e|ar) (rupture|tear|rent|break))/,
  lens_touch: /\blens (touch|trauma|damage|nick)/,
  retinal_touch: /\b(retinal?|macular?) (touch|trauma)/,
  iatrogenic_tear: /\b(tear|break|iatrogenic hole)/,
  choroidal_hemorrhage: /choroidal (ha?em|bleed)|\bsch\b/,
  retinal_hemorrhage: /retinal (ha?em|bleed)/,
  dropped_lens_fragment: /\bdropped (lens|nucleus|fragment)/,
  misplaced_infusion: /\binfusion\b/,
  other: /^other( complication)?$/,
};
const CLAUSE_SEPARATOR = /;|\b(?:but|except)\b/i;
const ITEM_SEPARATOR = /[,+]|\band\b/i;
// A slash beside a single character belongs to an abbreviation, such as "s/p" or "2/2".
const LIST_SLASH = /(?<!\b\w)\/(?!\w\b)/;
// What follows describes the complication, and can name another one.
const DETAIL_SEPARATOR = /\bwith\b|\b\w\/(?:\w\b)?/i;
// Within an item, a negation covers the rest of its sentence, as in "no tear/break".
const NEGATED_TEXT = /\b(?:otherwise )?(?:no|none|nil|n\/a|without|w\/o(?:ut)?|uncomplicated|uneventful)\b[^.]*/i;

function findKey(text) {
  const phrase = getPhrase(text);
  return Object.keys(COMPLICATION_PATTERNS).find((key) => COMPLICATION_PATTERNS[key].test(phrase));
}

/** No requirement depends on a complication, so an unlisted one is "Other complication" without a question. */
function listFindingKeys(finding) {
  const keys = finding.split(DETAIL_SEPARATOR).map(findKey).filter(Boolean);
  return keys.length > 0 ? keys : ['other'];
}

const listTextKeys = (text) => text.split(LIST_SLASH).filter(getPhrase).flatMap(listFindingKeys);

const listKeysAfterNegation = (item) => item.split(NEGATED_TEXT).slice(1).flatMap(listTextKeys);

/** An unlisted sentence after a negation is taken as a remark, as in "No complications. Discharged home." */
function listItemKeys(item) {
  const [leadingText] = item.split(NEGATED_TEXT);
  return [...listTextKeys(leadingText), ...listKeysAfterNegation(item).filter((key) => key !== 'other')];
}

const hasRemark = (item) => listKeysAfterNegation(item).includes('other');

/** "No tear, break or hemorrhage" negates its whole list, and "no tear, lens touch" may not. */
function hasUnclearNegation(items) {
  const negatedIndex = items.findIndex((item) => NEGATED_TEXT.test(item));
  return negatedIndex >= 0 && items.slice(negatedIndex + 1).flatMap(listItemKeys).length > 0;
}

/** Returns a match for the text of a complications column, or undefined if it is blank. The text is never stored. */
export function matchComplications(text) {
  if (isPlaceholder(text)) {
    return undefined;
  }
  const clauses = text.split(CLAUSE_SEPARATOR).map((clause) => clause.split(ITEM_SEPARATOR));
  const option = toListOption('complicationKeys', [...new Set(clauses.flat().flatMap(listItemKeys))]);
  return clauses.some(hasUnclearNegation) || clauses.flat().some(hasRemark)
    ? buildSuggestedMatch([option], 'It isn’t clear how much of this is a complication.')
    : buildCertainMatch(option);
}
