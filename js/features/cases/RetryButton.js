import {useDispatch} from 'react-redux';
import {Button} from '../../components/controls/Button';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {retryEntries} from '../../sync/recordActions';

/** Uploads the refused case `record` again. */
export function RetryButton({record, variant = 'destructive'}) {
  const dispatch = useDispatch();
  const [retryUpload] = useAsyncAction(() => dispatch(retryEntries([{collection: 'cases', record}])));
  return <Button isCompact label="Retry" icon="refresh" variant={variant} onPress={retryUpload} />;
}
