import {TextField} from '../../../components/forms/TextField';
import {MAX_LENGTHS} from '../../../domain/cases/caseValidation';

/** The note of a feedback request. Unless `isAttendingLinked`, it explains that the director routes the request. */
export function NoteField({isAttendingLinked, ...props}) {
  return (
    <TextField
      multiline
      label="Note (optional)"
      placeholder="What would you like feedback on?"
      hint={
        !isAttendingLinked &&
        'This case isn’t linked to an attending yet. Your program director will pass the request on.'
      }
      maxLength={MAX_LENGTHS.note}
      {...props}
    />
  );
}
