import NetInfo from '@react-native-community/netinfo';

export function createConnectivity(serverUrl) {
  // Without reachabilityUrl, NetInfo polls a Google address on iOS.
  NetInfo.configure({reachabilityUrl: `${serverUrl}/health`, reachabilityMethod: 'HEAD'});
  return {
    // A null isConnected means unknown, in which case a request is worth trying.
    subscribe: (listener) => NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false)),
  };
}
