import {Button} from '../../components/controls/Button';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {EmptyState} from '../../components/status/EmptyState';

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
