/** The standard requirements that a procedure can count toward. A program's own labels for them can differ. */
export const CREDIT_LABELS = {
  vitrectomy: 'Vitrectomy',
  scleral_buckle: 'Scleral buckle',
  laser: 'Lasers',
  injection: 'Injections',
  rd_repair: 'RD repair',
  complex_rd_repair: 'Complex RD repair',
  macular_surgery: 'Macular surgery',
  endolaser_vitrectomy: 'Vitrectomy with endolaser',
  lens_surgery: 'Lens and IOL surgery',
};

/** "Vitrectomy; RD repair", or "Nothing". */
export const formatCredits = (requirementKeys) =>
  requirementKeys.flatMap((key) => CREDIT_LABELS[key] ?? []).join('; ') || 'Nothing';
