import { createStore, del, entries, set } from 'idb-keyval';

const FREE_BYTES = 8 * 1024 ** 3;
const MIME_TYPE_BY_EXTENSION = { jpg: 'image/jpeg', pdf: 'application/pdf' };

/** Stores files in IndexedDB and names them with blob URLs. `?disk=full` leaves no free space. */
export function createBrowserFiles(query) {
  const isDiskFull = query.get('disk') === 'full';
  const blobStore = createStore('casefold', 'files');
  const uriByPath = new Map();
  const temporaryFileByUri = new Map();

  const getUri = (path) => uriByPath.get(path) ?? `missing:${path}`;

  // A blob URL is immutable, so it lacks the bytes appended to a temporary file.
  async function fetchBlob(uri) {
    return temporaryFileByUri.get(uri)?.blob ?? (await fetch(uri)).blob();
  }

  function revokeUri(uri) {
    URL.revokeObjectURL(uri);
    temporaryFileByUri.delete(uri);
  }

  async function storeBlob(path, parts) {
    if (isDiskFull || uriByPath.has(path)) {
      throw new Error(`Cannot create path=${path}: isDiskFull=${isDiskFull}`);
    }
    // Without a type, the browser shows a PDF as text.
    const blob = new Blob(parts, { type: MIME_TYPE_BY_EXTENSION[path.split('.').at(-1)] });
    await set(path, blob, blobStore);
    uriByPath.set(path, URL.createObjectURL(blob));
  }

  return {
    fetchBlob,
    getUri,
    getTemporaryFileName: (uri) => temporaryFileByUri.get(uri).fileName,
    listPaths: async () => [...uriByPath.keys()],
    readText: async (path) => (await fetchBlob(getUri(path))).text(),
    writeFile: (path, content) => storeBlob(path, [content]),
    getSize: async (uri) => (uri.startsWith('blob:') ? (await fetchBlob(uri)).size : null),
    readBytes: async (uri) => new Uint8Array(await (await fetchBlob(uri)).arrayBuffer()),
    resolvePickedUri: async (uri) => uri,
    deleteTemporaryFile: async (uri) => revokeUri(uri),
    deleteAllTemporaryFiles: async () => [...temporaryFileByUri.keys()].forEach(revokeUri),
    // In a browser the libraries return blob URLs and write no cache.
    deleteLibraryCaches: async () => undefined,
    getFreeBytes: async () => (isDiskFull ? 0 : FREE_BYTES),

    async prepareStorage() {
      for (const [path, blob] of await entries(blobStore)) {
        uriByPath.set(path, URL.createObjectURL(blob));
      }
    },

    async appendToFile(path, bytes) {
      const blob = await fetchBlob(getUri(path));
      URL.revokeObjectURL(getUri(path));
      uriByPath.delete(path);
      await storeBlob(path, [blob, bytes]);
    },

    async moveToStorage(uri, path) {
      const source = await fetchBlob(uri);
      // A picked file is only a handle to the original, so its bytes are copied.
      await storeBlob(path, [await source.arrayBuffer()]);
      URL.revokeObjectURL(uri);
    },

    async deleteFile(path) {
      await del(path, blobStore);
      uriByPath.delete(path);
    },

    async readByteRange(uri, offset, length) {
      const blob = await fetchBlob(uri);
      return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
    },

    async writeTemporaryFile(fileName, bytes) {
      const blob = new Blob([bytes]);
      const uri = URL.createObjectURL(blob);
      temporaryFileByUri.set(uri, { blob, fileName, writeTimeMs: Date.now() });
      return uri;
    },

    async appendToTemporaryFile(uri, bytes) {
      const file = temporaryFileByUri.get(uri);
      file.blob = new Blob([file.blob, bytes]);
    },

    async deleteTemporaryFilesOlderThan(ageMs) {
      for (const [uri, { writeTimeMs }] of temporaryFileByUri) {
        if (Date.now() - writeTimeMs > ageMs) {
          revokeUri(uri);
        }
      }
    },
  };
}
