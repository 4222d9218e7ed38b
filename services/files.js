// A `path` names a stored file relative to the storage directory, whose location can change when
// the app is updated. A `uri` names any local file and is valid only in the current process.
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

const CREATE_OPTIONS = { intermediates: true, idempotent: true };
// The cache subdirectories in which Expo's libraries leave their results.
const LIBRARY_CACHE_NAMES = ['ImagePicker', 'ImageManipulator', 'DocumentPicker', 'Print'];

function getStorageDirectory() {
  return new Directory(Paths.document, 'casefold');
}

function getStoredFile(path) {
  return new File(getStorageDirectory(), path);
}

function getTemporaryDirectory() {
  return new Directory(Paths.cache, 'Casefold');
}

function listEntries(directory) {
  return directory.exists ? directory.list() : [];
}

/** iOS copies each picked document into `tmp/<bundle identifier>-Inbox` and never deletes it. */
function listInboxDirectories() {
  const systemDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  return listEntries(systemDirectory).filter((entry) => entry.name.endsWith('-Inbox'));
}

function listRelativePaths(directory) {
  return directory.list().flatMap((entry) => {
    if (entry instanceof Directory) {
      return listRelativePaths(entry).map((path) => `${entry.name}/${path}`);
    }
    return [entry.name];
  });
}

function deleteIfExists(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

async function deleteLibraryCaches() {
  LIBRARY_CACHE_NAMES.forEach((name) => deleteIfExists(new Directory(Paths.cache, name)));
  if (Platform.OS === 'ios') {
    listInboxDirectories().flatMap(listEntries).forEach(deleteIfExists);
  }
}

/** A failed write leaves no partial file. */
function createFile(file, content) {
  try {
    file.create({ intermediates: true });
    file.write(content);
  } catch (error) {
    deleteIfExists(file);
    throw error;
  }
}

// On Android, `File.open` creates a missing file.
function openExistingFile(file) {
  if (!file.exists) {
    throw new Error(`No file at uri=${file.uri}`);
  }
  return file.open();
}

// On iOS, `File.write` with `append` raises an uncatchable exception when the disk is full.
function appendBytes(file, bytes) {
  const handle = openExistingFile(file);
  try {
    handle.offset = handle.size;
    handle.writeBytes(bytes);
  } finally {
    handle.close();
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
    const temporaryFile = new File(getTemporaryDirectory(), randomUUID());
    createFile(temporaryFile, content);
    moveFile(temporaryFile, getStoredFile(path));
  },

  /** Not atomic, so it is only for a file that no record references yet. */
  appendToFile: async (path, bytes) => appendBytes(getStoredFile(path), bytes),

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
    const handle = openExistingFile(new File(uri));
    try {
      handle.offset = offset;
      return handle.readBytes(Math.max(0, Math.min(length, handle.size - offset)));
    } finally {
      handle.close();
    }
  },

  /** Writes a cache file named `fileName` in a new directory and returns its URI. */
  async writeTemporaryFile(fileName, bytes) {
    const file = new File(getTemporaryDirectory(), randomUUID(), fileName);
    createFile(file, bytes);
    return file.uri;
  },

  appendToTemporaryFile: async (uri, bytes) => appendBytes(new File(uri), bytes),

  /** Returns the URI of a temporary copy of a result of `pickLargeFile`. iOS has made one already. */
  async resolvePickedUri(uri) {
    if (Platform.OS === 'ios') {
      return uri;
    }
    const copy = new File(Paths.cache, 'DocumentPicker', randomUUID());
    copy.parentDirectory.create(CREATE_OPTIONS);
    try {
      await copyAsync({ from: uri, to: copy.uri });
    } catch (error) {
      deleteIfExists(copy);
      throw error;
    }
    return copy.uri;
  },

  deleteTemporaryFile: async (uri) => deleteIfExists(new File(uri)),

  /** Deletes the results of `writeTemporaryFile` that are more than `ageMs` old. */
  async deleteTemporaryFilesOlderThan(ageMs) {
    listEntries(getTemporaryDirectory())
      .filter((entry) => Date.now() - entry.info().modificationTime > ageMs)
      .forEach(deleteIfExists);
  },

  /** Deletes the copies that the pickers, image processing and printing have left. */
  deleteLibraryCaches,

  /** Deletes every temporary and cached copy of a user's file, whatever its age. */
  async deleteAllTemporaryFiles() {
    deleteIfExists(getTemporaryDirectory());
    await deleteLibraryCaches();
  },

  getFreeBytes: async () => Paths.availableDiskSpace,
};
