import {ConfirmSheet} from '../../components/ConfirmSheet';
import {useProgramMutation} from '../program/useProgramMutation';
import {describeUnlink} from './changePreviews';

export function UnlinkNameSheet({member, variation, onDismiss}) {
  const deleteVariation = useProgramMutation('DELETE', '/name-variations/{id}');
  return (
    <ConfirmSheet
      title={`Unlink “${variation.name}”?`}
      message={describeUnlink(variation, member)}
      confirmLabel="Unlink name"
      isDestructive
      onConfirm={() => deleteVariation({path: {id: variation.id}}, 'Name unlinked')}
      onDismiss={onDismiss}
    />
  );
}
