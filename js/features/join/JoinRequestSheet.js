import {PillField} from '../../components/forms/PillField';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {FormSheet} from '../../components/sheets/FormSheet';
import {MessageCard} from '../../components/status/MessageCard';
import {NON_DIRECTOR_ROLE_OPTIONS} from '../program/members/roleAssignment';

export function JoinRequestSheet({program, onDismiss}) {
  const sendRequest = useApiMutation('POST', '/join', {waitsForSync: true});
  const form = useSubmitForm({
    defaultValues: {role: null},
    async onSubmit({role}) {
      await sendRequest({body: {programId: program.id, role}});
      onDismiss();
    },
  });
  return (
    <FormSheet title="Ask to join" form={form} hasChanges={false} submitLabel="Send request" onDismiss={onDismiss}>
      <MessageCard
        icon="hospital-building"
        title={program.name}
        message="Its director and coordinators will see your name and email."
      />
      <PillField
        control={form.control}
        name="role"
        label="Your role"
        options={NON_DIRECTOR_ROLE_OPTIONS}
        rules={{required: 'Choose your role.'}}
      />
    </FormSheet>
  );
}
