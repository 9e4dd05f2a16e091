import {useIsFocused, useNavigation, useRoute} from '@react-navigation/native';
import {useLayoutEffect, useState} from 'react';
import {Provider, useStore} from 'react-redux';

/** The `navigation` of a preloaded screen is a placeholder, whose isFocused() stays false after the screen opens. */
function isRouteFocused(navigation, routeKey) {
  const {routes, index} = navigation.getState();
  return routes[index].key === routeKey && (navigation.getParent()?.isFocused() ?? true);
}

function createScreenStore(store, isFocused) {
  const listeners = new Set();
  let state = store.getState();
  return {
    ...store,
    notifyListeners: () => listeners.forEach((listener) => listener()),

    getState() {
      if (state !== store.getState() && isFocused()) {
        state = store.getState();
      }
      return state;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/**
 * While the screen is hidden, its selectors keep their last state, so a store update neither runs nor renders them.
 * Actions and thunks always use the current state.
 */
export function ScreenStoreProvider({children}) {
  const store = useStore();
  const navigation = useNavigation();
  const {key} = useRoute();
  const isFocused = useIsFocused();
  const [screenStore] = useState(() => createScreenStore(store, () => isRouteFocused(navigation, key)));

  useLayoutEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    screenStore.notifyListeners();
    return store.subscribe(screenStore.notifyListeners);
  }, [isFocused, store, screenStore]);

  return <Provider store={screenStore}>{children}</Provider>;
}
