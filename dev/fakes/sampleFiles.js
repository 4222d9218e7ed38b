import { readFileSync } from 'node:fs';

/** Copies the real asset to the cache of the fake `files`, as Android does. */
export function createFakeSampleFiles(files) {
  return {
    getUri: async (fileName) =>
      files.writeLibraryCacheFile(readFileSync(`assets/sample/${fileName}`)),
  };
}
