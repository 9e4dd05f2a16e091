import {groupItems} from '../collections';
import {validateProcedureName} from '../operations/procedures';
import {CATEGORY_LABELS} from '../text/labels';
import {getTextKey, listWords} from './textKeys';

const CPT_NUMBER = /\b\d{5}\b/g;
// Connectives, the eye and the gauge do not change which procedure a description names.
const IGNORED_WORD = /^(?:and|with|w|od|os|2[0357]ga?)$/;
const PLUS_OR_MINUS = /\+\/?-|±/g;

/** "PPV/SB", "SB + PPV" and "25g PPV with SB OD" have the same key. "PPV +/- SB" has another. */
function getAliasKey(text) {
  const words = listWords(text.replace(CPT_NUMBER, '').replace(PLUS_OR_MINUS, ' optional '));
  return words
    .filter((word) => !IGNORED_WORD.test(word))
    .sort()
    .join(' ');
}

function parseCategory(text) {
  return Object.keys(CATEGORY_LABELS).find((category) => getTextKey(CATEGORY_LABELS[category]) === getTextKey(text));
}

/** Identifies a custom procedure that has no id yet. */
export const getNewProcedureKey = ({name, category}) => `${category}/${getTextKey(name)}`;

export const toProcedureOption = ({id, name, cptCode, category}) => ({
  value: id,
  label: name,
  description: cptCode,
  category,
});

/** Returns the option for a custom procedure that is created when the import is confirmed. */
export function toNewProcedureOption({name, category}) {
  return {value: getNewProcedureKey({name, category}), label: name.trim(), category, isNew: true};
}

/** Returns the procedures that both lists hold. If they share none, either list can be right. */
function combineMatches(byDescription, byCpt) {
  const shared = byDescription.filter((procedure) => byCpt.includes(procedure));
  return Array.from(new Set(shared.length > 0 ? shared : [...byDescription, ...byCpt]));
}

/**
 * Returns `listCandidates({procedure, cpt, category})`, which lists the options that those cells can mean.
 * Plana's export (`isExport`) has full names, so there a custom "PPV/SB" is not the abbreviation of "PPV + SB".
 */
export function createProcedureMatcher(procedures, {isExport}) {
  const proceduresByName = groupItems(procedures, ({name}) => getTextKey(name));
  const proceduresByCpt = groupItems(procedures, ({cptCode}) => cptCode);
  const aliases = procedures.flatMap((procedure) =>
    [procedure.name, ...(procedure.abbreviations ?? [])].map((alias) => ({key: getAliasKey(alias), procedure})),
  );
  const aliasesByKey = groupItems(
    aliases.filter(({key}) => key),
    ({key}) => key,
  );

  function findByName(name, category) {
    const matches = proceduresByName.get(getTextKey(name)) ?? [];
    const matchesInCategory = matches.filter((procedure) => procedure.category === category);
    // Two offline devices can create the same custom procedure, and the copies are interchangeable.
    return matchesInCategory.length > 0 ? matchesInCategory.slice(0, 1) : matches;
  }
  const findByAlias = (text) => (aliasesByKey.get(getAliasKey(text)) ?? []).map(({procedure}) => procedure);
  const findByCpt = (text) => (text.match(CPT_NUMBER) ?? []).flatMap((cptCode) => proceduresByCpt.get(cptCode) ?? []);

  return function listCandidates({procedure: name, cpt, category: categoryText}) {
    const category = parseCategory(categoryText);
    const byName = findByName(name, category);
    if (isExport && category && !cpt && byName.length === 0 && !validateProcedureName(name, [])) {
      return [toNewProcedureOption({name, category})];
    }
    const matches =
      byName.length > 0
        ? combineMatches(byName, findByCpt(cpt))
        : combineMatches(findByAlias(name), findByCpt(`${cpt} ${name}`));
    return matches.map(toProcedureOption);
  };
}
