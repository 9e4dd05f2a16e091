import {useDispatch} from 'react-redux';
import {useApiMutation} from '../../api/hooks';
import {useToast} from '../../components/Toast';
import {requestSync} from '../../sync/syncEngine';

/**
 * Returns `sendChange({path, body}, successMessage)`. After the request succeeds, it shows `successMessage` and
 * refreshes this device's copies of the account and the catalog, which hold the program's settings.
 */
export function useProgramMutation(method, route) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const [sendMutation] = useApiMutation(method, route);
  return async function sendChange({path, body}, successMessage) {
    await sendMutation({params: {path}, body});
    dispatch(requestSync());
    showToast({message: successMessage});
  };
}
