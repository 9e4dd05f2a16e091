import {useWatch} from 'react-hook-form';
import {useApiMutation} from '../../api/hooks';
import {Banner} from '../../components/Banner';
import {RequestCard} from '../feedback/RequestCard';
import {ChangeSheet, useChangeForm} from './ChangeSheet';
import {FacultyPicker} from './FacultyPicker';

export function describeUnroutedReason({reason, typedName}) {
  const descriptions = {
    no_match: `“${typedName}” matches no one`,
    returned: `Logged with “${typedName}”, returned as “Not my case”`,
    no_account: `“${typedName}” has no account yet`,
    inactive: `“${typedName}” isn’t an active attending`,
  };
  return descriptions[reason];
}

export function RouteRequestSheet({request, directory, openSheet, onDismiss}) {
  const [postRouting] = useApiMutation('POST', '/feedback/requests/{id}/route');
  const recipients = directory.faculty.filter(({status}) => status === 'active');
  const getRecipientName = (memberId) => recipients.find(({id}) => id === memberId)?.name;
  const unlinkedName =
    request.reason === 'no_match'
      ? directory.unlinkedNames.find(({variant}) => variant === request.variant)
      : undefined;
  const suggestedIds = unlinkedName?.suggestedMemberIds.filter(getRecipientName) ?? [];
  const form = useChangeForm({
    defaultValues: {memberId: suggestedIds[0] ?? null},
    async applyChange({memberId}) {
      await postRouting({params: {path: {id: request.id}}, body: {memberId}});
      return `Sent to ${getRecipientName(memberId)}`;
    },
    onDismiss,
  });
  const recipientName = getRecipientName(useWatch({control: form.control, name: 'memberId'}));
  return (
    <ChangeSheet
      title="Route request"
      form={form}
      preview={recipientName && `Only this case will move to ${recipientName}.`}
      submitLabel="Send request"
      alternative={
        unlinkedName && {label: 'Link the name for all its cases', onPress: () => openSheet('linkName', {unlinkedName})}
      }
      onDismiss={onDismiss}>
      <RequestCard request={request} />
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
