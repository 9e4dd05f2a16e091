// The words that users see for the API's enum values.
export const CASE_ROLE_LABELS = {primary: 'Primary', assisting: 'Assisting'};

export const CATEGORY_LABELS = {PPV: 'PPV', SB: 'SB', injection: 'Injection', laser: 'Laser', other: 'Other'};

export const EYE_LABELS = {right: 'Right eye', left: 'Left eye', both: 'Both eyes'};

/** Most frequent first. */
export const COMPLICATION_LABELS = {
  iatrogenic_tear: 'Iatrogenic tear',
  lens_touch: 'Lens touch',
  capsule_rupture: 'Capsule rupture',
  retinal_touch: 'Retinal touch',
  choroidal_hemorrhage: 'Choroidal hemorrhage',
  dropped_lens_fragment: 'Dropped lens fragment',
  misplaced_infusion: 'Misplaced infusion',
  retinal_hemorrhage: 'Retinal or subretinal hemorrhage',
  other: 'Other complication',
};

export const LASER_TYPE_LABELS = {
  retinopexy: 'Laser retinopexy',
  barrier: 'Barrier laser',
  prp: 'PRP',
  focal: 'Focal laser',
  rop: 'ROP laser',
  pdt: 'PDT',
  other: 'Other laser',
};

export const MEMBER_ROLE_LABELS = {
  fellow: 'Fellow',
  attending: 'Attending',
  director: 'Program director',
  coordinator: 'Coordinator',
};

/** In ascending order of autonomy. */
export const ZWISCH_LEVEL_LABELS = {
  show_and_tell: 'Show and tell',
  active_help: 'Active help',
  passive_help: 'Passive help',
  supervision_only: 'Supervision only',
};

/** Converts a label table to the `options` of a picker. */
export function listOptions(labels) {
  return Object.entries(labels).map(([value, label]) => ({value, label}));
}

export function getAccountRoleLabel({membership, permissions}) {
  if (permissions.includes('administer_app')) {
    return 'Plana team';
  }
  if (membership?.status === 'pending') {
    return 'Waiting for approval';
  }
  return membership?.status === 'active' ? MEMBER_ROLE_LABELS[membership.role] : 'Not in a program';
}

export const DISCLAIMER =
  'Plana is a training logbook. It is not a medical device and is not for clinical decisions. ' +
  'It is not affiliated with ASRS or AUPO.';

/** Converts `{id, name}` items to the `options` of a picker. */
export const listNamedOptions = (items = []) => items.map(({id, name}) => ({value: id, label: name}));
