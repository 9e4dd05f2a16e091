import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {useOpenScreen} from '../../components/useOpenScreen';

export function NoFellows({isCompact}) {
  const openScreen = useOpenScreen();
  return (
    <EmptyState
      isCompact={isCompact}
      icon="account-group-outline"
      title="No current fellows"
      message="Invite your fellows, and their progress will appear here.">
      <Button label="Send invitations" onPress={() => openScreen('Invitations')} />
    </EmptyState>
  );
}
