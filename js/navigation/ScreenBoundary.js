import {useIsFocused} from '@react-navigation/native';
import {useDeferredValue, useState} from 'react';
import {Stack} from '../components/layout/Layout';
import {ErrorBoundary} from '../components/status/ErrorBoundary';
import {ScreenPreloader, useScreenRegistration} from './ScreenPreloader';
import {ScreenStoreProvider} from './ScreenStoreProvider';

/** A screen that mounts hidden renders in the background, where a tap can interrupt it. */
function ScreenContent({isFocused, children}) {
  const isRendered = useDeferredValue(true, isFocused) || isFocused;
  return (
    isRendered && (
      <ErrorBoundary>
        <ScreenStoreProvider>{children}</ScreenStoreProvider>
      </ErrorBoundary>
    )
  );
}

/** The browser's Back restores an earlier navigation state, in which an open screen can be a preloaded one again. */
function useCloseCount(navigation, route) {
  const isPreloaded = navigation.getState().preloadedRoutes?.some(({key}) => key === route.key) ?? false;
  const [{wasPreloaded, closeCount}, setHistory] = useState({wasPreloaded: isPreloaded, closeCount: 0});
  if (isPreloaded !== wasPreloaded) {
    setHistory({wasPreloaded: isPreloaded, closeCount: isPreloaded ? closeCount + 1 : closeCount});
  }
  return closeCount;
}

function ScreenBoundary({navigation, route, options: {nextScreenNames}, children}) {
  const isFocused = useIsFocused();
  const closeCount = useCloseCount(navigation, route);
  useScreenRegistration(route);
  return (
    // An inactive screen stays mounted. On the website, `inert` removes its controls from the tab order.
    <Stack fill gap="none" inert={!isFocused}>
      <ScreenContent key={closeCount} isFocused={isFocused}>
        {children}
      </ScreenContent>
      {isFocused && nextScreenNames && <ScreenPreloader screenNames={nextScreenNames} />}
    </Stack>
  );
}

/** The `screenLayout` of both navigators. It confines a rendering error to its screen. */
export function renderScreenBoundary(props) {
  return <ScreenBoundary {...props} />;
}
