import HapticFeedback from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
};

/** @type {import('../../state/services').Haptics} */
export const haptics = {playEffect: (effect) => HapticFeedback.trigger(FEEDBACK_TYPES[effect])};
