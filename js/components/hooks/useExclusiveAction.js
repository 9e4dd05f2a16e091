import {useRef, useState} from 'react';
import {logError} from '../../api/ApiError';

/** Returns `[runAction, isRunning]`. `runAction` ignores calls while `action` runs, and passes a rejection to `onError`. */
export function useExclusiveAction(action, onError) {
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
      logError(error);
      onError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
