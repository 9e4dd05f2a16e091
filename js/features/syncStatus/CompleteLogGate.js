import {useDispatch, useSelector} from 'react-redux';
import {Button} from '../../components/controls/Button';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {EmptyState} from '../../components/status/EmptyState';
import {Skeleton, SkeletonRows} from '../../components/status/Skeleton';
import {selectIsOnline} from '../../state/deviceSlice';
import {selectIsLogComplete, selectIsLogLoading} from '../../sync/statusSelectors';
import {requestSync} from '../../sync/syncEngine';
import {selectSyncProgress} from '../../sync/syncSlice';

const OFFLINE_CONTENT = {
  icon: 'cloud-off-outline',
  tone: 'warning',
  title: 'You’re offline',
  message: 'Your log finishes downloading when you reconnect.',
};
const FAILURE_CONTENT = {icon: 'cloud-alert-outline', tone: 'error', title: 'Couldn’t download your log'};

function DownloadFailure() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const {failureMessage} = useSelector(selectSyncProgress);
  const [retryDownload, isRetrying] = useAsyncAction(() => dispatch(requestSync()));
  const content = isOnline ? {...FAILURE_CONTENT, message: failureMessage} : OFFLINE_CONTENT;
  return (
    <EmptyState {...content}>
      <Button label="Retry" icon="refresh" variant="outlined" isLoading={isRetrying} onPress={retryDownload} />
    </EmptyState>
  );
}

/**
 * Renders `children` once the whole log is on this device. Until then a figure would be too low and an empty state
 * would be false, so it renders `skeleton`, or `failureState` if the download has stopped.
 */
export function CompleteLogGate({skeleton = <SkeletonRows />, failureState = <DownloadFailure />, children}) {
  const isComplete = useSelector(selectIsLogComplete);
  const isLoading = useSelector(selectIsLogLoading);
  if (isComplete) {
    return children;
  }
  return isLoading ? <Skeleton>{skeleton}</Skeleton> : failureState;
}
