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
      message="Fellows and their progress appear here once they accept an invitation.">
      <Button label="Send invitations" onPress={() => openScreen('Invitations')} />
    </EmptyState>
  );
}
