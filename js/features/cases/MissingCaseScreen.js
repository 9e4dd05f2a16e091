import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Columns, Stack} from '../../components/Layout';
import {Screen} from '../../components/Screen';
import {SkeletonCard, SkeletonRows} from '../../components/Skeleton';
import {useOpenScreen} from '../../components/useOpenScreen';
import {CompleteLogGate} from '../syncStatus/CompleteLogGate';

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
