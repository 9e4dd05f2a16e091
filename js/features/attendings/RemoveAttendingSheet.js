import {ConfirmSheet} from '../../components/ConfirmSheet';
import {useProgramMutation} from '../program/useProgramMutation';
import {describeRemoval} from './changePreviews';

export function RemoveAttendingSheet({member, onDismiss}) {
  const deleteAttending = useProgramMutation('DELETE', '/attendings/{id}');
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
