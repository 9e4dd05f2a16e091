// Links on the phone. On the website, React Navigation reads the address bar, and passes no fragment.
import {getStateFromPath} from '@react-navigation/native';
import {useEffect, useMemo, useRef, useState} from 'react';
import {Linking} from 'react-native';

/** React Navigation would read a fragment as part of the last path segment. It becomes the `fragment` parameter. */
export function getStateFromLinkPath(linkPath, config) {
  const [path, fragment] = linkPath.split('#');
  const separator = path.includes('?') ? '&' : '?';
  return getStateFromPath(fragment ? `${path}${separator}fragment=${encodeURIComponent(fragment)}` : path, config);
}

/** Each mailed secret gets its own screen, so a second link never inherits the state of the first. */
export const getScreenId = ({params}) => params?.fragment;

/**
 * Returns `{url}` of the latest link that opened the app, or undefined while it loads. `url` is null without a link.
 * iOS passes the link of a cold start as `launchUrl`.
 */
export function useLatestLink(launchUrl) {
  const [link, setLink] = useState(launchUrl && {url: launchUrl});
  useEffect(() => {
    Linking.getInitialURL().then((url) => setLink((current) => current ?? {url}));
    const subscription = Linking.addEventListener('url', setLink);
    return () => subscription.remove();
  }, []);
  return link;
}

/** Returns `linking` with `link` as its initial URL until a signed-in navigator has had it, so it survives sign-in. */
export function usePendingLink(linking, link, isSignedIn) {
  const handledLinkRef = useRef(null);
  useEffect(() => {
    if (isSignedIn) {
      handledLinkRef.current = link;
    }
  }, [isSignedIn, link]);
  return useMemo(
    () => ({...linking, getInitialURL: () => (link === handledLinkRef.current ? null : link.url)}),
    [linking, link],
  );
}
