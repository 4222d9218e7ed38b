// Each picker returns an array of temporary files `{ uri, name }`, empty if the user cancels.
// `name` can be null.
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

export const pickers = {
  async pickPhotos() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      orderedSelection: true,
    });
    return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? null }));
  },

  async pickFiles() {
    const { assets } = await getDocumentAsync({
      type: ['application/pdf', 'image/*'],
      // Without a copy, Android returns a content:// URI that cannot be moved. iOS always copies.
      copyToCacheDirectory: Platform.OS === 'android',
    });
    return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
  },
};
