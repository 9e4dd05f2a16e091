import {Text} from '../../../components/content/Text';
import {useSubmitForm} from '../../../components/forms/useSubmitForm';
import {FormSheet} from '../../../components/sheets/FormSheet';
import {RoleFields} from '../members/RoleFields';

/** Edits one unsent `invitation` of a roster. */
export function InviteeSheet({invitation: {email, ...assignment}, onSave, onDismiss}) {
  const form = useSubmitForm({
    defaultValues: assignment,
    onSubmit(values) {
      onSave(values);
      onDismiss();
    },
  });
  return (
    <FormSheet title="Edit invitation" submitLabel="Done" form={form} onDismiss={onDismiss}>
      <Text color="textMuted">{email}</Text>
      <RoleFields form={form} email={email} />
    </FormSheet>
  );
}
