import {MAX_LENGTHS} from '../../domain/cases/caseValidation';

export const PATIENT_CODE_INPUT_PROPS = {
  placeholder: 'Optional',
  maxLength: MAX_LENGTHS.patientCode,
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  enterKeyHint: 'done',
};
