import {useRoute} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Linking} from 'react-native';

/**
 * Returns the text after "#" in the link that opened the screen: undefined while it loads, and '' if there is none.
 * Mailed links carry their secret there, because a fragment is not sent to the server or written to its logs.
 */
export function useLinkFragment() {
  // The phone passes the fragment as a parameter. The website reads it from the URL of the page.
  const routeFragment = useRoute().params?.fragment;
  const [pageFragment, setPageFragment] = useState();
  useEffect(() => {
    Linking.getInitialURL().then((url) => setPageFragment(url?.split('#')[1] ?? ''));
  }, []);
  return routeFragment ?? pageFragment;
}
