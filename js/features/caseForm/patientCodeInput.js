export const PATIENT_CODE_INPUT_PROPS = {
  placeholder: 'Optional',
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  enterKeyHint: 'done',
};
