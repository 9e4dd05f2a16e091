import {FormSheet} from '../../components/FormSheet';
import {MessageCard} from '../../components/MessageCard';
import {PillField} from '../../components/PillField';
import {useSubmitForm} from '../../components/useSubmitForm';
import {listOptions, MEMBER_ROLE_LABELS} from '../../domain/labels';
import {useAccountMutation} from '../account/useAccountMutation';

const ROLE_OPTIONS = listOptions(MEMBER_ROLE_LABELS).filter(({value}) => value !== 'director');

export function JoinRequestSheet({program, onDismiss}) {
  const sendRequest = useAccountMutation('POST', '/join');
  const form = useSubmitForm({
    defaultValues: {role: 'fellow'},
    async onSubmit({role}) {
      await sendRequest({programId: program.id, role});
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
      <PillField control={form.control} name="role" label="Your role" options={ROLE_OPTIONS} />
    </FormSheet>
  );
}
