import {validateDeidentified, validateFreeText} from '../text/deidentification';
import {MAX_LENGTHS, validateRecordDate} from './caseValidation';

export const MAX_COPY_COUNT = 10;

/** A stored case can hold text that the current rule refuses in a new one. Returns that error, or undefined. */
export const validateOriginal = ({diagnosis, attendingName}) =>
  validateDeidentified(diagnosis) ?? validateDeidentified(attendingName);

/** Returns `{surgeryDate, patientCode}` error messages for each of `copies`, each undefined if that field is valid. */
export function validateCopies(copies, fellowship, today) {
  const codes = copies.map((copy) => copy.patientCode.trim().toLowerCase());
  return copies.map((copy, index) => {
    const firstIndex = codes.indexOf(codes[index]);
    const duplicateError =
      codes[index] && firstIndex < index ? `Copy ${firstIndex + 1} already has this code.` : undefined;
    return {
      surgeryDate: validateRecordDate(copy.surgeryDate, fellowship, today),
      patientCode: validateFreeText(copy.patientCode, MAX_LENGTHS.patientCode) ?? duplicateError,
    };
  });
}
