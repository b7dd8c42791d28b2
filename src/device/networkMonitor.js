import NetInfo from '@react-native-community/netinfo';

// The default reachability probe contacts a third party. A failed request tells the app as much.
NetInfo.configure({reachabilityShouldRun: () => false});

export const networkMonitor = {
  subscribe: listener =>
    NetInfo.addEventListener(({isConnected}) =>
      listener(isConnected !== false),
    ),
};
