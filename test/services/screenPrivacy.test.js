import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { screenPrivacy } from '../../services/screenPrivacy.js';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

function listCalledFunctions() {
  return Object.entries(ScreenCapture)
    .filter(([, mockFunction]) => mockFunction.mock?.calls.length > 0)
    .map(([name]) => name);
}

beforeEach(() => jest.clearAllMocks());

test('enabling uses only the protection of this platform', async () => {
  await screenPrivacy.setEnabled(true);

  expect(listCalledFunctions()).toEqual([
    Platform.select({
      ios: 'enableAppSwitcherProtectionAsync',
      android: 'preventScreenCaptureAsync',
    }),
  ]);
});

test('disabling removes the protection of this platform', async () => {
  await screenPrivacy.setEnabled(false);

  expect(listCalledFunctions()).toEqual([
    Platform.select({
      ios: 'disableAppSwitcherProtectionAsync',
      android: 'allowScreenCaptureAsync',
    }),
  ]);
});
