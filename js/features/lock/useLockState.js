/* global performance */
import {useCallback, useEffect, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {useSelector} from 'react-redux';
import {hasLockTimedOut} from '../../domain/account/lockTimeout';
import {selectSessionStatus} from '../../state/sessionSlice';
import {selectIsLockEnabled} from './lockSetting';

const readClocks = () => ({wallMs: Date.now(), monotonicMs: performance.now()});

/** The setting is unknown until the stored session has been read. */
const selectIsSettingKnown = (state) => ['signedIn', 'signedOut'].includes(selectSessionStatus(state));

export function useLockState() {
  const isEnabled = useSelector(selectIsLockEnabled);
  const isSettingKnown = useSelector(selectIsSettingKnown);
  const [isActive, setIsActive] = useState(AppState.currentState === 'active');
  // True at a cold start, so terminating the app never avoids the lock.
  const [needsUnlock, setNeedsUnlock] = useState(true);
  const inactiveSinceRef = useRef(null);

  // A user who then signs in or enables the lock has just authenticated.
  if (needsUnlock && isSettingKnown && !isEnabled) {
    setNeedsUnlock(false);
  }

  useEffect(() => {
    function handleAppState(appState) {
      setIsActive(appState === 'active');
      if (appState !== 'active') {
        inactiveSinceRef.current ??= readClocks();
        return;
      }
      if (inactiveSinceRef.current && hasLockTimedOut(inactiveSinceRef.current, readClocks())) {
        setNeedsUnlock(true);
      }
      inactiveSinceRef.current = null;
    }

    handleAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', handleAppState);
    return () => subscription.remove();
  }, []);

  const unlockApp = useCallback(() => {
    // iOS is 'inactive' until after the Face ID prompt closes, and that time must not count toward the timeout.
    inactiveSinceRef.current &&= readClocks();
    setNeedsUnlock(false);
  }, []);

  return {isActive, isLocked: isEnabled && needsUnlock, isCovered: isEnabled && (needsUnlock || !isActive), unlockApp};
}
