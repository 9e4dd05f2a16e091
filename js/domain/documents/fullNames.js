// Names for readers outside ophthalmology, such as a credentialing office.
import {sortStepKeys, STEP_LABELS} from '../operations/steps';

const FULL_WORDS = {
  '+': 'with',
  C3F8: 'C3F8 gas',
  Cryo: 'cryopexy',
  ERM: 'epiretinal membrane',
  ILM: 'internal limiting membrane',
  IOFB: 'intraocular foreign body',
  IOL: 'intraocular lens',
  Oil: 'silicone oil',
  PDT: 'photodynamic therapy',
  PFO: 'perfluorocarbon liquid',
  Phaco: 'phacoemulsification',
  Plaque: 'plaque brachytherapy',
  PPV: 'pars plana vitrectomy',
  PRP: 'panretinal photocoagulation',
  RD: 'retinal detachment',
  ROP: 'retinopathy of prematurity',
  SB: 'scleral buckle',
  SF6: 'SF6 gas',
};

const spellOutWords = (name) => name.replace(/\S+/g, (word) => FULL_WORDS[word] ?? word.toLowerCase());
const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** "PPV + SB" → "Pars plana vitrectomy with scleral buckle". A custom procedure keeps the fellow's words. */
export const getFullProcedureName = ({name, custom}) =>
  custom ? `${name} (custom)` : capitalizeText(spellOutWords(name));

/** "Endolaser, silicone oil". */
export function formatFullSteps(stepKeys) {
  const names = sortStepKeys(stepKeys).map((key) => spellOutWords(STEP_LABELS[key]));
  return capitalizeText(names.join(', '));
}
