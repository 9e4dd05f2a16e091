import {useIsFocused} from '@react-navigation/native';
import {useApiQuery} from '../../api/hooks';
import {Columns, Stack} from '../../components/layout/Layout';
import {Screen} from '../../components/layout/Screen';
import {QueryContent} from '../../components/status/QueryContent';
import {SkeletonCard, SkeletonRows} from '../../components/status/Skeleton';
import {DataCopyCard} from './DataCopyCard';
import {DeletionCard} from './DeletionCard';
import {PrivacyPractices} from './PrivacyPractices';
import {useCopyRequest} from './useCopyRequest';

// The worker finishes a copy within seconds.
const POLL_INTERVAL_MS = 4000;

const SKELETON = (
  <Columns>
    <Stack>
      <SkeletonCard />
      <SkeletonCard />
    </Stack>
    <SkeletonRows rowCount={4} />
  </Columns>
);

/** Returns the query of GET /privacy, which polls while the worker prepares a copy. */
function usePrivacyQuery() {
  const isFocused = useIsFocused();
  const query = useApiQuery('/privacy');
  const isPreparingCopy = Boolean(query.currentData?.exportRequest);
  // Both subscriptions share one cache entry, so this one refreshes `query`.
  useApiQuery('/privacy', undefined, {skip: !(isFocused && isPreparingCopy), pollingInterval: POLL_INTERVAL_MS});
  return query;
}

export function PrivacyScreen() {
  const query = usePrivacyQuery();
  const [requestCopy, isRequesting] = useCopyRequest();
  return (
    <Screen title="Privacy and data" width="full" onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={SKELETON}>
        {({exportRequest, deletionRequest, dataCopy, isOnlyAdmin}) => (
          <Columns>
            <Stack>
              <DataCopyCard
                request={exportRequest}
                dataCopy={dataCopy}
                isRequesting={isRequesting}
                onRequestCopy={requestCopy}
              />
              <DeletionCard
                request={deletionRequest}
                isOnlyAdmin={isOnlyAdmin}
                hasRequestedCopy={Boolean(exportRequest || dataCopy)}
                onRequestCopy={requestCopy}
              />
            </Stack>
            <PrivacyPractices />
          </Columns>
        )}
      </QueryContent>
    </Screen>
  );
}
