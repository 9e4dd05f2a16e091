import {useEffect, useMemo, useState} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {AnnouncementsMutedContext} from '../../components/content/announcements';
import {Logo} from '../../components/content/Logo';
import {GradientBackground} from '../../components/layout/GradientBackground';
import {OverlayHost} from '../../components/sheets/OverlayHost';
import {ToastProvider} from '../../components/status/Toast';
import {useServices} from '../../state/services';
import {LockContext} from './LockContext';
import {LockScreen} from './LockScreen';
import {useLockState} from './useLockState';

/** Reads the method again when `isActive` changes, because the user enrolls in the system's settings. */
function useBiometricMethod(isActive) {
  const {biometrics} = useServices();
  const [method, setMethod] = useState(null);
  useEffect(() => {
    biometrics.getMethod().then(setMethod);
  }, [biometrics, isActive]);
  return method;
}

function AppSwitcherCover() {
  return (
    <View accessible role="img" aria-label="Plana" style={styles.cover}>
      <Logo size={96} />
    </View>
  );
}

/** Hides `children` while the app is locked or in the app switcher. They stay mounted, so typed text is kept. */
export function LockGate({children}) {
  const {isActive, isLocked, isCovered, unlockApp} = useLockState();
  const method = useBiometricMethod(isActive);
  const lock = useMemo(() => ({isLocked, method}), [isLocked, method]);
  return (
    <LockContext value={lock}>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        inert={isCovered}
        style={[styles.content, isCovered && styles.coveredContent]}>
        <AnnouncementsMutedContext value={isLocked}>{children}</AnnouncementsMutedContext>
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          <StatusBar barStyle="light-content" />
          <GradientBackground />
          <ToastProvider>
            <OverlayHost>
              {isLocked ? <LockScreen isAppActive={isActive} onUnlock={unlockApp} /> : <AppSwitcherCover />}
            </OverlayHost>
          </ToastProvider>
        </View>
      )}
    </LockContext>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
  coveredContent: {opacity: 0, pointerEvents: 'none'},
  cover: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
