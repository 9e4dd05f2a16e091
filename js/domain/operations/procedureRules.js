// Chooses catalog procedures, by name, from the terms of an operation and its diagnosis.
import {sortStepKeys} from './steps';
import {choose, chooseVitrectomy, DETACHMENT_FINDINGS, LASER_TERMS} from './vitrectomyRules';
import {FINDING_TERMS} from './vocabulary/findingTerms';

// Done only in a vitrectomy.
const VITRECTOMY_TERMS =
  `vitrectomy peel erm_peel ilm_peel membrane_peel retinectomy lensectomy secondary_iol iol_exchange
  iol_removal iol_reposition oil_removal subretinal foreign_body_removal`.split(/\s+/);
// These suggest a vitrectomy when the wording names no other procedure.
const VITRECTOMY_HINTS = ['endolaser', 'silicone_oil', 'pfo', 'fluid_air_exchange', 'foreign_body', 'lens_fragments'];
// A case cannot record these as steps of a vitrectomy.
const SEPARATE_PROCEDURES = ['pneumatic', 'plaque', 'pdt', 'anterior_vitrectomy'];

/** Replaces each term whose meaning depends on the rest of the operation or on the diagnosis. */
function resolveTerms({terms, indicationTerms, diagnosisTerms}) {
  const has = (...candidates) => candidates.some((term) => terms.includes(term));
  const finds = (...candidates) => candidates.some((term) => has(term) || diagnosisTerms.includes(term));
  const removesIol = has('iol_removal') || (has('oil_or_iol_removal') && finds('dislocated_iol'));
  const isExchange = has('iol_exchange') || (removesIol && has('iol', 'secondary_iol'));

  function resolvePeel() {
    if (finds('pvr', 'traction_detachment', 'giant_tear')) {
      return 'membrane_peel';
    }
    if (finds('macular_hole')) {
      return 'ilm_peel';
    }
    if (finds('epiretinal_membrane', 'vitreomacular_traction') || has('erm_peel')) {
      return 'erm_peel';
    }
    const isForMacula = finds('inner_retinal_traction', 'macular_edema') && !finds('proliferative_retinopathy');
    return isForMacula || has('ilm_peel') ? 'ilm_peel' : 'peel';
  }
  const implantedLens = isExchange ? 'iol_exchange' : 'secondary_iol';
  const replacements = {
    peel: resolvePeel(),
    iol: finds('phaco_iol', 'cataract') && !has('lensectomy') ? 'phaco_iol' : implantedLens,
    secondary_iol: implantedLens,
    iol_reposition: finds('aphakia') ? 'secondary_iol' : 'iol_reposition',
    steroid: has('implant') ? 'steroid_implant' : 'steroid',
    oil_or_iol_removal: removesIol ? 'iol_removal' : 'oil_removal',
    diagnostic: has('vitrectomy') ? 'biopsy' : 'diagnostic',
    tap_or_drainage: finds('choroidal_detachment', 'choroidal_drainage') ? 'choroidal_drainage' : 'tap',
    drainage: finds('choroidal_detachment') ? ['drainage', 'choroidal_drainage'] : 'drainage',
    // In a list of steps, as in "PPV/ERM", a finding stands for its treatment.
    epiretinal_membrane: ['epiretinal_membrane', 'erm_peel'],
    cataract: has('lensectomy') ? 'cataract' : 'phaco_iol',
  };
  const isIndication = (term) => term in FINDING_TERMS && indicationTerms.includes(term);
  return terms.flatMap((term) => (isIndication(term) ? term : (replacements[term] ?? term)));
}

function chooseLaser({has, finds}) {
  const barriers = ['Laser retinopexy', 'Barrier laser for RD'];
  if (finds('rop')) {
    return choose(['ROP laser']);
  }
  if (has('prp', 'focal')) {
    return choose([has('prp') ? 'PRP' : 'Focal laser']);
  }
  if (has('retinopexy', 'barrier') || finds('retinal_break', 'detachment')) {
    const isBarrier = !has('retinopexy') && (finds('detachment') || !finds('retinal_break'));
    return choose(isBarrier ? barriers.reverse() : barriers);
  }
  if (finds('proliferative_retinopathy', 'macular_edema', 'central_serous')) {
    return choose(finds('proliferative_retinopathy') ? ['PRP', 'Focal laser'] : ['Focal laser', 'PRP']);
  }
  return choose(['Laser retinopexy', 'PRP', 'Focal laser', 'Barrier laser for RD', 'ROP laser'], false);
}

