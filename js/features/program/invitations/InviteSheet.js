import {useWatch} from 'react-hook-form';
import {AccountEmailField} from '../../../components/forms/AccountFields';
import {useSubmitForm} from '../../../components/forms/useSubmitForm';
import {useApiMutation} from '../../../components/hooks/useApiMutation';
import {useOpenScreen} from '../../../components/hooks/useOpenScreen';
import {FormSheet} from '../../../components/sheets/FormSheet';
import {useAssignmentDefaults} from '../members/roleAssignment';
import {RoleFields} from '../members/RoleFields';
import {useExclusionNotice} from '../members/useExclusionNotice';

/** The form is prefilled from `attending`, the `{id, name}` of an attending without an account, or from `person`. */
export function InviteSheet({attending, person = {}, onDismiss}) {
  const openScreen = useOpenScreen();
  const sendInvitation = useApiMutation('POST', '/program/invitations');
  const invitee = attending ? {role: 'attending', facultyName: attending.name, claimedMemberId: attending.id} : person;
  const assignmentDefaults = useAssignmentDefaults(invitee);
  const form = useSubmitForm({
    defaultValues: {email: person.email ?? '', ...assignmentDefaults},
    async onSubmit(body) {
      await sendInvitation({body}, `Invitation sent to ${body.email.trim()}`);
      onDismiss();
    },
  });
  const exclusionNotice = useExclusionNotice(form, person);
  const email = useWatch({control: form.control, name: 'email'});

  function openRoster() {
    onDismiss();
    openScreen('InvitePeople');
  }

  const isBlank = !attending && !person.email && !form.formState.isDirty;
  return (
    <FormSheet
      notice={exclusionNotice}
      title="Invite to the program"
      submitLabel="Send invitation"
      form={form}
      alternative={isBlank && {label: 'Paste a list of people', icon: 'content-paste', onPress: openRoster}}
      onDismiss={onDismiss}>
      <AccountEmailField
        control={form.control}
        hint="They get a code that works only for this address."
        autoComplete="off"
      />
      <RoleFields form={form} email={email} />
    </FormSheet>
  );
}
