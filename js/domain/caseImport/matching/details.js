import {formatFieldValue} from '../../cases/caseFields';
import {readTerms} from '../../operations/readTerms';
import {EYE_LABELS, listOptions} from '../../text/labels';
import {isPlaceholder} from '../cells';
import {buildCertainMatch, buildSuggestedMatch} from './match';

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
