import {getErrorMessage} from '../../api/ApiError';
import {useToast} from '../status/Toast';
import {useExclusiveAction} from './useExclusiveAction';

/**
 * Returns `[runAction, isRunning]` for a control. `runAction` ignores calls while `action` runs, and shows a
 * rejection as an error toast. `fallbackMessage` describes a failure of neither a request nor the storage.
 */
export function useAsyncAction(action, fallbackMessage) {
  const showToast = useToast();
  return useExclusiveAction(action, (error) =>
    showToast({message: getErrorMessage(error, fallbackMessage), isError: true}),
  );
}
