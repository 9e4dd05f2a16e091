import {useDispatch} from 'react-redux';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {requestSync} from '../../sync/syncEngine';

/** Returns `[requestCopy, isRequesting]`. Pending records upload first, so that the copy includes them. */
export function useCopyRequest() {
  const dispatch = useDispatch();
  const sendRequest = useApiMutation('POST', '/privacy/export');
  return useAsyncAction(async () => {
    await dispatch(requestSync());
    await sendRequest();
  });
}
