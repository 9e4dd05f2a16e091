import NetInfo from '@react-native-community/netinfo';

export function createConnectivity() {
  // By default NetInfo polls a Google address on iOS to compute isInternetReachable, which Plana does not read.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    // A null isConnected means unknown, in which case a request is worth trying.
    subscribe: (listener) => NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false)),
  };
}
