/* global performance */
import {useCallback, useEffect, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {useSelector} from 'react-redux';
import {hasLockTimedOut} from '../../domain/lockTimeout';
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
  const departureRef = useRef(null);

  // A user who then signs in or enables the lock has just authenticated.
  if (needsUnlock && isSettingKnown && !isEnabled) {
    setNeedsUnlock(false);
  }

  useEffect(() => {
    function handleAppState(appState) {
      setIsActive(appState === 'active');
      if (appState !== 'active') {
        departureRef.current ??= readClocks();
        return;
      }
      if (departureRef.current && hasLockTimedOut(departureRef.current, readClocks())) {
        setNeedsUnlock(true);
      }
      departureRef.current = null;
    }

    handleAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', handleAppState);
    return () => subscription.remove();
  }, []);

  const unlockApp = useCallback(() => {
    // iOS is 'inactive' until after the Face ID prompt closes, and that time must not count as an absence.
    departureRef.current &&= readClocks();
    setNeedsUnlock(false);
  }, []);

  return {isActive, isLocked: isEnabled && needsUnlock, isCovered: isEnabled && (needsUnlock || !isActive), unlockApp};
}
