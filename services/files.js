// A `path` names a stored file relative to the storage directory, whose location can change when
// the app is updated. A `uri` names any local file and is valid only in the current process.
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

const CREATE_OPTIONS = { intermediates: true, idempotent: true };

function getStorageDirectory() {
  return new Directory(Paths.document, 'casefold');
}

function getStoredFile(path) {
  return new File(getStorageDirectory(), path);
}

function listRelativePaths(directory) {
  return directory.list().flatMap((entry) => {
    if (entry instanceof Directory) {
      return listRelativePaths(entry).map((path) => `${entry.name}/${path}`);
    }
    return [entry.name];
  });
}

function deleteIfExists(file) {
  if (file.exists) {
    file.delete();
  }
}

function moveFile(source, destination) {
  destination.parentDirectory.create(CREATE_OPTIONS);
  source.move(destination);
}

export const files = {
  /** Creates the storage directory. File operations can reset its iCloud exclusion flag. */
  async prepareStorage() {
    const directory = getStorageDirectory();
    directory.create(CREATE_OPTIONS);
    if (Platform.OS === 'ios') {
      await ReactNativeBlobUtil.ios.excludeFromBackupKey(directory.uri.replace('file://', ''));
    }
  },

  getUri: (path) => getStoredFile(path).uri,

  listPaths: async () => listRelativePaths(getStorageDirectory()),

  readText: (path) => getStoredFile(path).text(),

  /** `content` is text or bytes. `File.write` is not atomic, so the complete file is moved in. */
  async writeFile(path, content) {
    const temporaryFile = new File(Paths.cache, 'Casefold', randomUUID());
    temporaryFile.create({ intermediates: true });
    temporaryFile.write(content);
    moveFile(temporaryFile, getStoredFile(path));
  },

  moveToStorage: async (uri, path) => moveFile(new File(uri), getStoredFile(path)),

  deleteFile: async (path) => deleteIfExists(getStoredFile(path)),

  /** Returns the size in bytes, or null if the file does not exist. */
  async getSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  readBytes: (uri) => new File(uri).bytes(),

  /** Returns fewer than `length` bytes at the end of the file. */
  async readByteRange(uri, offset, length) {
    const handle = new File(uri).open();
    try {
      handle.offset = offset;
      return handle.readBytes(Math.max(0, Math.min(length, handle.size - offset)));
    } finally {
      handle.close();
    }
  },

  /** Writes a cache file named `fileName` in a new directory and returns its URI. */
  async writeTemporaryFile(fileName, bytes) {
    const file = new File(Paths.cache, 'Casefold', randomUUID(), fileName);
    file.create({ intermediates: true });
    file.write(bytes);
    return file.uri;
  },

  deleteTemporaryFile: async (uri) => deleteIfExists(new File(uri)),

  getFreeBytes: async () => Paths.availableDiskSpace,
};
