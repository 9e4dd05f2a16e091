// Chooses among the vitrectomies. Each rule returns `{names, isCertain}`, best name first, or undefined if it does not
// apply. `hasTerm(...terms)` tests the operation's wording, and `mentionsTerm(...terms)` tests that and the diagnosis.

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

export const buildChoice = (names, isCertain = true) => ({names, isCertain});

function chooseDetachmentRepair({hasTerm, mentionsTerm, hasFinding}) {
  const [simple, complex] = hasTerm('scleral_buckle')
    ? ['PPV + SB', 'Complex RD repair + SB']
    : ['PPV for RD', 'Complex RD repair'];
  const hasDissection = hasTerm('membrane_peel', 'retinectomy');
  const hasPeel = hasDissection || hasTerm('peel', 'erm_peel', 'ilm_peel');

  if (!mentionsTerm(...DETACHMENT_FINDINGS)) {
    if (hasTerm('retinectomy') || (hasDissection && !hasFinding)) {
      return buildChoice([complex, simple], false);
    }
    if (hasTerm('scleral_buckle')) {
      return hasTerm('peel', 'membrane_peel')
        ? buildChoice([complex, simple], false)
        : buildChoice([simple], !hasFinding && !hasTerm('oil_removal'));
    }
    return undefined;
  }
  // The diagnosis of an oil removal is often the detachment that the oil was placed for.
  if (hasTerm('oil_removal') && !hasTerm('repair', 'retinectomy', 'scleral_buckle', ...TAMPONADES)) {
    return undefined;
  }
  if (hasTerm('complex') || (hasTerm('repair') && hasTerm('pvr', 'traction_detachment'))) {
    return buildChoice([complex]);
  }
  if (mentionsTerm('complex', ...COMPLEX_FINDINGS)) {
    return hasPeel
      ? buildChoice([complex])
      : buildChoice(mentionsTerm('traction_detachment') ? [complex, simple] : [simple, complex], false);
  }
  if (hasDissection) {
    return buildChoice([complex, simple], hasTerm('retinectomy') && hasTerm('peel', 'membrane_peel'));
  }
  // "Removal of oil and buckle" places no buckle.
  const mayBeRemoval = hasTerm('oil_removal') && !hasTerm('repair', ...TAMPONADES);
  // Beside another indication, and with no step of a repair, a detachment can be history.
  const mayBeHistory =
    mentionsTerm(...OTHER_INDICATIONS) && !hasTerm('detachment', 'repair', 'scleral_buckle', ...TAMPONADES);
  return buildChoice([simple, complex], !hasTerm('peel') && !mayBeRemoval && !mayBeHistory);
}

function chooseSubretinalSurgery({hasTerm, mentionsTerm}) {
  if (hasTerm('subretinal', 'tpa')) {
    return buildChoice(['PPV + subretinal surgery'], hasTerm('subretinal') || mentionsTerm('submacular_hemorrhage'));
  }
}

function chooseForeignBodyRemoval({hasTerm}) {
  if (hasTerm('foreign_body_removal', 'foreign_body')) {
    return buildChoice(['PPV + IOFB removal']);
  }
}

const isPanretinal = ({hasTerm, mentionsTerm}) =>
  hasTerm('prp') || (hasTerm(...LASER_TERMS) && !hasTerm('focal') && mentionsTerm('proliferative_retinopathy'));

function choosePeel(facts) {
  const {hasTerm, mentionsTerm} = facts;
  if (hasTerm('erm_peel', 'ilm_peel')) {
    const isIlmPeel = !hasTerm('erm_peel') || (hasTerm('ilm_peel') && mentionsTerm('macular_hole'));
    const name = isIlmPeel ? 'PPV + ILM peel' : 'PPV + ERM peel';
    // A peel earns its credit as a step too, and endolaser does not.
    return isPanretinal(facts) ? buildChoice(['PPV + PRP', name], false) : buildChoice([name]);
  }
  if (!hasTerm('peel', 'membrane_peel')) {
    return undefined;
  }
  if (isPanretinal(facts)) {
    return buildChoice(['PPV + PRP', 'Complex RD repair', 'PPV + ERM peel'], false);
  }
  if (hasTerm('oil_removal')) {
    return buildChoice(['Oil removal', 'PPV + ERM peel', 'Complex RD repair'], false);
  }
  if (hasTerm('membrane_peel', 'silicone_oil', 'pfo')) {
    return buildChoice(['Complex RD repair', 'PPV + ILM peel', 'PPV + ERM peel'], false);
  }
  const peels = hasTerm(...TAMPONADES) ? ['PPV + ILM peel', 'PPV + ERM peel'] : ['PPV + ERM peel', 'PPV + ILM peel'];
  return buildChoice([...peels, 'Complex RD repair'], false);
}

