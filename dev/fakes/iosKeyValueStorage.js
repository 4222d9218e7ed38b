// A model of RNCAsyncStorage.mm in @react-native-async-storage/async-storage 2.2.0, at the level of
// single files. Each file is replaced atomically, but a call that spans files is not atomic.
import { assertNonEmpty } from './keyValueStorage.js';

const MANIFEST_FILE_NAME = 'manifest.json';
const MAX_INLINE_LENGTH = 1024;
const STORED_IN_FILE = null;

function parseManifest(text = '{}') {
  try {
    return new Map(Object.entries(JSON.parse(text)));
  } catch {
    // The library starts an empty manifest and reports nothing to JavaScript.
    return new Map();
  }
}

/**
 * Returns the store as one process sees it. `textByFileName` is the Map that stands for its
 * directory and outlives the process. `accessDisk(accessType)` precedes each `read`, `write` or
 * `delete` of a file, and makes it fail by throwing.
 */
export function createIosKeyValueStorage(textByFileName, accessDisk) {
  const cachedValueByKey = new Map();
  let manifest = null;

  function readFile(fileName) {
    accessDisk('read');
    return textByFileName.get(fileName);
  }

  function writeFile(fileName, text) {
    accessDisk('write');
    textByFileName.set(fileName, text);
  }

  function deleteValueFile(key) {
    cachedValueByKey.delete(key);
    try {
      accessDisk('delete');
      textByFileName.delete(key);
    } catch {
      // The library passes `error:nil`.
    }
  }

  function loadManifest() {
    manifest ??= parseManifest(readFile(MANIFEST_FILE_NAME));
  }

  function writeManifest() {
    writeFile(MANIFEST_FILE_NAME, JSON.stringify(Object.fromEntries(manifest)));
  }

  function getLoadedValue(key) {
    return manifest.has(key) ? (manifest.get(key) ?? cachedValueByKey.get(key)) : null;
  }

  // The next three functions return whether the manifest is to be written.
  function loadValue(key) {
    if (manifest.get(key) === STORED_IN_FILE && !cachedValueByKey.has(key)) {
      // A key whose file is missing or unreadable leaves the manifest in memory.
      manifest.delete(key);
      const value = readFile(key);
      if (value !== undefined) {
        manifest.set(key, STORED_IN_FILE);
        cachedValueByKey.set(key, value);
      }
    }
    return false;
  }

  function writeEntry([key, value]) {
    const wasStoredInFile = manifest.get(key) === STORED_IN_FILE;
    if (value.length <= MAX_INLINE_LENGTH) {
      if (wasStoredInFile) {
        deleteValueFile(key);
      }
      manifest.set(key, value);
      return true;
    }
    // The cache takes the value even when the write fails.
    cachedValueByKey.set(key, value);
    writeFile(key, value);
    manifest.set(key, STORED_IN_FILE);
    return !wasStoredInFile;
  }

  function removeKey(key) {
    if (manifest.get(key) === STORED_IN_FILE) {
      deleteValueFile(key);
    }
    return manifest.delete(key);
  }

  /** An error does not stop the batch, and the manifest is written last. */
  function runBatch(items, processItem) {
    loadManifest();
    const errors = [];
    let hasManifestChanged = false;
    for (const item of items) {
      try {
        hasManifestChanged = processItem(item) || hasManifestChanged;
      } catch (error) {
        errors.push(error);
      }
    }
    if (hasManifestChanged) {
      writeManifest();
    }
    if (errors.length > 0) {
      throw new AggregateError(errors, `Batch failed with errorCount=${errors.length}`);
    }
  }

  return {
    async getAllKeys() {
      loadManifest();
      return [...manifest.keys()];
    },

    async multiGet(keys) {
      runBatch(keys, loadValue);
      return keys.map((key) => [key, getLoadedValue(key)]);
    },

    async multiSet(entries) {
      assertNonEmpty('multiSet', entries);
      runBatch(entries, writeEntry);
    },

    async multiRemove(keys) {
      assertNonEmpty('multiRemove', keys);
      runBatch(keys, removeKey);
    },
  };
}
