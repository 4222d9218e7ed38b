import NetInfo from '@react-native-community/netinfo';

// The reachability probe contacts a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  // `isConnected` is null while unknown. Without the probe, `isInternetReachable` is false on iOS.
  isOffline: async () => (await NetInfo.fetch()).isConnected === false,
};
