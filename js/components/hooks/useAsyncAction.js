import {useRef} from 'react';
import {getErrorMessage} from '../../api/ApiError';
import {useToast} from '../status/Toast';
import {useExclusiveAction} from './useExclusiveAction';

/**
 * Returns `[runAction, isRunning]` for a control. `runAction` ignores calls while `action` runs, and shows a
 * rejection as an error toast until the next attempt. `fallbackMessage` describes a failure of neither a request nor
 * the storage.
 */
export function useAsyncAction(action, fallbackMessage) {
  const showToast = useToast();
  const removeErrorToastRef = useRef(null);

  function attemptAction(...actionArguments) {
    removeErrorToastRef.current?.();
    return action(...actionArguments);
  }

  return useExclusiveAction(attemptAction, (error) => {
    removeErrorToastRef.current = showToast({message: getErrorMessage(error, fallbackMessage), isError: true});
  });
}
