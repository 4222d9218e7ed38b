import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { files } from '../../services/files.js';
import { entryByUri, File } from '../support/fileSystemMock.js';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-file-system', () => require('../support/fileSystemMock.js'));
jest.mock('expo-file-system/legacy', () => ({ copyAsync: jest.fn() }));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

const BYTES = Uint8Array.of(1, 2, 3);
const PICKED_URI = 'file:///app/cache/ImagePicker/photo.jpg';

function createNativeFile(uri) {
  const file = new File(uri);
  file.create({ intermediates: true });
  file.write(BYTES);
}

beforeEach(() => {
  entryByUri.clear();
  jest.clearAllMocks();
});

afterEach(() => jest.restoreAllMocks());

test('only iOS excludes the storage directory from iCloud, by its path without a scheme', async () => {
  await files.prepareStorage();

  const expectedCalls = Platform.OS === 'ios' ? [['/app/Documents/casefold']] : [];
  expect(ReactNativeBlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(expectedCalls);
});

test('a moved file is listed by its path relative to the storage directory', async () => {
  createNativeFile(PICKED_URI);

  await files.moveToStorage(PICKED_URI, 'documents/page.jpg');

  expect(await files.listPaths()).toEqual(['documents/page.jpg']);
});

test('the size of a missing file is null', async () => {
  expect(await files.getSize(PICKED_URI)).toBeNull();
});

test('deleting a missing file succeeds', async () => {
  await expect(files.deleteFile('documents/page.jpg')).resolves.toBeUndefined();
});

test('a byte range stops at the end of the file', async () => {
  createNativeFile(PICKED_URI);

  expect(await files.readByteRange(PICKED_URI, 1, 1024)).toEqual(Uint8Array.of(2, 3));
});

test('a failed write leaves no partial file', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  await expect(files.writeTemporaryFile('Passport.pdf', BYTES)).rejects.toThrow('ENOSPC');

  expect([...entryByUri.values()].filter((entry) => entry.content)).toEqual([]);
});

test('only temporary files past the given age are deleted', async () => {
  const getNow = jest.spyOn(Date, 'now').mockReturnValue(0);
  const oldUri = await files.writeTemporaryFile('Old.pdf', BYTES);
  getNow.mockReturnValue(2000);
  const newUri = await files.writeTemporaryFile('New.pdf', BYTES);

  await files.deleteTemporaryFilesOlderThan(1000);

  expect(await Promise.all([oldUri, newUri].map(files.getSize))).toEqual([null, BYTES.length]);
});

test('deleting all temporary files leaves only stored files', async () => {
  createNativeFile(PICKED_URI);
  const sharedUri = await files.writeTemporaryFile('Passport.pdf', BYTES);
  await files.writeFile('documents/page.jpg', BYTES);

  await files.deleteAllTemporaryFiles();

  const uris = [PICKED_URI, sharedUri, files.getUri('documents/page.jpg')];
  expect(await Promise.all(uris.map(files.getSize))).toEqual([null, null, BYTES.length]);
});

test('only iOS has its inbox of picked documents emptied', async () => {
  const inboxUri = 'file:///app/tmp/app.casefold-Inbox/notice.pdf';
  createNativeFile(inboxUri);

  await files.deleteLibraryCaches();

  expect(entryByUri.has(inboxUri)).toBe(Platform.OS !== 'ios');
});

test('bytes are appended to the end of a stored file', async () => {
  await files.writeFile('documents/page.jpg', BYTES);

  await files.appendToFile('documents/page.jpg', Uint8Array.of(4));

  const { content } = entryByUri.get(files.getUri('documents/page.jpg'));
  expect(content).toEqual(Uint8Array.of(1, 2, 3, 4));
});

test('appending to a deleted temporary file rejects without opening it', async () => {
  const openFile = jest.spyOn(File.prototype, 'open');
  const uri = await files.writeTemporaryFile('Backup.casefold', BYTES);
  await files.deleteTemporaryFile(uri);

  await expect(files.appendToTemporaryFile(uri, BYTES)).rejects.toThrow('No file');

  expect(openFile).not.toHaveBeenCalled();
});

test('only Android copies a large picked file, into a cache that launch empties', async () => {
  const uri = await files.resolvePickedUri(PICKED_URI);

  const isAndroid = Platform.OS === 'android';
  expect(copyAsync.mock.calls).toEqual(isAndroid ? [[{ from: PICKED_URI, to: uri }]] : []);
  expect(uri).toContain(isAndroid ? 'file:///app/cache/DocumentPicker/' : PICKED_URI);
});

test('a failed copy on Android leaves no partial file', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  copyAsync.mockImplementationOnce(async ({ to }) => {
    createNativeFile(to);
    throw new Error('ENOSPC');
  });

  await expect(files.resolvePickedUri('content://provider/1')).rejects.toThrow('ENOSPC');

  expect([...entryByUri.values()].filter((entry) => entry.content)).toEqual([]);
});
