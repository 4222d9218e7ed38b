import { concatBytes } from '@noble/hashes/utils.js';

const CACHE_URI = 'file:///cache/';
const LIBRARY_CACHE_URI = `${CACHE_URI}library/`;

/** Like expo-file-system, it throws when a source is missing or a destination exists. */
export function createFakeFiles() {
  const bytesByUri = new Map();
  const writeTimeByUri = new Map();
  let storageUri = 'file:///documents/casefold/';
  let freeBytes = 8 * 1024 ** 3;
  let temporaryFileCount = 0;

  const getUri = (path) => storageUri + path;
  const listUris = (prefix) => [...bytesByUri.keys()].filter((uri) => uri.startsWith(prefix));
  const deleteUris = (uris) => uris.forEach((uri) => bytesByUri.delete(uri));

  function getBytes(uri) {
    if (!bytesByUri.has(uri)) {
      throw new Error(`No file at uri=${uri}`);
    }
    return bytesByUri.get(uri);
  }

  function assertFreeSpace(bytes) {
    if (bytes.length > freeBytes) {
      throw new Error(`length=${bytes.length} exceeds freeBytes=${freeBytes}`);
    }
  }

  function createFile(uri, content) {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    if (bytesByUri.has(uri)) {
      throw new Error(`A file exists at uri=${uri}`);
    }
    assertFreeSpace(bytes);
    bytesByUri.set(uri, new Uint8Array(bytes));
  }

  function appendBytes(uri, bytes) {
    assertFreeSpace(bytes);
    bytesByUri.set(uri, concatBytes(getBytes(uri), bytes));
  }

  return {
    getUri,
    prepareStorage: async () => undefined,
    listPaths: async () => listUris(storageUri).map((uri) => uri.slice(storageUri.length)),
    readText: async (path) => new TextDecoder().decode(getBytes(getUri(path))),
    writeFile: async (path, content) => createFile(getUri(path), content),
    appendToFile: async (path, bytes) => appendBytes(getUri(path), bytes),
    deleteFile: async (path) => bytesByUri.delete(getUri(path)),
    getSize: async (uri) => bytesByUri.get(uri)?.length ?? null,
    readBytes: async (uri) => getBytes(uri).slice(),
    readByteRange: async (uri, offset, length) => getBytes(uri).slice(offset, offset + length),
    appendToTemporaryFile: async (uri, bytes) => appendBytes(uri, bytes),
    resolvePickedUri: async (uri) => uri,
    deleteTemporaryFile: async (uri) => bytesByUri.delete(uri),
    deleteLibraryCaches: async () => deleteUris(listUris(LIBRARY_CACHE_URI)),
    deleteAllTemporaryFiles: async () => deleteUris(listUris(CACHE_URI)),
    getFreeBytes: async () => freeBytes,

    async moveToStorage(uri, path) {
      createFile(getUri(path), getBytes(uri));
      bytesByUri.delete(uri);
    },

    async writeTemporaryFile(fileName, bytes) {
      temporaryFileCount += 1;
      const uri = `${CACHE_URI}${temporaryFileCount}/${fileName}`;
      createFile(uri, bytes);
      writeTimeByUri.set(uri, Date.now());
      return uri;
    },

    async deleteTemporaryFilesOlderThan(ageMs) {
      const isExpired = (uri) => Date.now() - writeTimeByUri.get(uri) > ageMs;
      deleteUris([...writeTimeByUri.keys()].filter(isExpired));
    },

    /** Writes a file as a picker does, and returns its URI. */
    writeLibraryCacheFile(bytes) {
      temporaryFileCount += 1;
      const uri = LIBRARY_CACHE_URI + temporaryFileCount;
      createFile(uri, bytes);
      return uri;
    },

    /** Moves the storage directory, as iOS can during an update of the app. */
    relocateStorage(newStorageUri) {
      const previousUris = listUris(storageUri);
      previousUris.forEach((uri) =>
        createFile(uri.replace(storageUri, newStorageUri), getBytes(uri)),
      );
      deleteUris(previousUris);
      storageUri = newStorageUri;
    },

    listTemporaryUris: () => listUris(CACHE_URI),

    setFreeBytes(value) {
      freeBytes = value;
    },
  };
}
