// The eye and the complications.
import {formatFieldValue} from '../../cases/caseFields';
import {readTerms} from '../../operations/readTerms';
import {EYE_LABELS, listOptions} from '../../text/labels';
import {isPlaceholder} from '../cells';
import {getPhrase} from '../textKeys';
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
const NO_COMPLICATION = /^(no|none|nil|without|uncomplicated|uneventful)\b/;

export const EYE_OPTIONS = [...listOptions(EYE_LABELS), {value: null, label: 'Not recorded'}];

/** Returns the option for the `keys` of a list field. */
export const toListOption = (field, keys) => ({value: keys, label: formatFieldValue(field, keys) || 'None'});

/** Returns a match for the text of an eye column, or undefined if it is blank. */
export function matchEye(text) {
  if (isPlaceholder(text)) {
    return undefined;
  }
  const {eye} = readTerms(text);
  const option = EYE_OPTIONS.find(({value}) => value === eye);
  return eye ? buildCertainMatch(option) : buildSuggestedMatch([option]);
}

/** Returns a match for the text of a complications column, or undefined if it is blank. The text is never stored. */
export function matchComplications(text) {
  if (isPlaceholder(text)) {
    return undefined;
  }
  const phrases = text
    .replace(/\bw\/o(ut)?\b/gi, 'without')
    .replace(/\bn\/a\b/gi, 'none')
    .split(/[;,/+]|\b(?:and|but)\b/i)
    .map(getPhrase)
    .filter((phrase) => phrase && !NO_COMPLICATION.test(phrase));
  const keys = phrases.map((phrase) =>
    Object.keys(COMPLICATION_PATTERNS).find((key) => COMPLICATION_PATTERNS[key].test(phrase)),
  );
  const option = toListOption('complicationKeys', [...new Set(keys.map((key) => key ?? 'other'))]);
  // No count depends on a complication, so an unlisted one is "Other complication" without a question.
  return buildCertainMatch(option);
}
