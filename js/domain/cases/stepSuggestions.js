import {groupItems, rankByFrequency} from '../collections';
import {listImpliedStepKeys} from '../operations/impliedSteps';
import {sortStepKeys, STEP_KEYS} from '../operations/steps';

const SUGGESTION_COUNT = 6;

// What is offered until the fellow has added steps of their own.
const VITRECTOMY_STEPS_BY_GROUP = {
  detachment: ['endolaser', 'c3f8', 'sf6', 'silicone_oil', 'fluid_air_exchange', 'cryopexy'],
  complex_detachment: ['endolaser', 'silicone_oil', 'membrane_peel', 'c3f8', 'retinectomy', 'pfo'],
  macula: ['sf6', 'ilm_peel', 'erm_peel', 'fluid_air_exchange', 'c3f8', 'endolaser', 'phaco_iol'],
  lens: ['secondary_iol', 'lensectomy', 'endolaser', 'fluid_air_exchange', 'injection'],
};
const STEPS_BY_CATEGORY = {
  PPV: ['endolaser', 'fluid_air_exchange', 'membrane_peel', 'injection', 'sf6', 'phaco_iol'],
  SB: ['cryopexy', 'drainage', 'sf6', 'c3f8'],
  injection: [],
  laser: ['injection'],
  other: ['cryopexy', 'sf6', 'c3f8', 'injection'],
};

// Every step that is not listed here is in the first section.
const DEFAULT_SECTION_TITLE = 'Retina and sclera';
const SECTION_STEP_KEYS = {
  Peels: ['erm_peel', 'ilm_peel', 'membrane_peel'],
  'Tamponade and injection': ['fluid_air_exchange', 'gas', 'sf6', 'c3f8', 'silicone_oil', 'oil_removal', 'injection'],
  Lens: ['phaco_iol', 'lensectomy', 'secondary_iol', 'iol_exchange'],
};

const getSectionTitle = (stepKey) =>
  Object.keys(SECTION_STEP_KEYS).find((title) => SECTION_STEP_KEYS[title].includes(stepKey)) ?? DEFAULT_SECTION_TITLE;

/** Returns the keys of the steps that are not already part of `procedure`. */
function listAddableStepKeys(procedure) {
  const impliedStepKeys = listImpliedStepKeys(procedure);
  return STEP_KEYS.filter((key) => !impliedStepKeys.includes(key));
}

/** Returns `{title, keys}` sections with every step that can be added to `procedure` or is among `chosenKeys`. */
export function listStepSections(procedure, chosenKeys) {
  const keysByTitle = groupItems(sortStepKeys([...listAddableStepKeys(procedure), ...chosenKeys]), getSectionTitle);
  return [DEFAULT_SECTION_TITLE, ...Object.keys(SECTION_STEP_KEYS)].map((title) => ({
    title,
    keys: keysByTitle.get(title) ?? [],
  }));
}

/** Returns the keys of the steps that `procedureCases` most often add to `procedure`, then its typical ones. */
export function listSuggestedStepKeys(procedureCases, procedure) {
  const {category, group} = procedure;
  const usedKeys = procedureCases.flatMap((record) => record.stepKeys);
  const typicalKeys = (category === 'PPV' && VITRECTOMY_STEPS_BY_GROUP[group]) || STEPS_BY_CATEGORY[category];
  const addableKeys = listAddableStepKeys(procedure);
  return [...new Set([...rankByFrequency(usedKeys, (key) => key), ...typicalKeys])]
    .filter((key) => addableKeys.includes(key))
    .slice(0, SUGGESTION_COUNT);
}
