import {useDispatch, useSelector} from 'react-redux';
import {SwitchRow} from '../../components/controls/SwitchRow';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {describeMethod} from './biometricMethods';
import {useLock} from './LockContext';
import {disableLock, selectIsLockEnabled} from './lockSetting';
import {useEnableLock} from './useEnableLock';

/** An enabled lock can be turned off even after its biometric enrollment is removed. */
export function useHasLockSwitch() {
  const {method} = useLock();
  return useSelector(selectIsLockEnabled) || method !== null;
}

export function LockSwitchRow() {
  const dispatch = useDispatch();
  const isEnabled = useSelector(selectIsLockEnabled);
  const {name, icon} = describeMethod(useLock().method);
  const [turnOnLock] = useEnableLock();
  const [turnOffLock] = useAsyncAction(() => dispatch(disableLock()));
  return (
    <SwitchRow
      icon={icon}
      title={`Lock with ${name}`}
      value={isEnabled}
      onChange={isEnabled ? turnOffLock : turnOnLock}
    />
  );
}
