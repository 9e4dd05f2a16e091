import {useDispatch} from 'react-redux';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {useToast} from '../../components/status/Toast';
import {describeMethod} from './biometricMethods';
import {useLock} from './LockContext';
import {enableLock} from './lockSetting';

/** Returns `[turnOnLock, isPrompting]`. A toast reports every outcome except a cancelled prompt. */
export function useEnableLock() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const {name} = describeMethod(useLock().method);
  return useAsyncAction(async () => {
    const outcome = await dispatch(enableLock());
    if (outcome === 'succeeded') {
      showToast({message: `Plana now unlocks with ${name}.`});
    } else if (outcome === 'failed') {
      showToast({message: `Couldn’t use ${name}. Check it in Settings and try again.`, isError: true});
    }
  });
}
