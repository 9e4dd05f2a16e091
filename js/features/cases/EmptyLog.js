import {Button} from '../../components/controls/Button';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {EmptyState} from '../../components/status/EmptyState';
import {usePermission} from '../../session/usePermission';

export function EmptyLog({isCompact}) {
  const openScreen = useOpenScreen();
  if (!usePermission('log_cases')) {
    return <EmptyState isCompact={isCompact} title="No cases" message="You didn’t log any cases as a fellow." />;
  }
  return (
    <EmptyState
      isCompact={isCompact}
      title="Your log starts here"
      message="A case takes a few taps, and it works without a signal.">
      <Button label="Log your first case" onPress={() => openScreen('LogCase')} />
      <Button label="Import a spreadsheet" variant="outlined" onPress={() => openScreen('ImportCases')} />
    </EmptyState>
  );
}
