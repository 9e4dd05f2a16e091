// The grammar of an operation's wording: which terms are asserted, and how neighbors combine.
import {listTokens} from './lexicon';
import {COMBINATIONS, COMPOUND_TERMS, EYE_TERMS, SCOPE_TERMS} from './vocabulary/surgicalTerms';

const INVERTIBLE_TERMS = ['removal', 'exchange', 'reposition'];
// Without a neighbor to combine with, these are not understood.
const INCOMPLETE_TERMS = ['unknown', ...INVERTIBLE_TERMS, 'dislocation', 'exposure', 'lens', 'membrane'];

/** Removes history, which lasts until a terminator or a word such as "now". */
function removeHistory(tokens) {
  let isHistory = false;
  return tokens.filter(({term}) => {
    isHistory = term === 'history' || (isHistory && term !== 'terminator' && term !== 'present');
    return !isHistory;
  });
}

/** Splits `tokens` at separators. A word such as "without", "possible" or "for" also starts a clause. */
function splitClauses(tokens) {
  const clauses = [{scope: 'separator', tokens: []}];
  for (const token of tokens) {
    const clause = clauses[clauses.length - 1];
    if (['separator', 'terminator', 'negation', 'option', 'indication'].includes(token.term)) {
      clauses.push({scope: token.term, tokens: []});
    } else if (token.term === 'exclusion') {
      clause.scope = 'negation';
    } else if (token.term === 'alternative') {
      clause.scope = clause.scope === 'negation' ? 'negation' : 'option';
    } else if (token.text === 'of' && clause.tokens.length > 0) {
      clause.tokens.push({...clause.tokens.pop(), precedesObject: true});
    } else if (token.term !== 'neutral' && !(token.term in EYE_TERMS) && !(token.term in SCOPE_TERMS)) {
      clause.tokens.push(token);
    }
  }
  return clauses;
}

/** A hospital list separates a verb from its object, as in "REMOVAL, SILICONE OIL". The verb joins the next clause. */
function joinInvertedClauses(clauses) {
  const isInvertedVerb = (index) => {
    const [verb, ...others] = clauses[index]?.tokens ?? [];
    return INVERTIBLE_TERMS.includes(verb?.term) && others.length === 0 && clauses[index + 1]?.tokens.length > 0;
  };
  return clauses
    .map((clause, index) =>
      isInvertedVerb(index - 1) ? {...clause, tokens: [...clauses[index - 1].tokens, ...clause.tokens]} : clause,
    )
    .filter((_, index) => !isInvertedVerb(index));
}

/** Merges each dependent term with a neighbor, so "oil removal" and "removal of oil" are both `oil_removal`. */
function combineNeighbors(clauseTokens) {
  const tokens = [...clauseTokens];
  for (const [dependentTerm, results] of Object.entries(COMBINATIONS)) {
    for (const token of tokens.filter(({term}) => term === dependentTerm)) {
      const index = tokens.indexOf(token);
      const neighborIndexes = token.precedesObject ? [index + 1] : [index - 1, index + 1];
      const neighborIndex = neighborIndexes.find((candidateIndex) => tokens[candidateIndex]?.term in results);
      if (neighborIndex !== undefined) {
        const term = results[tokens[neighborIndex].term];
        tokens.splice(Math.min(index, neighborIndex), 2, {term, text: token.text});
      }
    }
  }
  return tokens;
}

/** "Injection of gas" and "subretinal injection" are not the injection of a drug into the vitreous. */
function removeInjectionVerb(tokens) {
  const injectedTerms = ['gas', 'sf6', 'c3f8', 'silicone_oil', 'pfo', 'fluid_air_exchange', 'subretinal'];
  const hasOtherObject = tokens.some(({term}) => injectedTerms.includes(term));
  return tokens.filter(({text}) => !(hasOtherObject && /^(inj|intravitreal)/.test(text)));
}

function findEye(tokens) {
  const eyes = new Set(tokens.map(({term}) => term).filter((term) => term in EYE_TERMS));
  return eyes.size > 1 ? 'both' : ([...eyes][0] ?? null);
}

/**
 * Reads clinical `text`. `terms` are asserted, `indicationTerms` are those of them that follow "for", and
 * `optionalTerms` follow a word such as "possible". Negated terms and history are in none of the lists.
 */
export function readTerms(text) {
  const tokens = removeHistory(listTokens(text));
  const clauses = joinInvertedClauses(splitClauses(tokens)).map(({scope, tokens: clauseTokens}) => ({
    scope,
    tokens: removeInjectionVerb(combineNeighbors(clauseTokens)),
  }));
  const isIncomplete = ({term}) => INCOMPLETE_TERMS.includes(term);
  const listTerms = (...scopes) =>
    clauses
      .flatMap((clause) => (scopes.includes(clause.scope) ? clause.tokens : []))
      .flatMap((token) => (isIncomplete(token) ? [] : (COMPOUND_TERMS[token.term] ?? token.term)));
  const unknownTerms = clauses
    .filter(({scope}) => scope !== 'negation')
    .map((clause) =>
      clause.tokens
        .filter(isIncomplete)
        .map((token) => token.text)
        .join(' '),
    );
  return {
    terms: listTerms('separator', 'terminator', 'indication'),
    indicationTerms: listTerms('indication'),
    optionalTerms: listTerms('option'),
    negatedTerms: listTerms('negation'),
    unknownTerms: unknownTerms.filter(Boolean),
    eye: findEye(tokens),
  };
}
