// An in-memory expo-file-system. Like the library, it throws for a missing source or parent
// directory and for an existing destination.
export const entryByUri = new Map();

function requireEntry(uri) {
  if (!entryByUri.has(uri)) {
    throw new Error(`No entry at uri=${uri}`);
  }
  return entryByUri.get(uri);
}

function addEntry(uri, content) {
  if (entryByUri.has(uri)) {
    throw new Error(`An entry exists at uri=${uri}`);
  }
  entryByUri.set(uri, { content, modificationTime: Date.now() });
}

class Entry {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
  }

  get exists() {
    return entryByUri.has(this.uri);
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  create({ intermediates, idempotent }) {
    if (intermediates && this.parentDirectory.name !== '') {
      this.parentDirectory.create({ intermediates, idempotent: true });
    }
    if (!(idempotent && this.exists)) {
      addEntry(this.uri, this instanceof File ? new Uint8Array() : null);
    }
  }

  delete() {
    requireEntry(this.uri);
    const uris = [...entryByUri.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
    uris.forEach((uri) => entryByUri.delete(uri));
  }

  info() {
    return { modificationTime: requireEntry(this.uri).modificationTime };
  }
}

export class Directory extends Entry {
  list() {
    requireEntry(this.uri);
    return [...entryByUri]
      .map(([uri, { content }]) => (content ? new File(uri) : new Directory(uri)))
      .filter((entry) => entry.parentDirectory.uri === this.uri);
  }
}

export class File extends Entry {
  get size() {
    return requireEntry(this.uri).content.length;
  }

  write(content) {
    requireEntry(this.uri).content = content;
  }

  move(destination) {
    requireEntry(destination.parentDirectory.uri);
    addEntry(destination.uri, requireEntry(this.uri).content);
    this.delete();
  }

  open() {
    const entry = requireEntry(this.uri);
    const { content } = entry;
    return {
      offset: 0,
      size: content.length,
      close: () => undefined,
      readBytes(length) {
        return Uint8Array.from({ length }, (_, index) => content[this.offset + index]);
      },
      writeBytes(bytes) {
        const suffix = content.slice(this.offset + bytes.length);
        entry.content = Uint8Array.of(...content.slice(0, this.offset), ...bytes, ...suffix);
      },
    };
  }
}

export const Paths = {
  document: new Directory('file:///app/Documents'),
  cache: new Directory('file:///app/cache'),
};
