jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
// expo-router's testing library installs this mock, which lacks what gesture-handler needs.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
// Icons would otherwise render again, outside `act`, when their font loads.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
