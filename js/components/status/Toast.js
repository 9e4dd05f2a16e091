import {createContext, useCallback, useContext, useEffect, useId, useLayoutEffect, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {MIN_TOUCH_SIZE, RADII} from '../../theme/tokens';
import {useAnnouncement} from '../content/announcements';
import {Icon} from '../content/Icon';
import {Text} from '../content/Text';
import {useIsScreenFocused} from '../hooks/useIsScreenFocused';
import {Row} from '../layout/Layout';

const TOAST_DURATION_MS = 5000;

const ToastContext = createContext(null);
const OutletContext = createContext(null);

/**
 * Returns `showToast({message, isError?, action?: {label, onPress}})`, which replaces the current toast and returns
 * a function that removes the new one.
 */
export function useToast() {
  return useContext(ToastContext);
}

export function ToastProvider({children}) {
  const [toast, setToast] = useState(null);
  // The last outlet displays the toast.
  const [outletIds, setOutletIds] = useState([]);
  const activeOutletId = toast && outletIds.at(-1);
  const removeToast = useCallback((target) => setToast((current) => (current === target ? null : current)), []);
  const dismissToast = useCallback(() => removeToast(toast), [removeToast, toast]);
  const showToast = useCallback(
    (newToast) => {
      setToast(newToast);
      return () => removeToast(newToast);
    },
    [removeToast],
  );

  useAnnouncement(toast?.message, {trigger: toast});

  // Snackbar's own timer restarts when the toast moves to another outlet, and not when its content changes.
  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  const outletState = useMemo(
    () => ({toast, dismissToast, activeOutletId, setOutletIds}),
    [toast, dismissToast, activeOutletId],
  );
  return (
    <ToastContext value={showToast}>
      <OutletContext value={outletState}>{children}</OutletContext>
    </ToastContext>
  );
}

function RegisteredOutlet({isInSheet, style}) {
  const {toast, dismissToast, activeOutletId, setOutletIds} = useContext(OutletContext);
  const outletId = useId();
  const isFocused = useIsScreenFocused();

  useLayoutEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    setOutletIds((ids) => (isInSheet ? [...ids, outletId] : [outletId, ...ids]));
    return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
  }, [isFocused, isInSheet, outletId, setOutletIds]);

  if (activeOutletId !== outletId) {
    return null;
  }
  return (
    <Snackbar
      visible
      duration={Infinity}
      action={toast.action && {...toast.action, contentStyle: styles.action}}
      onDismiss={dismissToast}
      wrapperStyle={[styles.wrapper, style]}
      style={styles.toast}>
      <Row>
        {toast.isError && <Icon name="alert-circle-outline" size={20} color="inverseOnSurface" />}
        {/* ToastProvider announces each toast once. With the key, this Text does not announce a change. */}
        <Text
          key={toast.message}
          role={toast.isError ? 'alert' : 'status'}
          isAnnouncedOnMount={false}
          color="inverseOnSurface"
          style={styles.message}>
          {toast.message}
        </Text>
      </Row>
    </Snackbar>
  );
}

/**
 * The position of the toast in a screen or a sheet. The toast takes its own space in that layout, so it covers no
 * control and moves with the keyboard. The latest outlet that `isInSheet` has priority over the focused screen's.
 */
export function ToastOutlet({isInSheet = false, style}) {
  const {toast} = useContext(OutletContext);
  // A screen registers only during a toast, so that navigation causes no further render.
  return (isInSheet || toast) && <RegisteredOutlet isInSheet={isInSheet} style={style} />;
}

const styles = StyleSheet.create({
  wrapper: {position: 'relative', alignItems: 'center', paddingTop: 6, paddingBottom: 6},
  toast: {width: '100%', maxWidth: 480, margin: 0, borderRadius: RADII.field},
  message: {flex: 1},
  action: {minHeight: MIN_TOUCH_SIZE},
});