function choosePanretinalLaser(facts) {
  if (isPanretinal(facts)) {
    return facts.hasTerm('oil_removal') ? buildChoice(['PPV + PRP', 'Oil removal'], false) : buildChoice(['PPV + PRP']);
  }
}

function chooseLensSurgery({hasTerm, mentionsTerm}) {
  if (hasTerm('iol_exchange')) {
    return buildChoice(['PPV + IOL exchange']);
  }
  if (hasTerm('secondary_iol')) {
    return buildChoice(['PPV + secondary IOL', 'PPV + IOL exchange'], !mentionsTerm('dislocated_iol'));
  }
  if (hasTerm('lensectomy')) {
    return buildChoice(['PPV + lensectomy']);
  }
  // The catalog has no procedure for these two.
  if (hasTerm('iol_removal', 'iol_reposition')) {
    return buildChoice(['PPV + IOL exchange', 'PPV + secondary IOL', 'PPV'], false);
  }
}

function chooseOilRemoval({hasTerm, mentionsTerm}) {
  if (hasTerm('oil_removal')) {
    const mayBeRepair = mentionsTerm(...DETACHMENT_FINDINGS) && hasTerm('cryopexy', 'pfo', ...LASER_TERMS);
    return mayBeRepair ? buildChoice(['Oil removal', 'PPV for RD'], false) : buildChoice(['Oil removal']);
  }
}

function chooseBiopsy({hasTerm, mentionsTerm}) {
  if (hasTerm('biopsy')) {
    // A tumor can be sampled through the sclera, with no vitrectomy.
    return buildChoice(['PPV + biopsy'], hasTerm('vitrectomy') || !mentionsTerm('tumor'));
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
function chooseByFinding({hasTerm, mentionsTerm}) {
  const finding = Object.keys(PROCEDURES_BY_FINDING).find((term) => mentionsTerm(term));
  if (finding === 'macular_hole' && hasTerm('macular_hole')) {
    return buildChoice(['PPV + ILM peel']);
  }
  if (finding) {
    return buildChoice(
      [PROCEDURES_BY_FINDING[finding], hasTerm(...LASER_TERMS) ? 'PPV + focal endolaser' : 'PPV'],
      false,
    );
  }
}

function chooseBasicVitrectomy({hasTerm, mentionsTerm, hasFinding, hasDiagnosis}) {
  const hasLaser = hasTerm(...LASER_TERMS);
  // A hemorrhage can hide a detachment, which a tamponade then suggests.
  if (
    mentionsTerm('serous_detachment') ||
    (hasTerm(...TAMPONADES) && mentionsTerm('vitreous_hemorrhage') && !mentionsTerm('retinal_break'))
  ) {
    return buildChoice([hasLaser ? 'PPV + focal endolaser' : 'PPV', 'PPV for RD'], false);
  }
  if (hasTerm('focal')) {
    return buildChoice(['PPV + focal endolaser']);
  }
  if (!hasFinding && hasTerm('fluid_air_exchange', 'pfo', 'drainage', 'cryopexy', 'repair', ...TAMPONADES)) {
    return buildChoice(['PPV for RD', ...(hasLaser ? ['PPV + focal endolaser', 'PPV + PRP'] : ['PPV'])], false);
  }
  if (!hasLaser) {
    return hasFinding || !hasDiagnosis ? buildChoice(['PPV']) : buildChoice(['PPV', 'PPV for RD'], false);
  }
  const lasers = mentionsTerm('vein_occlusion')
    ? ['PPV + PRP', 'PPV + focal endolaser']
    : ['PPV + focal endolaser', 'PPV + PRP'];
  return buildChoice([...lasers, ...(hasFinding ? [] : ['PPV for RD'])], mentionsTerm('retinal_break'));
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
