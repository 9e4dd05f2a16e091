import {lazy, Suspense, useState} from 'react';
import {Columns} from '../../components/layout/Layout';
import {Screen} from '../../components/layout/Screen';
import {ErrorState} from '../../components/status/EmptyState';
import {Skeleton, SkeletonCard} from '../../components/status/Skeleton';
import {useIsWideLayout} from '../../theme/theme';
import {loadScreens} from './loadScreens';

const LOAD_ERROR = {
  message: 'The games didn’t download. Check your connection. If Retry doesn’t help, reload the page.',
};

function LoadingScreen() {
  const height = useIsWideLayout() ? 380 : 84;
  return (
    <Screen title="Break room" width="full">
      <Skeleton>
        <Columns>
          <SkeletonCard height={height} />
          <SkeletonCard height={height} />
          <SkeletonCard height={height} />
        </Columns>
      </Skeleton>
    </Screen>
  );
}

function LoadFailureScreen({onRetry}) {
  return (
    <Screen title="Break room" width="full">
      <ErrorState error={LOAD_ERROR} onRetry={onRetry} />
    </Screen>
  );
}

/** Returns a component that loads the export `screenName` of screens.js when it first renders. */
export function createLazyScreen(screenName) {
  let lazyComponent = lazy(loadComponent);

  async function loadComponent() {
    try {
      return {default: (await loadScreens())[screenName]};
    } catch {
      // A lazy component keeps its first result, so the next attempt needs a new one.
      lazyComponent = lazy(loadComponent);
      return {default: LoadFailureScreen};
    }
  }

  return function LazyScreen(props) {
    const [Component, setComponent] = useState(lazyComponent);
    return (
      <Suspense fallback={<LoadingScreen />}>
        <Component {...props} onRetry={() => setComponent(lazyComponent)} />
      </Suspense>
    );
  };
}
