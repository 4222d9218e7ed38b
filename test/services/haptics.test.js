import { Platform } from 'react-native';
import { haptics } from '../../services/haptics.js';

const mockNativeCalls = [];

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: async () => mockNativeCalls.push('selection'),
  performAndroidHapticsAsync: async (type) => mockNativeCalls.push(type),
}));

test('selection feedback uses the system touch feedback of the platform', async () => {
  await haptics.playSelectionFeedback();

  expect(mockNativeCalls).toEqual([
    Platform.select({ ios: 'selection', android: 'context-click' }),
  ]);
});
