import {useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {Skeleton, SkeletonCard, SkeletonRows} from '../../components/Skeleton';
import {useOpenScreen} from '../../components/useOpenScreen';
import {selectIsLogLoading} from '../../sync/statusSelectors';

/** Replaces a screen whose case is not on this device. */
export function MissingCaseScreen() {
  const openScreen = useOpenScreen();
  const isLoading = useSelector(selectIsLogLoading);
  return (
    <Screen title="Case">
      {isLoading ? (
        <Skeleton>
          <SkeletonCard height={48} />
          <SkeletonRows />
        </Skeleton>
      ) : (
        <EmptyState
          icon="file-search-outline"
          title="Case not found"
          message="It isn’t in your log. It may have been deleted.">
          <Button label="Go to your cases" variant="outlined" onPress={() => openScreen('Cases')} />
        </EmptyState>
      )}
    </Screen>
  );
}
