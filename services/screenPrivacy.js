import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

export const screenPrivacy = {
  setEnabled: (isEnabled) => (isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync()),
};
