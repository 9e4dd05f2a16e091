import {FormField} from '../../components/FormField';
import {FormSheet} from '../../components/FormSheet';
import {EmailField} from '../../components/TextField';
import {useSubmitForm} from '../../components/useSubmitForm';
import {buildAssignmentValues} from './roleAssignment';
import {RoleFields} from './RoleFields';
import {useProgramMutation} from './useProgramMutation';

/** The form is prefilled from `attending`, the `{id, name}` of an attending without an account, or from `person`. */
export function InviteSheet({attending, person = {}, onDismiss}) {
  const sendInvitation = useProgramMutation('POST', '/program/invitations');
  const invitee = attending ? {role: 'attending', facultyName: attending.name, claimedMemberId: attending.id} : person;
  const form = useSubmitForm({
    defaultValues: {email: person.email ?? '', ...buildAssignmentValues(invitee)},
    async onSubmit(body) {
      await sendInvitation({body}, `Invitation sent to ${body.email.trim()}`);
      onDismiss();
    },
  });
  return (
    <FormSheet title="Invite to the program" submitLabel="Send invitation" form={form} onDismiss={onDismiss}>
      <FormField
        as={EmailField}
        control={form.control}
        name="email"
        hint="They get a code that works only for this address."
        autoComplete="off"
        maxLength={254}
        rules={{required: 'Enter their email.'}}
      />
      <RoleFields form={form} />
    </FormSheet>
  );
}
