import {useIsFocused} from '@react-navigation/native';
import {Stack} from '../components/layout/Layout';
import {ErrorBoundary} from '../components/status/ErrorBoundary';
import {ScreenStoreProvider} from './ScreenStoreProvider';

function ScreenBoundary({children}) {
  // An inactive screen stays mounted. On the website, `inert` removes its controls from the tab order.
  const isFocused = useIsFocused();
  return (
    <Stack fill gap="none" inert={!isFocused}>
      <ErrorBoundary>
        <ScreenStoreProvider>{children}</ScreenStoreProvider>
      </ErrorBoundary>
    </Stack>
  );
}

/** The `screenLayout` of both navigators. It confines a rendering error to its screen. */
export function renderScreenBoundary({children}) {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}
