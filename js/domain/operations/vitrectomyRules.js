// Chooses among the vitrectomies. Each rule returns `{names, isCertain}`, best name first, or undefined if it does not
// apply. `has(...terms)` tests the operation's wording, and `finds(...terms)` tests that and the diagnosis.

const TAMPONADES = ['gas', 'sf6', 'c3f8', 'silicone_oil'];
const COMPLEX_FINDINGS = ['pvr', 'traction_detachment', 'giant_tear'];
const OTHER_INDICATIONS = [
  'epiretinal_membrane',
  'macular_hole',
  'vitreous_hemorrhage',
  'vitreous_opacities',
  'aphakia',
  'dislocated_iol',
  'retained_oil',
];
export const DETACHMENT_FINDINGS = ['detachment', ...COMPLEX_FINDINGS];
export const LASER_TERMS = ['endolaser', 'laser', 'prp', 'focal', 'retinopexy', 'barrier'];

export const choose = (names, isCertain = true) => ({names, isCertain});

function chooseDetachmentRepair({has, finds, hasFinding}) {
  const [simple, complex] = has('scleral_buckle')
    ? ['PPV + SB', 'Complex RD repair + SB']
    : ['PPV for RD', 'Complex RD repair'];
  const hasDissection = has('membrane_peel', 'retinectomy');
  const hasPeel = hasDissection || has('peel', 'erm_peel', 'ilm_peel');

  if (!finds(...DETACHMENT_FINDINGS)) {
    if (has('retinectomy') || (hasDissection && !hasFinding)) {
      return choose([complex, simple], false);
    }
    if (has('scleral_buckle')) {
      return has('peel', 'membrane_peel')
        ? choose([complex, simple], false)
        : choose([simple], !hasFinding && !has('oil_removal'));
    }
    return undefined;
  }
  // The diagnosis of an oil removal is often the detachment that the oil was placed for.
  if (has('oil_removal') && !has('repair', 'retinectomy', 'scleral_buckle', ...TAMPONADES)) {
    return undefined;
  }
  if (has('complex') || (has('repair') && has('pvr', 'traction_detachment'))) {
    return choose([complex]);
  }
  if (finds('complex', ...COMPLEX_FINDINGS)) {
    return hasPeel
      ? choose([complex])
      : choose(finds('traction_detachment') ? [complex, simple] : [simple, complex], false);
  }
  if (hasDissection) {
    return choose([complex, simple], has('retinectomy') && has('peel', 'membrane_peel'));
  }
  // "Removal of oil and buckle" places no buckle.
  const mayBeRemoval = has('oil_removal') && !has('repair', ...TAMPONADES);
  // Beside another indication, and with no step of a repair, a detachment can be history.
  const mayBeHistory = finds(...OTHER_INDICATIONS) && !has('detachment', 'repair', 'scleral_buckle', ...TAMPONADES);
  return choose([simple, complex], !has('peel') && !mayBeRemoval && !mayBeHistory);
}

function chooseSubretinalSurgery({has, finds}) {
  if (has('subretinal', 'tpa')) {
    return choose(['PPV + subretinal surgery'], has('subretinal') || finds('submacular_hemorrhage'));
  }
}

function chooseForeignBodyRemoval({has}) {
  if (has('foreign_body_removal', 'foreign_body')) {
    return choose(['PPV + IOFB removal']);
  }
}

const isPanretinal = ({has, finds}) =>
  has('prp') || (has(...LASER_TERMS) && !has('focal') && finds('proliferative_retinopathy'));

function choosePeel(facts) {
  const {has, finds} = facts;
  if (has('erm_peel', 'ilm_peel')) {
    const isIlmPeel = !has('erm_peel') || (has('ilm_peel') && finds('macular_hole'));
    const name = isIlmPeel ? 'PPV + ILM peel' : 'PPV + ERM peel';
    // A peel earns its credit as a step too, and endolaser does not.
    return isPanretinal(facts) ? choose(['PPV + PRP', name], false) : choose([name]);
  }
  if (!has('peel', 'membrane_peel')) {
    return undefined;
  }
  if (isPanretinal(facts)) {
    return choose(['PPV + PRP', 'Complex RD repair', 'PPV + ERM peel'], false);
  }
  if (has('oil_removal')) {
    return choose(['Oil removal', 'PPV + ERM peel', 'Complex RD repair'], false);
  }
  if (has('membrane_peel', 'silicone_oil', 'pfo')) {
    return choose(['Complex RD repair', 'PPV + ILM peel', 'PPV + ERM peel'], false);
  }
  const peels = has(...TAMPONADES) ? ['PPV + ILM peel', 'PPV + ERM peel'] : ['PPV + ERM peel', 'PPV + ILM peel'];
  return choose([...peels, 'Complex RD repair'], false);
}

