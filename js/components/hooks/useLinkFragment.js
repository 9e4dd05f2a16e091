import {useEffect, useState} from 'react';
import {Linking} from 'react-native';

/**
 * Returns the text after "#" in the link that opened the app: undefined while it loads, and '' if there is none.
 * Mailed links carry their secret there, because a fragment is not sent to the server or written to its logs.
 */
export function useLinkFragment() {
  const [fragment, setFragment] = useState();
  useEffect(() => {
    Linking.getInitialURL().then((url) => setFragment(url?.split('#')[1] ?? ''));
  }, []);
  return fragment;
}
