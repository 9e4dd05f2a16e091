import {useDispatch} from 'react-redux';
import {useApiMutation} from '../../api/hooks';
import {requestSync} from '../../sync/syncEngine';

/** Returns `sendMutation(body)` for a request that changes GET /me. It resolves after the following sync. */
export function useAccountMutation(method, path) {
  const dispatch = useDispatch();
  const [sendMutation] = useApiMutation(method, path);
  return async (body) => {
    await sendMutation({body});
    await dispatch(requestSync());
  };
}