function choosePanretinalLaser(facts) {
  if (isPanretinal(facts)) {
    return facts.has('oil_removal') ? choose(['PPV + PRP', 'Oil removal'], false) : choose(['PPV + PRP']);
  }
}

function chooseLensSurgery({has, finds}) {
  if (has('iol_exchange')) {
    return choose(['PPV + IOL exchange']);
  }
  if (has('secondary_iol')) {
    return choose(['PPV + secondary IOL', 'PPV + IOL exchange'], !finds('dislocated_iol'));
  }
  if (has('lensectomy')) {
    return choose(['PPV + lensectomy']);
  }
  // The catalog has no procedure for these two.
  if (has('iol_removal', 'iol_reposition')) {
    return choose(['PPV + IOL exchange', 'PPV + secondary IOL', 'PPV'], false);
  }
}

function chooseOilRemoval({has, finds}) {
  if (has('oil_removal')) {
    const mayBeRepair = finds(...DETACHMENT_FINDINGS) && has('cryopexy', 'pfo', ...LASER_TERMS);
    return mayBeRepair ? choose(['Oil removal', 'PPV for RD'], false) : choose(['Oil removal']);
  }
}

function chooseBiopsy({has, finds}) {
  if (has('biopsy')) {
    // A tumor can be sampled through the sclera, with no vitrectomy.
    return choose(['PPV + biopsy'], has('vitrectomy') || !finds('tumor'));
  }
}

const PROCEDURES_BY_FINDING = {
  macular_hole: 'PPV + ILM peel',
  epiretinal_membrane: 'PPV + ERM peel',
  submacular_hemorrhage: 'PPV + subretinal surgery',
  lens_fragments: 'PPV + lensectomy',
  dislocated_iol: 'PPV + IOL exchange',
  foreign_body: 'PPV + IOFB removal',
  retained_oil: 'Oil removal',
};

/** The wording lacks the step that its diagnosis usually needs. */
function chooseByFinding({has, finds}) {
  const finding = Object.keys(PROCEDURES_BY_FINDING).find((term) => finds(term));
  if (finding === 'macular_hole' && has('macular_hole')) {
    return choose(['PPV + ILM peel']);
  }
  if (finding) {
    return choose([PROCEDURES_BY_FINDING[finding], has(...LASER_TERMS) ? 'PPV + focal endolaser' : 'PPV'], false);
  }
}

function chooseBasicVitrectomy({has, finds, hasFinding, hasDiagnosis}) {
  const hasLaser = has(...LASER_TERMS);
  // A hemorrhage can hide a detachment, which a tamponade then suggests.
  if (finds('serous_detachment') || (has(...TAMPONADES) && finds('vitreous_hemorrhage') && !finds('retinal_break'))) {
    return choose([hasLaser ? 'PPV + focal endolaser' : 'PPV', 'PPV for RD'], false);
  }
  if (has('focal')) {
    return choose(['PPV + focal endolaser']);
  }
  if (!hasFinding && has('fluid_air_exchange', 'pfo', 'drainage', 'cryopexy', 'repair', ...TAMPONADES)) {
    return choose(['PPV for RD', ...(hasLaser ? ['PPV + focal endolaser', 'PPV + PRP'] : ['PPV'])], false);
  }
  if (!hasLaser) {
    return hasFinding || !hasDiagnosis ? choose(['PPV']) : choose(['PPV', 'PPV for RD'], false);
  }
  const lasers = finds('vein_occlusion')
    ? ['PPV + PRP', 'PPV + focal endolaser']
    : ['PPV + focal endolaser', 'PPV + PRP'];
  return choose([...lasers, ...(hasFinding ? [] : ['PPV for RD'])], finds('retinal_break'));
}

/** In order of precedence. The last rule always applies. */
const RULES = [
  chooseDetachmentRepair,
  chooseSubretinalSurgery,
  chooseForeignBodyRemoval,
  choosePeel,
  choosePanretinalLaser,
  chooseLensSurgery,
  chooseOilRemoval,
  chooseBiopsy,
  chooseByFinding,
  chooseBasicVitrectomy,
];

export const chooseVitrectomy = (facts) => RULES.reduce((choice, applyRule) => choice ?? applyRule(facts), undefined);
