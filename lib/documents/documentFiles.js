import { UserFacingError } from '../errors/UserFacingError.js';
import { assertFreeSpace } from '../storage/freeSpace.js';
import { createDocumentPath, listContentPaths } from './documentPaths.js';
import { countPdfPages } from './pdfParsing.js';

const PAGE_LONG_EDGE = 2200;
export const THUMBNAIL_LONG_EDGE = 400;

/** Returns `{ path, sizeBytes }` for each content file of `documentRecord` that exists. */
export async function listExistingFiles(files, documentRecord) {
  const entries = await Promise.all(
    listContentPaths(documentRecord).map(async (path) => ({
      path,
      sizeBytes: await files.getSize(files.getUri(path)),
    })),
  );
  return entries.filter(({ sizeBytes }) => sizeBytes !== null);
}

async function requireFileSize(files, uri) {
  const sizeBytes = await files.getSize(uri);
  if (sizeBytes === null) {
    throw new UserFacingError(`No file at uri=${uri}`, {
      messageKey: 'documents.errors.fileMissing',
    });
  }
  return sizeBytes;
}

export async function readStoredFile(files, path) {
  const uri = files.getUri(path);
  await requireFileSize(files, uri);
  return files.readBytes(uri);
}

async function moveToNewPath({ crypto, files }, uri, extension) {
  const path = createDocumentPath(crypto, extension);
  const sizeBytes = await files.getSize(uri);
  try {
    await files.moveToStorage(uri, path);
  } catch (cause) {
    await files.deleteFile(path);
    await files.deleteTemporaryFile(uri);
    throw new UserFacingError(`Failed to write path=${path}`, {
      messageKey: 'documents.errors.writeFailed',
      cause,
    });
  }
  return { path, sizeBytes };
}

async function storeJpeg(services, uri, encodingOptions) {
  const { files, images } = services;
  await assertFreeSpace(files, await requireFileSize(files, uri));
  const jpeg = await images.encodeJpeg(uri, encodingOptions).catch(async (cause) => {
    // Encoding also writes the file, so a full disk fails here too.
    await assertFreeSpace(files, 0);
    throw new UserFacingError('Failed to encode an image as JPEG', {
      messageKey: 'documents.errors.damagedImage',
      cause,
    });
  });
  return moveToNewPath(services, jpeg.uri, 'jpg');
}

/** Returns `{ path, sizeBytes }`. The optional `transform` is `{ rotation, cropRect }`. */
export function storePageImage(services, uri, transform) {
  return storeJpeg(services, uri, { ...transform, maxLongEdge: PAGE_LONG_EDGE });
}

/** Returns `{ path, sizeBytes }`. */
export function storeThumbnail(services, pagePath) {
  return storeJpeg(services, services.files.getUri(pagePath), { maxLongEdge: THUMBNAIL_LONG_EDGE });
}

/** Moves the temporary file `uri` and returns `{ path, sizeBytes, pageCount }`. */
export async function storePdf(services, uri) {
  const { files } = services;
  await assertFreeSpace(files, await requireFileSize(files, uri));
  const pageCount = await countPdfPages(await files.readBytes(uri));
  return { ...(await moveToNewPath(services, uri, 'pdf')), pageCount };
}
