import {createContext, useCallback, useContext, useEffect, useState} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {RADII, SPACING} from '../../theme/tokens';
import {Icon} from '../content/Icon';
import {Text} from '../content/Text';
import {Row} from '../layout/Layout';

const TOAST_DURATION_MS = 5000;

const ToastContext = createContext(null);

/** Returns `showToast({message, isError?, action?: {label, onPress}})`. A new toast replaces the current one. */
export function useToast() {
  return useContext(ToastContext);
}

/** While `isMuted`, a toast is not announced to screen readers. */
export function ToastProvider({isMuted = false, children}) {
  const [toast, setToast] = useState(null);
  const dismissToast = useCallback(() => setToast((current) => (current === toast ? null : current)), [toast]);

  useEffect(() => {
    if (toast && !isMuted) {
      AccessibilityInfo.announceForAccessibility(toast.message);
    }
  }, [toast, isMuted]);

  // Snackbar's own timer does not restart when its content changes.
  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Snackbar
          visible
          duration={Infinity}
          action={toast.action}
          onDismiss={dismissToast}
          wrapperStyle={styles.wrapper}
          style={styles.toast}>
          <Row>
            {toast.isError && <Icon name="alert-circle-outline" size={20} color="inverseOnSurface" />}
            <Text role={toast.isError ? 'alert' : 'status'} color="inverseOnSurface" style={styles.message}>
              {toast.message}
            </Text>
          </Row>
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  // Clears the tab bar and a screen's footer.
  wrapper: {bottom: 72, alignItems: 'center', paddingHorizontal: SPACING.lg},
  toast: {width: '100%', maxWidth: 480, borderRadius: RADII.field},
  message: {flex: 1},
});
