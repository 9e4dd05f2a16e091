import {useApiMutation} from '../../components/hooks/useApiMutation';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {describeRemoval} from './changePreviews';

export function RemoveAttendingSheet({member, onDismiss}) {
  const deleteAttending = useApiMutation('DELETE', '/attendings/{id}');
  return (
    <ConfirmSheet
      title={`Remove ${member.name}?`}
      message={describeRemoval(member)}
      confirmLabel="Remove attending"
      isDestructive
      onConfirm={() => deleteAttending({path: {id: member.id}}, 'Attending removed')}
      onDismiss={onDismiss}
    />
  );
}
