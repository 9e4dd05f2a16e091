import {Button} from '../../components/controls/Button';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {Columns, Stack} from '../../components/layout/Layout';
import {Screen} from '../../components/layout/Screen';
import {EmptyState} from '../../components/status/EmptyState';
import {SkeletonCard, SkeletonRows} from '../../components/status/Skeleton';
import {CompleteLogGate} from './CompleteLogGate';

const SKELETON = (
  <Columns>
    <Stack>
      <SkeletonCard height={48} />
      <SkeletonRows rowCount={4} />
    </Stack>
    <SkeletonRows rowCount={3} />
  </Columns>
);

/** Replaces a screen whose case is not on this device. */
export function MissingCaseScreen() {
  const openScreen = useOpenScreen();
  return (
    <Screen title="Case" width="full">
      <CompleteLogGate skeleton={SKELETON}>
        <EmptyState
          icon="file-search-outline"
          title="Case not found"
          message="It isn’t in your log. It may have been deleted.">
          <Button label="Go to your cases" variant="outlined" onPress={() => openScreen('Cases')} />
        </EmptyState>
      </CompleteLogGate>
    </Screen>
  );
}
