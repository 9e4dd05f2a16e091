import {Text} from '../../components/content/Text';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {FormSheet} from '../../components/sheets/FormSheet';
import {Banner} from '../../components/status/Banner';
import {DirectorFields} from '../program/creation/DirectorFields';

export function DirectorInvitationSheet({program: {id, name, invitation, memberCount}, onDismiss}) {
  const inviteDirector = useApiMutation('POST', '/admin/programs/{programId}/director-invitation');
  const form = useSubmitForm({
    defaultValues: {directorName: invitation?.facultyName ?? '', directorEmail: invitation?.email ?? ''},
    async onSubmit(body) {
      await inviteDirector({path: {programId: id}, body}, 'Invitation sent');
      onDismiss();
    },
  });
  return (
    <FormSheet title="Invite a director" form={form} submitLabel="Send invitation" onDismiss={onDismiss}>
      <Text color="textMuted">
        The director of {name} sees all its cases and feedback.
        {invitation && ' This replaces the earlier invitation.'}
      </Text>
      <DirectorFields form={form} />
      {memberCount > 0 && (
        <Banner message="Once a program has case logs, the successor must already be a member. Its members get an email that says who was invited." />
      )}
    </FormSheet>
  );
}
