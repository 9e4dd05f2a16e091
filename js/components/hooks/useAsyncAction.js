import {getErrorMessage} from '../../api/ApiError';
import {useToast} from '../status/Toast';
import {useExclusiveAction} from './useExclusiveAction';

/**
 * Returns `[runAction, isRunning]` for a control. `runAction` ignores calls while `action` runs, and shows a
 * rejection as an error toast. `deviceMessage` describes a failure that did not come from the server.
 */
export function useAsyncAction(action, deviceMessage) {
  const showToast = useToast();
  return useExclusiveAction(action, (error) =>
    showToast({message: getErrorMessage(error, deviceMessage), isError: true}),
  );
}
