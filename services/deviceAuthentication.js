import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export const deviceAuthentication = {
  /** Returns whether the device has a passcode or biometrics. */
  isEnrolled: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  /** Shows the system prompt and returns whether the user passed it. */
  authenticateUser: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};
