import { shareAsync } from 'expo-sharing';

export const sharing = {
  /**
   * Opens the share sheet. On iOS the promise never settles if the user chooses a target and then
   * cancels, so no progress indicator or cleanup may wait for it.
   */
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
