import {useApiMutation} from '../../api/hooks';
import {useToast} from '../../components/Toast';

/** Returns `sendChange({path, body}, successMessage)`, which shows `successMessage` after the request succeeds. */
export function useProgramMutation(method, route) {
  const showToast = useToast();
  const [sendMutation] = useApiMutation(method, route);
  return async function sendChange({path, body}, successMessage) {
    await sendMutation({params: {path}, body});
    showToast({message: successMessage});
  };
}
