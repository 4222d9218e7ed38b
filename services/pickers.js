// Each picker returns an array of temporary files `{ uri, name }`, empty if the user cancels.
// `name` is null for a photo, whose file name is machine-generated.
import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

const ANDROID_9_API_LEVEL = 28;

function listPhotos(result) {
  return (result?.assets ?? []).map(({ uri }) => ({ uri, name: null }));
}

async function requestStoragePermission() {
  const writeOnly = true;
  const { granted } = await requestMediaLibraryPermissionsAsync(writeOnly);
  return granted;
}

export const pickers = {
  /** Prompts if the system still allows it, and returns whether the camera can be used. */
  async requestCameraPermission() {
    const { granted } = await requestCameraPermissionsAsync();
    // Up to Android 9, `launchCameraAsync` also rejects without the storage permission.
    if (granted && Platform.OS === 'android' && Platform.Version <= ANDROID_9_API_LEVEL) {
      return requestStoragePermission();
    }
    return granted;
  },

  takePhoto: async () => listPhotos(await launchCameraAsync({ mediaTypes: ['images'] })),

  async pickLibraryImages() {
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      // The iOS image manipulator cannot read 10-bit HEIC, so the library converts it first.
      preferredAssetRepresentationMode: 'compatible',
    });
    return listPhotos(result);
  },

  /** Returns, once, the photos of a picker behind which Android destroyed the activity. */
  async takePendingPhotos() {
    const result = await getPendingResultAsync();
    if (result?.code) {
      throw new Error(`Pending picker result failed with code=${result.code}`);
    }
    return listPhotos(result);
  },

  async pickFiles() {
    const { assets } = await getDocumentAsync({
      // An Android provider lists a file of unknown type as application/octet-stream.
      type: ['application/pdf', 'image/*', 'application/octet-stream'],
      // Without a copy, Android returns a content:// URI that cannot be moved. iOS always copies.
      copyToCacheDirectory: Platform.OS === 'android',
    });
    return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
  },

  /** Picks a file of any type without the library's blocking copy; see `files.resolvePickedUri`. */
  async pickLargeFile() {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
  },
};
