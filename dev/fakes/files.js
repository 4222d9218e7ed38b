const STORAGE_URI = 'file:///documents/casefold/';
const CACHE_URI = 'file:///cache/';

/** Like expo-file-system, it throws when a source is missing or a destination exists. */
export function createFakeFiles() {
  const bytesByUri = new Map();
  let freeBytes = 8 * 1024 ** 3;
  let temporaryFileCount = 0;

  const getUri = (path) => STORAGE_URI + path;
  const listUris = (prefix) => [...bytesByUri.keys()].filter((uri) => uri.startsWith(prefix));

  function getBytes(uri) {
    if (!bytesByUri.has(uri)) {
      throw new Error(`No file at uri=${uri}`);
    }
    return bytesByUri.get(uri);
  }

  function createFile(uri, content) {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    if (bytesByUri.has(uri)) {
      throw new Error(`A file exists at uri=${uri}`);
    }
    if (bytes.length > freeBytes) {
      throw new Error(`length=${bytes.length} exceeds freeBytes=${freeBytes}`);
    }
    bytesByUri.set(uri, new Uint8Array(bytes));
  }

  return {
    getUri,
    prepareStorage: async () => undefined,
    listPaths: async () => listUris(STORAGE_URI).map((uri) => uri.slice(STORAGE_URI.length)),
    readText: async (path) => new TextDecoder().decode(getBytes(getUri(path))),
    writeFile: async (path, content) => createFile(getUri(path), content),
    deleteFile: async (path) => bytesByUri.delete(getUri(path)),
    getSize: async (uri) => bytesByUri.get(uri)?.length ?? null,
    readBytes: async (uri) => getBytes(uri).slice(),
    readByteRange: async (uri, offset, length) => getBytes(uri).slice(offset, offset + length),
    deleteTemporaryFile: async (uri) => bytesByUri.delete(uri),
    getFreeBytes: async () => freeBytes,

    async moveToStorage(uri, path) {
      createFile(getUri(path), getBytes(uri));
      bytesByUri.delete(uri);
    },

    async writeTemporaryFile(fileName, bytes) {
      temporaryFileCount += 1;
      const uri = `${CACHE_URI}${temporaryFileCount}/${fileName}`;
      createFile(uri, bytes);
      return uri;
    },

    listTemporaryUris: () => listUris(CACHE_URI),

    setFreeBytes(value) {
      freeBytes = value;
    },
  };
}
