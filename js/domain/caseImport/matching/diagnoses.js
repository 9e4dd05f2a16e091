import {CASE_FIELDS} from '../../cases/caseFields';
import {containsIdentifier} from '../../text/deidentification';
import {buildSuggestedMatch, toTextOption} from './match';

const {maxLength: MAX_LENGTH} = CASE_FIELDS.diagnosis;
// Longer text is not a diagnosis, and is left for validation to refuse.
const MAX_SOURCE_LENGTH = 2000;
const ABBREVIATIONS = [
  [/,? (of )?((right|left|unspecified) eye|bilateral|(initial|subsequent) encounter)\b/gi, ''],
  [/ ?\((HCC|CMS[-/]HCC)\)/g, ''],
  [/type ([12]) diabetes( mellitus)?/gi, 'T$1DM'],
  [/non-?proliferative diabetic retinopathy/gi, 'NPDR'],
  [/proliferative diabetic retinopathy/gi, 'PDR'],
  [/proliferative vitreo-?retinopathy/gi, 'PVR'],
  [/traction(al)? retinal detachment/gi, 'TRD'],
  [/rhegmatogenous retinal detachment/gi, 'RRD'],
  [/retinal detachment/gi, 'RD'],
  [/vitreous ha?emorrhage/gi, 'VH'],
  [/age-related macular degeneration/gi, 'AMD'],
  [/choroidal neovasculari[sz]ation/gi, 'CNV'],
  [/epiretinal membrane/gi, 'ERM'],
  [/intraocular lens/gi, 'IOL'],
];

/** Abbreviates `diagnosis`, and then cuts it after the last word that fits. */
function shortenDiagnosis(diagnosis) {
  const text = ABBREVIATIONS.reduce(
    (result, [pattern, abbreviation]) => result.replace(pattern, abbreviation),
    diagnosis,
  );
  return text.length <= MAX_LENGTH ? text : `${text.slice(0, MAX_LENGTH).replace(/[\s,;]+\S*$|.$/, '')}…`;
}

/** Returns a match for a blank or long diagnosis. Any other is imported as written, and has none. */
export function matchDiagnosis(text) {
  if (!text) {
    return buildSuggestedMatch([toTextOption('Not recorded')]);
  }
  if (text.length <= MAX_LENGTH || text.length > MAX_SOURCE_LENGTH || containsIdentifier(text)) {
    return undefined;
  }
  const shortText = shortenDiagnosis(text);
  return {
    ...buildSuggestedMatch([toTextOption(shortText)], `Shortened to fit ${MAX_LENGTH} characters`),
    groupKey: shortText,
  };
}
