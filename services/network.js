import NetInfo from '@react-native-community/netinfo';

// The reachability probe contacts a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  isOffline: async () => (await NetInfo.fetch()).isConnected === false,
};
