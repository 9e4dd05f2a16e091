import {useRef, useState} from 'react';
import {getErrorMessage} from '../api/ApiError';
import {useToast} from './Toast';

/**
 * Returns `[runAction, isRunning]` for a control. `runAction` ignores calls while `action` runs, and shows a
 * rejection as an error toast. `deviceMessage` describes a failure that did not come from the server.
 */
export function useAsyncAction(action, deviceMessage) {
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // State updates too late to stop the second tap of a double tap.
  const isRunningRef = useRef(false);

  async function runAction(...actionArguments) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      showToast({message: getErrorMessage(error, deviceMessage), isError: true});
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
