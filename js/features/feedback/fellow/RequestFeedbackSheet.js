import {useDispatch, useSelector} from 'react-redux';
import {Text} from '../../../components/content/Text';
import {FormField} from '../../../components/forms/FormField';
import {useSubmitForm} from '../../../components/forms/useSubmitForm';
import {FormSheet} from '../../../components/sheets/FormSheet';
import {MAX_LENGTHS} from '../../../domain/cases/caseValidation';
import {validateFreeText} from '../../../domain/text/deidentification';
import {requestFeedback} from './feedbackActions';
import {selectRecipientName} from './feedbackSelectors';
import {NoteField} from './NoteField';

export function RequestFeedbackSheet({record, onDismiss}) {
  const dispatch = useDispatch();
  const recipientName = useSelector((state) => selectRecipientName(state, record));
  const form = useSubmitForm({
    defaultValues: {note: ''},
    async onSubmit({note}) {
      await dispatch(requestFeedback(record.id, note));
      onDismiss();
    },
  });
  return (
    <FormSheet title="Request feedback" form={form} submitLabel="Send request" onDismiss={onDismiss}>
      <Text color="textMuted">This asks {recipientName} for an autonomy level and an optional comment.</Text>
      <FormField
        as={NoteField}
        control={form.control}
        name="note"
        isAttendingLinked={Boolean(record.attendingMemberId)}
        rules={{validate: (note) => validateFreeText(note, MAX_LENGTHS.note)}}
      />
    </FormSheet>
  );
}
