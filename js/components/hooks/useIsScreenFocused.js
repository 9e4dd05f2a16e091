import {NavigationContext} from '@react-navigation/native';
import {useCallback, useContext, useSyncExternalStore} from 'react';

/** React Navigation's useIsFocused, for a component that also renders outside a screen, where it returns true. */
export function useIsScreenFocused() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener) => {
      const removers = ['focus', 'blur'].map((eventName) => navigation?.addListener(eventName, listener));
      return () => removers.forEach((removeListener) => removeListener?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
