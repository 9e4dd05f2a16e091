import {parseOperation} from '../../operations/parseOperation';
import {readTerms} from '../../operations/readTerms';
import {BUCKLE_OPTIONAL_CPT_CODES} from '../../operations/vocabulary/cptCodes';
import {getOperationText} from '../cells';
import {extractCount} from '../countText';
import {quoteCell} from '../textKeys';
import {findActivityType, isTreatmentType, toActivityOption} from './activities';
import {matchExportedOperation} from './exportedOperations';
import {buildCertainMatch, buildSuggestedMatch} from './match';
import {addCount, getOptionKey, toOperationOption} from './operationOptions';

/** Converts the `candidates` of parseOperation to options. */
export function listOperationOptions(candidates, procedures) {
  return candidates.map(({procedureId, stepKeys}) =>
    toOperationOption(
      procedures.find(({id}) => id === procedureId),
      stepKeys,
    ),
  );
}

/** Returns whether only a CPT number that is the same with or without a buckle describes the operation. */
function mayOmitBuckle({text, cptText, isDescription}, [best]) {
  const hasCode = BUCKLE_OPTIONAL_CPT_CODES.some((code) => `${text} ${cptText}`.includes(code));
  const listsSteps = !isDescription && best?.stepKeys.length > 0 && /[a-z]{3}/i.test(text);
  return hasCode && Boolean(best) && !listsSteps && !best.requirementKeys.includes('scleral_buckle');
}

/** Two vitrectomies with the same credit, such as with focal or panretinal laser, raise no question. */
function differsOnlyInName({candidates, unknownTerms}) {
  const credits = new Set(candidates.map(({requirementKeys}) => requirementKeys.join()));
  return (
    unknownTerms.length === 0 &&
    candidates.length > 1 &&
    credits.size === 1 &&
    candidates[0].requirementKeys.includes('vitrectomy')
  );
}

function matchWording({text, cptText, diagnosis, category}, {procedures, hasCptDescriptions}) {
  const isDescription = hasCptDescriptions && Boolean(cptText);
  let result = parseOperation({text, cptText, diagnosis}, procedures);
  // A CPT description only restates its number, so an unknown term in it can be ignored.
  if (isDescription && !result.isCertain) {
    const resultByCode = parseOperation({cptText, diagnosis}, procedures);
    result = resultByCode.unknownTerms.length === 0 ? resultByCode : result;
  }
  const {candidates, isCertain, eye, unknownTerms} = result;
  const options = listOperationOptions(candidates, procedures);
  const details = {eye, mayOmitBuckle: mayOmitBuckle({text, cptText, isDescription}, candidates)};
  const categoryActivity = findActivityType(category);
  if (categoryActivity?.isExact && !(isTreatmentType(categoryActivity.type) ? options.length > 0 : isCertain)) {
    return buildCertainMatch(toActivityOption(categoryActivity.type));
  }
  if (isCertain || differsOnlyInName(result)) {
    return {...buildCertainMatch(...options), ...details};
  }
  const activity = cptText ? undefined : findActivityType(text);
  if (activity?.isExact) {
    return buildCertainMatch(toActivityOption(activity.type), ...options);
  }
  const isLikelyActivity =
    activity && (options.length === 0 || !['laser', 'injection', 'diagnostic'].includes(activity.type));
  const reason =
    unknownTerms.length > 0
      ? `Not understood: ${quoteCell(unknownTerms.join(', '))}`
      : options.length > 0 && 'Can be read in more than one way';
  return {
    ...buildSuggestedMatch(
      isLikelyActivity ? [toActivityOption(activity.type), ...options] : options,
      reason || undefined,
    ),
    ...details,
  };
}

/** A number in the wording can be a count, but "PPV x2" can also be a second vitrectomy. */
function addCountCandidates(match, count) {
  const [best, ...others] = match.candidates;
  if (!best || count < 2) {
    return match;
  }
  const counted = addCount(best, count);
  const type = best.activityType ?? best.procedure.category;
  if (type === 'injection' || best.activityType) {
    return {...match, candidates: [counted, best, ...others]};
  }
  const candidates = type === 'laser' ? [counted, best] : [best, counted];
  return {...match, ...buildSuggestedMatch([...candidates, ...others], match.reason ?? `${count} may be a count`)};
}

/**
 * Matches the operation in `cells`. The result also has the `eye` that they name, `mayOmitBuckle`, and a `groupKey`
 * that is the same for wordings that differ only in order, spelling, eye or an irrelevant diagnosis.
 *
 * @returns {import('./match').Match}
 */
export function matchOperation(cells, {procedures, isExport, hasCptDescriptions}) {
  const exportedMatch = isExport && matchExportedOperation(cells, procedures);
  if (exportedMatch) {
    return {...exportedMatch, groupKey: getOptionKey(exportedMatch.candidates[0])};
  }
  const fullText = getOperationText(cells);
  const {text, count = 1} = cells.count ? {text: fullText} : extractCount(fullText);
  const wording = {
    text,
    cptText: cells.cpt,
    diagnosis: cells.diagnosis,
    category: cells.category || (cells.steps && cells.procedure),
  };
  const match = addCountCandidates(matchWording(wording, {procedures, hasCptDescriptions}), count);
  const {terms, unknownTerms} = readTerms(`${text}; ${cells.cpt}`);
  const termsKey = [...new Set([...terms, ...unknownTerms])].sort().join() || text;
  return {
    ...match,
    groupKey: [termsKey, match.confidence, match.mayOmitBuckle, ...match.candidates.map(getOptionKey)].join('\n'),
  };
}
