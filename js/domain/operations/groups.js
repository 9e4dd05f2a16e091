// Nearly nine cases in ten are in the category PPV, so a case mix is shown by group.

export const GROUP_LABELS = {
  detachment: 'Detachment',
  complex_detachment: 'Complex detachment',
  buckle_alone: 'Buckle alone',
  macula: 'Macula',
  vitreous: 'Vitreous and diabetic',
  lens: 'Lens',
  laser: 'Laser',
  injection: 'Injection',
  other: 'Other',
};

/** What a custom procedure starts with. The server has the same defaults. */
export const CATEGORY_DEFAULTS = {
  PPV: {group: 'vitreous', requirementKeys: ['vitrectomy']},
  SB: {group: 'buckle_alone', requirementKeys: ['scleral_buckle']},
  injection: {group: 'injection', requirementKeys: ['injection']},
  laser: {group: 'laser', requirementKeys: ['laser']},
  other: {group: 'other', requirementKeys: []},
};