/** Returns the choice for an operation without a vitrectomy, or undefined if its terms name no procedure. */
function chooseOtherProcedure(facts) {
  const {has, finds, hasFinding} = facts;
  const listNames = (conditions) => Object.keys(conditions).filter((name) => conditions[name]);
  const operations = listNames({
    'Scleral buckle': has('scleral_buckle'),
    'Pneumatic retinopexy': has('pneumatic'),
    'Buckle removal': has('buckle_removal'),
    'Open globe repair': has('open_globe') || (has('repair') && finds('open_globe') && !finds('detachment')),
    'Choroidal drainage': has('choroidal_drainage'),
    Plaque: has('plaque'),
    'Phaco + IOL': has('phaco_iol'),
    PDT: has('pdt'),
  });
  if (operations.length > 0) {
    const lacksDetachment = hasFinding && !finds('retinal_break', ...DETACHMENT_FINDINGS);
    const isDoubtful =
      has('endolaser', 'silicone_oil', 'pfo', 'prp') || (has('scleral_buckle', 'pneumatic') && lacksDetachment);
    return choose(operations, operations.length === 1 && !isDoubtful);
  }
  if (has('biopsy') && has('antibiotics')) {
    return choose(['Tap and inject', 'PPV + biopsy'], false);
  }
  if (has('biopsy', ...VITRECTOMY_HINTS)) {
    return undefined;
  }
  if (has('gas', 'sf6', 'c3f8') && finds('detachment')) {
    return choose(['Pneumatic retinopexy', 'PPV for RD'], false);
  }
  if (has(...LASER_TERMS)) {
    return chooseLaser(facts);
  }
  // Each of these includes or outranks those after it.
  const [treatment] = listNames({
    Cryopexy: has('cryopexy'),
    'Tap and inject':
      has('tap') || (has('paracentesis') && has('injection', 'antibiotics') && finds('endophthalmitis', 'uveitis')),
    'Steroid implant': has('steroid_implant'),
    'Intravitreal injection': has('injection', 'antibiotics', 'steroid', 'tpa'),
    'Exam under anesthesia': has('exam'),
  });
  // A steroid can also be injected beside the eye.
  return (
    treatment &&
    choose([treatment], !has('periocular') && (!has('steroid') || has('injection', 'tap', 'steroid_implant')))
  );
}

function listStepKeys(name, terms, isVitrectomy) {
  const peelStep = {'PPV + ERM peel': 'erm_peel', 'PPV + ILM peel': 'ilm_peel'}[name] ?? 'membrane_peel';
  const stepsByTerm = {
    peel: peelStep,
    antibiotics: 'injection',
    steroid_implant: 'injection',
    choroidal_drainage: 'drainage',
    gas: ['sf6', 'c3f8'].find((gas) => terms.includes(gas)),
  };
  return sortStepKeys(
    terms.map((term) => (isVitrectomy && LASER_TERMS.includes(term) ? 'endolaser' : (stepsByTerm[term] ?? term))),
  );
}

/**
 * Returns `{operations, isCertain}`, where each operation is `{name, stepKeys}`, best first. `reading` is a result of
 * readTerms with the `diagnosisTerms` and `hasDiagnosis` of the case.
 */
export function chooseOperations(reading) {
  const terms = resolveTerms(reading);
  const allTerms = [...terms, ...reading.diagnosisTerms];
  const has = (...candidates) => candidates.some((term) => terms.includes(term));
  const facts = {
    has,
    finds: (...candidates) => candidates.some((term) => allTerms.includes(term)),
    hasFinding: allTerms.some((term) => term in FINDING_TERMS && term !== 'other_finding'),
    hasDiagnosis: reading.hasDiagnosis,
  };
  const buildResult = ({names, isCertain}, isVitrectomy) => ({
    operations: names.map((name) => ({name, stepKeys: listStepKeys(name, terms, isVitrectomy)})),
    isCertain,
  });

  const hasVitrectomy =
    has(...VITRECTOMY_TERMS) ||
    (has('repair') && has('pvr', 'traction_detachment')) ||
    (has('complex') && has('detachment'));
  const otherChoice = hasVitrectomy ? undefined : chooseOtherProcedure(facts);
  if (otherChoice) {
    return buildResult(otherChoice, false);
  }
  const isImplied = hasVitrectomy || has('biopsy', 'macular_hole');
  if (!isImplied && !has(...VITRECTOMY_HINTS, ...DETACHMENT_FINDINGS)) {
    return buildResult(choose([], false));
  }
  const {names, isCertain} = chooseVitrectomy(facts);
  // "RD repair" does not say how.
  const otherRepairs = !isImplied && has('detachment') ? ['Scleral buckle', 'PPV + SB', 'Pneumatic retinopexy'] : [];
  const isContradicted = has(...SEPARATE_PROCEDURES) || reading.negatedTerms.includes('vitrectomy');
  const choice = isContradicted
    ? choose(names.slice(0, 1), false)
    : choose([...names, ...otherRepairs], isCertain && isImplied);
  return buildResult(choice, true);
}
