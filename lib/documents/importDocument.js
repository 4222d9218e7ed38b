import { PDFDocument } from '@cantoo/pdf-lib';
import { MAX_LINE_LENGTH } from '../storage/fieldSchemas.js';
import { assertFreeSpace } from '../storage/freeSpace.js';
import { saveDocument } from './documentOperations.js';
import { createDocumentPath } from './documentPaths.js';
import { JPEG_MIME_TYPE, PDF_MIME_TYPE } from './documentSchema.js';
import { inspectFile } from './inspectFile.js';

const PAGE_LONG_EDGE = 2200;
const THUMBNAIL_LONG_EDGE = 400;

async function storePdf({ files }, uri, { filePath }) {
  const bytes = await files.readBytes(uri);
  const pdf = await PDFDocument.load(bytes, { ignoreEncryption: true });
  const pages = pdf.isEncrypted ? null : pdf.getPageCount();
  await files.moveToStorage(uri, filePath);
  return { mime: PDF_MIME_TYPE, filePath, pagePaths: [], thumbnailPath: null, pages };
}

async function storeImage({ files, images }, uri, { filePath, thumbnailPath }) {
  const page = await images.encodeJpeg(uri, { maxLongEdge: PAGE_LONG_EDGE });
  await files.moveToStorage(page.uri, filePath);
  const thumbnail = await images.encodeJpeg(files.getUri(filePath), {
    maxLongEdge: THUMBNAIL_LONG_EDGE,
  });
  await files.moveToStorage(thumbnail.uri, thumbnailPath);
  return { mime: JPEG_MIME_TYPE, filePath, pagePaths: [filePath], thumbnailPath, pages: 1 };
}

/**
 * Stores the picked file `{ uri, name }` as a document of `owner`, which is `{ caseId, profileId }`.
 * After a failure, neither a record nor a file remains.
 */
export async function importDocument(services, repository, { uri, name, owner }) {
  const { files, crypto } = services;
  const newPaths = {};
  try {
    const { sizeBytes, isPdf } = await inspectFile(files, uri);
    await assertFreeSpace(files, sizeBytes);
    newPaths.filePath = createDocumentPath(crypto, isPdf ? 'pdf' : 'jpg');
    newPaths.thumbnailPath = createDocumentPath(crypto, 'jpg');
    const storeFile = isPdf ? storePdf : storeImage;
    const fileFields = await storeFile(services, uri, newPaths);
    const values = {
      ...owner,
      ...fileFields,
      name: name.replace(/(.)\.\w+$/, '$1').slice(0, MAX_LINE_LENGTH),
      type: isPdf ? 'other' : 'photo',
      sizeBytes: await files.getSize(files.getUri(fileFields.filePath)),
    };
    await repository.commit(saveDocument, { id: crypto.createId(), caseId: owner.caseId, values });
  } catch (error) {
    await Promise.all(Object.values(newPaths).map((path) => files.deleteFile(path)));
    throw error;
  } finally {
    await files.deleteTemporaryFile(uri);
  }
}
