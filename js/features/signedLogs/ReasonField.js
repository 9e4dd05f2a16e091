import {FormField} from '../../components/forms/FormField';
import {validateDeidentified} from '../../domain/text/deidentification';

const MAX_REASON_LENGTH = 280;
const RULES = {validate: (reason) => (reason.trim() ? validateDeidentified(reason) : 'Enter a reason.')};

/** A director's reason for declining or revoking. */
export function ReasonField(props) {
  return (
    <FormField
      multiline
      name="reason"
      label="Reason"
      hint="The fellow and your program’s staff can read this."
      maxLength={MAX_REASON_LENGTH}
      rules={RULES}
      {...props}
    />
  );
}
