import {Linking} from 'react-native';
import {runAndFlush} from './renderApp';

/** Delivers `url` to the running app, as the operating system does when the user opens a link. */
export function openLink(url) {
  const {calls, results} = Linking.addEventListener.mock;
  const activeCalls = calls.filter((_call, index) => results[index].value.remove.mock.calls.length === 0);
  return runAndFlush(() => activeCalls.forEach(([, listener]) => listener({url})));
}
