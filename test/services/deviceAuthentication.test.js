import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { deviceAuthentication } from '../../services/deviceAuthentication.js';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
])('the security level %s gives isEnrolled=%s', async (level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);

  expect(await deviceAuthentication.isEnrolled()).toBe(expected);
});

test('the prompt keeps the default passcode fallback', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  await deviceAuthentication.authenticateUser('Unlock');

  expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock' });
});

test('a canceled prompt does not authenticate', async () => {
  authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await deviceAuthentication.authenticateUser('Unlock')).toBe(false);
});
