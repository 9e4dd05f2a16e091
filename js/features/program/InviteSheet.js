import {FormSheet} from '../../components/FormSheet';
import {useSubmitForm} from '../../components/useSubmitForm';
import {AccountEmailField} from '../account/AccountFields';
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
      <AccountEmailField
        control={form.control}
        hint="They get a code that works only for this address."
        autoComplete="off"
      />
      <RoleFields form={form} />
    </FormSheet>
  );
}
