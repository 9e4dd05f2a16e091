import {useNavigation} from '@react-navigation/native';
import {useDeferredValue, useEffect, useState} from 'react';
import {useServices} from '../state/services';

// The focused screen first finishes its background renders and, on the phone, its transition.
export const PRELOAD_DELAYS_MS = {app: 500, web: 200};

// The name of each mounted screen, by route key.
const mountedScreenNames = new Map();

const isMounted = (name) => Array.from(mountedScreenNames.values()).includes(name);

/** Keeps ScreenPreloader from loading the screen of `route` a second time. */
export function useScreenRegistration({key, name}) {
  useEffect(() => {
    mountedScreenNames.set(key, name);
    return () => mountedScreenNames.delete(key);
  }, [key, name]);
}

/** Mounts the screens of `screenNames` in the background, one at a time, so that a tap only has to show them. */
export function ScreenPreloader({screenNames}) {
  const navigation = useNavigation();
  const delayMs = PRELOAD_DELAYS_MS[useServices().clientType];
  const [requestedName, setRequestedName] = useState(null);
  // A preloaded screen's content is deferred too, so this changes in the commit that mounts it.
  const loadedName = useDeferredValue(requestedName);

  useEffect(() => {
    const timer = setTimeout(() => {
      const nextName = screenNames.find((name) => !isMounted(name));
      if (nextName) {
        navigation.preload(nextName);
        setRequestedName(nextName);
      }
    }, delayMs);
    return () => clearTimeout(timer);
  }, [navigation, delayMs, screenNames, loadedName]);

  return null;
}
