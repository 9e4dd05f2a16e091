import {useIsFocused} from '@react-navigation/native';
import {useApiQuery} from '../../api/hooks';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {SkeletonCard} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {DataCopyCard} from './DataCopyCard';
import {DeletionCard} from './DeletionCard';

// The worker finishes a copy within seconds.
const POLLING_INTERVAL_MS = 4000;

const skeleton = (
  <>
    <SkeletonCard />
    <SkeletonCard />
  </>
);

export function PrivacyScreen() {
  const query = useApiQuery('/privacy', undefined, {pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0});
  return (
    <Screen title="Privacy and data" onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={skeleton}>
        {({exportRequest, deletionRequest, dataCopy}) => (
          <>
            <DataCopyCard request={exportRequest} dataCopy={dataCopy} />
            <DeletionCard request={deletionRequest} hasRequestedCopy={Boolean(exportRequest || dataCopy)} />
          </>
        )}
      </QueryContent>
      <Text variant="caption" color="textMuted" align="center">
        Plana has no ads and no tracking. A case is seen only by its fellow, its attending and the program’s staff.
      </Text>
    </Screen>
  );
}
