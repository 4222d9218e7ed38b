export const browserLinks = {
  openUrl: async (url) => window.open(url, '_blank', 'noopener'),
  openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
};
