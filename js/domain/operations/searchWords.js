// What a case can be found by. Each function returns distinct folded words and phrases.
import {foldText} from '../text/text';
import {listSpellings} from './lexicon';
import {readDiagnosis} from './parseOperation';
import {STEPS} from './steps';
import {listProcedureTerms} from './vocabulary/procedureTerms';

// Numbers that the catalog does not show for these procedures and steps.
const CPT_CODES_BY_TERM = {
  oil_removal: '67121',
  lensectomy: '66850',
  secondary_iol: '66985',
  iol_exchange: '66986',
  phaco_iol: '66984',
};
// The later spellings of a finding include related diseases, which are not its synonyms.
const FINDING_SYNONYM_COUNTS = {
  detachment: 4,
  epiretinal_membrane: 4,
  macular_hole: 4,
  traction_detachment: 3,
  uveitis: 1,
  tumor: 0,
  pressure_disorder: 0,
  other_finding: 0,
  dislocated_iol: 1,
};
const DEFAULT_SYNONYM_COUNT = 2;

const listDistinctWords = (words) => [...new Set(words.filter(Boolean).map(foldText))];
const listTermWords = (term) => [...listSpellings(term), CPT_CODES_BY_TERM[term]];

export function listProcedureSearchWords(procedure) {
  return listDistinctWords([
    procedure.name,
    procedure.cptCode,
    ...listProcedureTerms(procedure).flatMap(listTermWords),
  ]);
}

export function listStepSearchWords(stepKey) {
  return listDistinctWords([STEPS[stepKey]?.label, STEPS[stepKey]?.abbreviation, ...listTermWords(stepKey)]);
}

export function listDiagnosisSearchWords(diagnosis) {
  const listSynonyms = (term) => listSpellings(term).slice(0, FINDING_SYNONYM_COUNTS[term] ?? DEFAULT_SYNONYM_COUNT);
  return listDistinctWords([diagnosis, ...readDiagnosis(diagnosis).findings.flatMap(listSynonyms)]);
}
