import {useEffect, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {ErrorBoundary} from './components/status/ErrorBoundary';
import {ToastProvider} from './components/status/Toast';
import {LockGate} from './features/lock/LockGate';
import {PushProvider} from './features/notifications/PushProvider';
import {RootNavigator} from './navigation/RootNavigator';
import {startLifecycle} from './session/lifecycle';
import {ServicesContext} from './state/services';
import {createStore} from './store';
import {SystemThemeProvider} from './theme/SystemThemeProvider';

/**
 * @param {object} props
 * @param {import('./state/services').Services} props.services
 * @param {string} [props.launchUrl] The link that started the app on iOS.
 * @param {(store: object) => () => void} [props.attachStore] Shares the store with the phone's background fetch.
 */
export function App({services, launchUrl, attachStore}) {
  const [store] = useState(() => createStore(services));

  useEffect(() => attachStore?.(store), [attachStore, store]);
  useEffect(() => store.dispatch(startLifecycle()), [store]);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <SystemThemeProvider>
              <ErrorBoundary>
                <LockGate>
                  <ToastProvider>
                    <PushProvider>
                      <RootNavigator launchUrl={launchUrl} />
                    </PushProvider>
                  </ToastProvider>
                </LockGate>
              </ErrorBoundary>
            </SystemThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
