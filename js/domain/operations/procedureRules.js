// Chooses catalog procedures, by name, from the terms of an operation and its diagnosis.
import {sortStepKeys} from './steps';
import {buildChoice, chooseVitrectomy, DETACHMENT_FINDINGS, LASER_TERMS} from './vitrectomyRules';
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
  const hasTerm = (...candidates) => candidates.some((term) => terms.includes(term));
  const mentionsTerm = (...candidates) => candidates.some((term) => hasTerm(term) || diagnosisTerms.includes(term));
  const removesIol = hasTerm('iol_removal') || (hasTerm('oil_or_iol_removal') && mentionsTerm('dislocated_iol'));
  const isExchange = hasTerm('iol_exchange') || (removesIol && hasTerm('iol', 'secondary_iol'));

  function resolvePeel() {
    if (mentionsTerm('pvr', 'traction_detachment', 'giant_tear')) {
      return 'membrane_peel';
    }
    if (mentionsTerm('macular_hole')) {
      return 'ilm_peel';
    }
    if (mentionsTerm('epiretinal_membrane', 'vitreomacular_traction') || hasTerm('erm_peel')) {
      return 'erm_peel';
    }
    const isForMacula =
      mentionsTerm('inner_retinal_traction', 'macular_edema') && !mentionsTerm('proliferative_retinopathy');
    return isForMacula || hasTerm('ilm_peel') ? 'ilm_peel' : 'peel';
  }
  const implantedLens = isExchange ? 'iol_exchange' : 'secondary_iol';
  const replacements = {
    peel: resolvePeel(),
    iol: mentionsTerm('phaco_iol', 'cataract') && !hasTerm('lensectomy') ? 'phaco_iol' : implantedLens,
    secondary_iol: implantedLens,
    iol_reposition: mentionsTerm('aphakia') ? 'secondary_iol' : 'iol_reposition',
    steroid: hasTerm('implant') ? 'steroid_implant' : 'steroid',
    oil_or_iol_removal: removesIol ? 'iol_removal' : 'oil_removal',
    diagnostic: hasTerm('vitrectomy') ? 'biopsy' : 'diagnostic',
    tap_or_drainage: mentionsTerm('choroidal_detachment', 'choroidal_drainage') ? 'choroidal_drainage' : 'tap',
    drainage: mentionsTerm('choroidal_detachment') ? ['drainage', 'choroidal_drainage'] : 'drainage',
    // In a list of steps, as in "PPV/ERM", a finding stands for its treatment.
    epiretinal_membrane: ['epiretinal_membrane', 'erm_peel'],
    cataract: hasTerm('lensectomy') ? 'cataract' : 'phaco_iol',
  };
  const isIndication = (term) => term in FINDING_TERMS && indicationTerms.includes(term);
  return terms.flatMap((term) => (isIndication(term) ? term : (replacements[term] ?? term)));
}

function chooseLaser({hasTerm, mentionsTerm}) {
  const barriers = ['Laser retinopexy', 'Barrier laser for RD'];
  if (mentionsTerm('rop')) {
    return buildChoice(['ROP laser']);
  }
  if (hasTerm('prp', 'focal')) {
    return buildChoice([hasTerm('prp') ? 'PRP' : 'Focal laser']);
  }
  if (hasTerm('retinopexy', 'barrier') || mentionsTerm('retinal_break', 'detachment')) {
    const isBarrier = !hasTerm('retinopexy') && (mentionsTerm('detachment') || !mentionsTerm('retinal_break'));
    return buildChoice(isBarrier ? barriers.reverse() : barriers);
  }
  if (mentionsTerm('proliferative_retinopathy', 'macular_edema', 'central_serous')) {
    return buildChoice(mentionsTerm('proliferative_retinopathy') ? ['PRP', 'Focal laser'] : ['Focal laser', 'PRP']);
  }
  return buildChoice(['Laser retinopexy', 'PRP', 'Focal laser', 'Barrier laser for RD', 'ROP laser'], false);
}

