import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

function setAppSwitcherBlur(isEnabled) {
  return isEnabled
    ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : disableAppSwitcherProtectionAsync();
}

/** Android's `FLAG_SECURE` also blocks screenshots. */
function setSecureFlag(isEnabled) {
  return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
}

export const screenPrivacy = {
  /** Hides or shows the app's content in the app switcher. */
  setEnabled: Platform.OS === 'ios' ? setAppSwitcherBlur : setSecureFlag,
};
