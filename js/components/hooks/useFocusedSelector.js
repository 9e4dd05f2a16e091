import {useNavigation} from '@react-navigation/native';
import {useCallback, useRef, useSyncExternalStore} from 'react';
import {useStore} from 'react-redux';

/** Like useSelector, but a hidden screen keeps its last value and does not run `selector`. */
export function useFocusedSelector(selector) {
  const store = useStore();
  const navigation = useNavigation();
  const snapshotRef = useRef(null);

  const subscribe = useCallback(
    (onChange) => {
      const unsubscribers = [store.subscribe(onChange), navigation.addListener('focus', onChange)];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [store, navigation],
  );

  function getSnapshot() {
    if (!snapshotRef.current || navigation.isFocused()) {
      snapshotRef.current = {value: selector(store.getState())};
    }
    return snapshotRef.current.value;
  }

  return useSyncExternalStore(subscribe, getSnapshot);
}