/** Returns the choice for an operation without a vitrectomy, or undefined if its terms name no procedure. */
function chooseOtherProcedure(facts) {
  const {hasTerm, mentionsTerm, hasFinding} = facts;
  const listNames = (conditions) => Object.keys(conditions).filter((name) => conditions[name]);
  const operations = listNames({
    'Scleral buckle': hasTerm('scleral_buckle'),
    'Pneumatic retinopexy': hasTerm('pneumatic'),
    'Buckle removal': hasTerm('buckle_removal'),
    'Open globe repair':
      hasTerm('open_globe') || (hasTerm('repair') && mentionsTerm('open_globe') && !mentionsTerm('detachment')),
    'Choroidal drainage': hasTerm('choroidal_drainage'),
    Plaque: hasTerm('plaque'),
    'Phaco + IOL': hasTerm('phaco_iol'),
    PDT: hasTerm('pdt'),
  });
  if (operations.length > 0) {
    const lacksDetachment = hasFinding && !mentionsTerm('retinal_break', ...DETACHMENT_FINDINGS);
    const isDoubtful =
      hasTerm('endolaser', 'silicone_oil', 'pfo', 'prp') || (hasTerm('scleral_buckle', 'pneumatic') && lacksDetachment);
    return buildChoice(operations, operations.length === 1 && !isDoubtful);
  }
  if (hasTerm('biopsy') && hasTerm('antibiotics')) {
    return buildChoice(['Tap and inject', 'PPV + biopsy'], false);
  }
  if (hasTerm('biopsy', ...VITRECTOMY_HINTS)) {
    return undefined;
  }
  if (hasTerm('gas', 'sf6', 'c3f8') && mentionsTerm('detachment')) {
    return buildChoice(['Pneumatic retinopexy', 'PPV for RD'], false);
  }
  if (hasTerm(...LASER_TERMS)) {
    return chooseLaser(facts);
  }
  // Each of these includes or outranks those after it.
  const [treatment] = listNames({
    Cryopexy: hasTerm('cryopexy'),
    'Tap and inject':
      hasTerm('tap') ||
      (hasTerm('paracentesis') && hasTerm('injection', 'antibiotics') && mentionsTerm('endophthalmitis', 'uveitis')),
    'Steroid implant': hasTerm('steroid_implant'),
    'Intravitreal injection': hasTerm('injection', 'antibiotics', 'steroid', 'tpa'),
    'Exam under anesthesia': hasTerm('exam'),
  });
  // A steroid can also be injected beside the eye.
  return (
    treatment &&
    buildChoice(
      [treatment],
      !hasTerm('periocular') && (!hasTerm('steroid') || hasTerm('injection', 'tap', 'steroid_implant')),
    )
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
  const hasTerm = (...candidates) => candidates.some((term) => terms.includes(term));
  const facts = {
    hasTerm,
    mentionsTerm: (...candidates) => candidates.some((term) => allTerms.includes(term)),
    hasFinding: allTerms.some((term) => term in FINDING_TERMS && term !== 'other_finding'),
    hasDiagnosis: reading.hasDiagnosis,
  };
  const buildResult = ({names, isCertain}, isVitrectomy) => ({
    operations: names.map((name) => ({name, stepKeys: listStepKeys(name, terms, isVitrectomy)})),
    isCertain,
  });

  const hasVitrectomy =
    hasTerm(...VITRECTOMY_TERMS) ||
    (hasTerm('repair') && hasTerm('pvr', 'traction_detachment')) ||
    (hasTerm('complex') && hasTerm('detachment'));
  const otherChoice = hasVitrectomy ? undefined : chooseOtherProcedure(facts);
  if (otherChoice) {
    return buildResult(otherChoice, false);
  }
  const isImplied = hasVitrectomy || hasTerm('biopsy', 'macular_hole');
  if (!isImplied && !hasTerm(...VITRECTOMY_HINTS, ...DETACHMENT_FINDINGS)) {
    return buildResult(buildChoice([], false));
  }
  const {names, isCertain} = chooseVitrectomy(facts);
  // "RD repair" does not say how.
  const otherRepairs =
    !isImplied && hasTerm('detachment') ? ['Scleral buckle', 'PPV + SB', 'Pneumatic retinopexy'] : [];
  const isContradicted = hasTerm(...SEPARATE_PROCEDURES) || reading.negatedTerms.includes('vitrectomy');
  const choice = isContradicted
    ? buildChoice(names.slice(0, 1), false)
    : buildChoice([...names, ...otherRepairs], isCertain && isImplied);
  return buildResult(choice, true);
}
