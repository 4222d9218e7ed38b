import * as SecureStore from 'expo-secure-store';
import { secureStorage } from '../../services/secureStorage.js';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  setItemAsync: jest.fn(),
}));

test('a value is written as available on this device only', async () => {
  await secureStorage.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'thisDeviceOnly',
  });
});
