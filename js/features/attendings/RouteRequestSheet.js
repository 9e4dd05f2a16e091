import {useWatch} from 'react-hook-form';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {Banner} from '../../components/status/Banner';
import {RequestCard} from '../feedback/RequestCard';
import {ChangeSheet} from './ChangeSheet';
import {FacultyPicker} from './FacultyPicker';
import {describeUnroutedReason} from './unroutedReasons';

export function RouteRequestSheet({request, today, directory, openSheet, onDismiss}) {
  const postRouting = useApiMutation('POST', '/feedback/requests/{id}/route');
  const recipients = directory.faculty.filter(({status}) => status === 'active');
  const getRecipientName = (memberId) => recipients.find(({id}) => id === memberId)?.name;
  const unlinkedName =
    request.reason === 'no_match'
      ? directory.unlinkedNames.find(({variant}) => variant === request.variant)
      : undefined;
  const suggestedIds = unlinkedName?.suggestedMemberIds.filter(getRecipientName) ?? [];
  const form = useSubmitForm({
    defaultValues: {memberId: suggestedIds[0] ?? null},
    async onSubmit({memberId}) {
      await postRouting({path: {id: request.id}, body: {memberId}}, `Sent to ${getRecipientName(memberId)}`);
      onDismiss();
    },
  });
  const recipientName = getRecipientName(useWatch({control: form.control, name: 'memberId'}));
  return (
    <ChangeSheet
      title="Route request"
      form={form}
      hasChanges={false}
      preview={recipientName && `Only this case will move to ${recipientName}.`}
      submitLabel="Send request"
      isSubmitDisabled={!recipientName}
      alternative={
        unlinkedName && {label: 'Link the name for all its cases', onPress: () => openSheet('linkName', {unlinkedName})}
      }
      onDismiss={onDismiss}>
      <RequestCard request={request} today={today} />
      <Banner tone="warning" icon="call-split" message={`${describeUnroutedReason(request)}.`} />
      <FacultyPicker
        control={form.control}
        label="Who should answer?"
        faculty={recipients}
        suggestedIds={suggestedIds}
      />
    </ChangeSheet>
  );
}
