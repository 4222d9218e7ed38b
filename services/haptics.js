import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export const haptics = {
  // On Android, `selectionAsync` drives the vibrator directly instead of requesting the system's
  // touch feedback. `Context_Click` exists on every supported version; `Toggle_On` needs API 34.
  playSelectionFeedback: () =>
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
      : selectionAsync(),
};
