import {CASE_ROLE_LABELS, listOptions} from '../../text/labels';
import {getPhrase} from '../textKeys';
import {buildCertainMatch, buildOpenMatch, buildSuggestedMatch} from './match';

// They include the words of ACGME, eLogbook (S-TS, S-TU) and EyeLogbook (P, PS), where a supervised trainee operates.
const CERTAIN_PATTERNS = {
  primary:
    /^((primary|main|lead|first|1st|operating)( surgeon)?|surgeon( (chief|junior|fellow))?|prim|p|ps|s ?t[su]|performed( (independently|unsupervised|supervised|(under|with) supervision))?|supervised trainer (un)?scrubbed.*)$/,
  assisting: /^(((first|second|1st|2nd|surgical) )?(assist(ing|ant|ed)?|asst)( surgeon)?|secondary( surgeon)?)$/,
};
// "S" is omitted, because it can mean surgeon or secondary.
const LIKELY_PATTERNS = {
  assisting: /^(a|2|2nd|n|no|false|0|sj|t)$|assist|\b(part|partial|teaching|training|supervising|junior)\b/,
  primary: /^(1|y|yes|true|x)$|\b(primary|performed|independent)\b/,
};
// "PS - Performed supervised".
const CODE_PREFIX = /^(p|ps|a|s t[su]) (?=\w{4})/;

/** @returns {import('./match').Match} */
export function matchRole(text) {
  const phrase = getPhrase(text).replace(CODE_PREFIX, '');
  const options = listOptions(CASE_ROLE_LABELS);
  const findOption = (patterns) => {
    const role = Object.keys(patterns).find((key) => patterns[key].test(phrase));
    return options.find(({value}) => value === role);
  };
  const [certain, likely] = [findOption(CERTAIN_PATTERNS), findOption(LIKELY_PATTERNS)];
  if (certain) {
    return buildCertainMatch(certain);
  }
  return likely ? buildSuggestedMatch([likely]) : buildOpenMatch();
}
