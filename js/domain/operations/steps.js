// What was done in an operation besides its procedure.

/** In the order of an operative note. `abbreviation` is for a list row, and `requirementKey` is the added credit. */
export const STEPS = {
  scleral_buckle: {label: 'Buckle', abbreviation: 'SB', requirementKey: 'scleral_buckle'},
  phaco_iol: {label: 'Phaco + IOL', abbreviation: 'Phaco', requirementKey: 'lens_surgery'},
  lensectomy: {label: 'Lensectomy', abbreviation: 'PPL', requirementKey: 'lens_surgery'},
  secondary_iol: {label: 'Secondary IOL', abbreviation: '2° IOL', requirementKey: 'lens_surgery'},
  iol_exchange: {label: 'IOL exchange', abbreviation: 'IOLx', requirementKey: 'lens_surgery'},
  oil_removal: {label: 'Oil removal', abbreviation: 'SOR'},
  erm_peel: {label: 'ERM peel', abbreviation: 'ERM', requirementKey: 'macular_surgery'},
  ilm_peel: {label: 'ILM peel', abbreviation: 'ILM', requirementKey: 'macular_surgery'},
  membrane_peel: {label: 'Membrane peel', abbreviation: 'MP'},
  retinectomy: {label: 'Retinectomy', abbreviation: 'Retinectomy'},
  pfo: {label: 'PFO', abbreviation: 'PFO'},
  drainage: {label: 'Drainage', abbreviation: 'Drain'},
  endolaser: {label: 'Endolaser', abbreviation: 'EL'},
  cryopexy: {label: 'Cryo', abbreviation: 'Cryo'},
  fluid_air_exchange: {label: 'Fluid-air exchange', abbreviation: 'FAX'},
  gas: {label: 'Gas', abbreviation: 'Gas'},
  sf6: {label: 'SF6', abbreviation: 'SF6'},
  c3f8: {label: 'C3F8', abbreviation: 'C3F8'},
  silicone_oil: {label: 'Oil', abbreviation: 'Oil'},
  injection: {label: 'Injection', abbreviation: 'Inj'},
};

export const STEP_KEYS = Object.keys(STEPS);
export const STEP_LABELS = Object.fromEntries(STEP_KEYS.map((key) => [key, STEPS[key].label]));

/** Returns the distinct `stepKeys` in the order of STEPS. */
export const sortStepKeys = (stepKeys) => STEP_KEYS.filter((key) => stepKeys.includes(key));

/** "PPV for RD · EL/C3F8". */
export function describeOperation(procedure, stepKeys) {
  const abbreviations = sortStepKeys(stepKeys).map((key) => STEPS[key].abbreviation);
  return abbreviations.length > 0 ? `${procedure.name} · ${abbreviations.join('/')}` : procedure.name;
}
