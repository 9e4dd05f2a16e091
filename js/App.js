import {useEffect, useState} from 'react';
import {useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {ErrorBoundary} from './components/status/ErrorBoundary';
import {ToastProvider} from './components/status/Toast';
import {useLock} from './features/lock/LockContext';
import {LockGate} from './features/lock/LockGate';
import {PushProvider} from './features/notifications/PushProvider';
import {RootNavigator} from './navigation/RootNavigator';
import {startLifecycle} from './session/lifecycle';
import {ServicesContext} from './state/services';
import {createStore} from './store';
import {DARK_THEME, LIGHT_THEME} from './theme/theme';

/** Everything that the lock hides: screens, sheets and toasts. */
function AppContent() {
  const {isLocked} = useLock();
  return (
    <ToastProvider isMuted={isLocked}>
      <PushProvider>
        <RootNavigator />
      </PushProvider>
    </ToastProvider>
  );
}

/** @param {{services: import('./state/services').Services}} props */
export function App({services}) {
  const [store] = useState(() => createStore(services));
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;

  useEffect(() => store.dispatch(startLifecycle()), [store]);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <PaperProvider theme={theme}>
              <ErrorBoundary>
                <LockGate>
                  <AppContent />
                </LockGate>
              </ErrorBoundary>
            </PaperProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
