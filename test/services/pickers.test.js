import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { pickers } from '../../services/pickers.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const URI = 'file:///cache/picked';
const CANCELED_RESULT = { canceled: true, assets: null };

test('a denied camera permission is false', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });

  expect(await pickers.requestCameraPermission()).toBe(false);
});

function denyOnlyStoragePermission(apiLevel) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
}

test('on Android 9, a denied storage permission counts as a denied camera', async () => {
  denyOnlyStoragePermission(28);

  expect(await pickers.requestCameraPermission()).toBe(Platform.OS !== 'android');
});

test('from Android 10, the camera needs no storage permission', async () => {
  denyOnlyStoragePermission(29);

  expect(await pickers.requestCameraPermission()).toBe(true);
});

test('a canceled camera returns no files', async () => {
  launchCameraAsync.mockResolvedValue(CANCELED_RESULT);

  expect(await pickers.takePhoto()).toEqual([]);
});

test('the photo library allows several photos in the order of selection', async () => {
  launchImageLibraryAsync.mockResolvedValue(CANCELED_RESULT);

  await pickers.pickLibraryImages();

  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, orderedSelection: true }),
  );
});

test('a file with a null size and MIME type is returned', async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: URI, name: 'NOTICE.PDF', size: null, mimeType: null }],
  });

  expect(await pickers.pickFiles()).toEqual([{ uri: URI, name: 'NOTICE.PDF' }]);
});

test('only Android copies a picked file to the cache', async () => {
  getDocumentAsync.mockResolvedValue(CANCELED_RESULT);

  await pickers.pickFiles();

  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(Platform.OS === 'android');
});

test('a pending result is returned as photos', async () => {
  getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [{ uri: URI }] });

  expect(await pickers.takePendingPhotos()).toEqual([{ uri: URI, name: null }]);
});

test('a null pending result is no photos', async () => {
  getPendingResultAsync.mockResolvedValue(null);

  expect(await pickers.takePendingPhotos()).toEqual([]);
});

test('a pending error result rejects', async () => {
  getPendingResultAsync.mockResolvedValue({ code: 'ERR_FAILED_TO_READ_FILE', message: '' });

  await expect(pickers.takePendingPhotos()).rejects.toThrow('ERR_FAILED_TO_READ_FILE');
});

test('a large file is picked without a type filter or a copy', async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: URI, name: 'A.casefold' }],
  });

  expect(await pickers.pickLargeFile()).toEqual([{ uri: URI, name: 'A.casefold' }]);
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: false });
});
