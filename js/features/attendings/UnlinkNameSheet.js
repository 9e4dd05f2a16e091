import {useApiMutation} from '../../components/hooks/useApiMutation';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {describeUnlink} from './changePreviews';

export function UnlinkNameSheet({member, variation, onDismiss}) {
  const deleteVariation = useApiMutation('DELETE', '/name-variations/{id}');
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
