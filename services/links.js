import { openSettings, openURL } from 'expo-linking';

export const links = {
  openUrl: (url) => openURL(url),
  openSystemSettings: () => openSettings(),
};
