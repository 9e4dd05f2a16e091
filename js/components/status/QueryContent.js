import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {isTransientError} from '../../api/ApiError';
import {Banner} from './Banner';
import {ErrorState} from './EmptyState';
import {Skeleton, SkeletonRows} from './Skeleton';

/**
 * Renders the loading, offline and error states of a useApiQuery or useApiPages result, and otherwise
 * `children(data)`. It refetches when the user returns to the screen. Loaded data stays visible through a
 * transient failure, and disappears when the server refuses the request.
 */
export function QueryContent({query, skeleton = <SkeletonRows />, isErrorCompact = false, children}) {
  const navigation = useNavigation();
  const {currentData, error, isFetching, isUninitialized, refetch} = query;

  useEffect(
    () => (isUninitialized ? undefined : navigation.addListener('focus', () => refetch())),
    [navigation, isUninitialized, refetch],
  );

  if (currentData === undefined || (error && !isTransientError(error))) {
    return error && !isFetching ? (
      <ErrorState isCompact={isErrorCompact} error={error} onRetry={refetch} />
    ) : (
      <Skeleton>{skeleton}</Skeleton>
    );
  }
  return (
    <>
      {error && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message={`${error.code === 'offline' ? 'You’re offline' : 'Couldn’t refresh'}. This may be out of date.`}
          action={{label: 'Retry', onPress: refetch}}
        />
      )}
      {children(currentData)}
    </>
  );
}
