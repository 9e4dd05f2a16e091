import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {Provider, useStore} from 'react-redux';

function createScreenStore(store, navigation) {
  let state = store.getState();
  return {
    ...store,

    getState() {
      if (state !== store.getState() && navigation.isFocused()) {
        state = store.getState();
      }
      return state;
    },

    subscribe(listener) {
      const unsubscribers = [
        store.subscribe(() => navigation.isFocused() && listener()),
        navigation.addListener('focus', listener),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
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
  const screenStore = useMemo(() => createScreenStore(store, navigation), [store, navigation]);
  return <Provider store={screenStore}>{children}</Provider>;
}
