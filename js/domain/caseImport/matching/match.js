/**
 * A value of a case field. That of `procedureId` has either `activityType`, or `procedure` and `stepKeys`. It has
 * `isNew` if the import creates the procedure, and `count` if the wording says how many there were.
 *
 * @typedef {{value: any, label: string, description?: string}} Option
 */

/**
 * What a cell can mean, best first. The first candidate applies unless `confidence` is 'open', and the user is asked
 * unless it is 'certain'. `reason` tells the user why.
 *
 * @typedef {{candidates: Option[], confidence: 'certain' | 'suggested' | 'open', reason?: string}} Match
 */

export const buildCertainMatch = (...candidates) => ({candidates, confidence: 'certain'});

export const buildOpenMatch = (candidates = [], reason) => ({candidates, confidence: 'open', reason});

export const buildSuggestedMatch = (candidates, reason) => ({
  candidates,
  confidence: candidates.length > 0 ? 'suggested' : 'open',
  reason,
});

/**
 * Returns the option for the rows of `group`, or null if they have none.
 * `choices` holds the user's option by group key, which is null for a value that the user skips.
 */
export function resolveGroup(group, choices) {
  if (group.key in choices) {
    return choices[group.key];
  }
  return group.confidence === 'open' ? null : group.candidates[0];
}

export const toTextOption = (text) => ({value: text, label: text});
