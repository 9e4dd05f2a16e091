/** The terms that each catalog procedure implies, by its name. */
const PROCEDURE_TERMS = new Map(
  Object.entries({
    PPV: ['vitrectomy'],
    'PPV + ERM peel': ['vitrectomy', 'erm_peel', 'peel'],
    'PPV + ILM peel': ['vitrectomy', 'ilm_peel', 'peel'],
    'PPV for RD': ['vitrectomy', 'repair'],
    'PPV + SB': ['vitrectomy', 'scleral_buckle', 'repair'],
    'Complex RD repair': ['vitrectomy', 'membrane_peel', 'peel', 'repair'],
    'Complex RD repair + SB': ['vitrectomy', 'scleral_buckle', 'membrane_peel', 'peel', 'repair'],
    'PPV + PRP': ['vitrectomy', 'endolaser', 'prp'],
    'PPV + focal endolaser': ['vitrectomy', 'endolaser'],
    'Oil removal': ['vitrectomy', 'oil_removal'],
    'PPV + lensectomy': ['vitrectomy', 'lensectomy'],
    'PPV + secondary IOL': ['vitrectomy', 'secondary_iol'],
    'PPV + IOL exchange': ['vitrectomy', 'iol_exchange'],
    'PPV + subretinal surgery': ['vitrectomy', 'subretinal', 'tpa'],
    'PPV + IOFB removal': ['vitrectomy', 'foreign_body'],
    'PPV + biopsy': ['vitrectomy', 'biopsy'],
    'Scleral buckle': ['scleral_buckle', 'repair'],
    'Intravitreal injection': ['injection'],
    'Tap and inject': ['tap', 'injection', 'antibiotics'],
    'Steroid implant': ['steroid_implant', 'injection'],
    'Laser retinopexy': ['laser', 'retinopexy'],
    'Barrier laser for RD': ['laser', 'barrier'],
    PRP: ['laser', 'prp'],
    'Focal laser': ['laser', 'focal'],
    'ROP laser': ['laser', 'rop'],
    PDT: ['pdt'],
    'Pneumatic retinopexy': ['pneumatic', 'gas'],
    Cryopexy: ['cryopexy'],
    'Buckle removal': [],
    'Choroidal drainage': ['choroidal_drainage', 'drainage'],
    'Open globe repair': ['open_globe'],
    Plaque: ['plaque'],
    'Exam under anesthesia': ['exam'],
    'Phaco + IOL': ['phaco_iol'],
  }),
);

/** A custom procedure implies no term, even if it has a catalog procedure's name. */
export const listProcedureTerms = (procedure) =>
  (isCatalogProcedure(procedure) && PROCEDURE_TERMS.get(procedure.name)) || [];

export const isCatalogProcedure = (procedure) => procedure.custom === false;
