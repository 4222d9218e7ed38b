import { JpegEmbedder } from '@cantoo/pdf-lib';
import chunk from 'lodash/chunk.js';
import partition from 'lodash/partition.js';
import sumBy from 'lodash/sumBy.js';
import * as v from 'valibot';
import { THUMBNAIL_LONG_EDGE } from '../documents/documentFiles.js';
import { documentSchema, JPEG_MIME_TYPE, PDF_MIME_TYPE } from '../documents/documentSchema.js';
import { UNKNOWN_PAGE_COUNT } from '../documents/pageCount.js';
import { listReferencedPaths } from '../storage/fileCleanup.js';

const JPEG_HEADER_BYTE_COUNT = 64 * 1024;
// Beyond this many images, several share a document, so that the partition stays below its limit.
const MAX_SCAN_COUNT = 500;

const getLongEdge = ({ width, height }) => Math.max(width, height);

async function readImageSize(files, path) {
  const headerBytes = await files.readByteRange(files.getUri(path), 0, JPEG_HEADER_BYTE_COUNT);
  const { width, height } = await JpegEmbedder.for(headerBytes);
  return { width, height };
}

/** A file's name does not tell a thumbnail from a page, so its size and proportions must. */
function isThumbnailOf(image, page) {
  const scale = THUMBNAIL_LONG_EDGE / getLongEdge(page);
  return (
    scale < 1 &&
    Math.abs(page.width * scale - image.width) < 1 &&
    Math.abs(page.height * scale - image.height) < 1
  );
}

/** Omits the thumbnails from `imagePaths`. An image whose size cannot be read is kept. */
async function listPagePaths({ files, logger }, imagePaths) {
  const images = [];
  for (const path of imagePaths) {
    images.push({ path, ...(await readImageSize(files, path).catch(logger.logError)) });
  }
  return images
    .filter(
      (image) =>
        getLongEdge(image) !== THUMBNAIL_LONG_EDGE ||
        !images.some((page) => isThumbnailOf(image, page)),
    )
    .map(({ path }) => path);
}

async function listScanFields(services, imagePaths, sizeByPath) {
  const allPagePaths = await listPagePaths(services, imagePaths);
  const pagesPerScan = Math.ceil(allPagePaths.length / MAX_SCAN_COUNT);
  return chunk(allPagePaths, pagesPerScan).map((pagePaths) => ({
    mime: JPEG_MIME_TYPE,
    filePath: pagePaths[0],
    pagePaths,
    // The first page serves as the thumbnail, so that recovery writes no image.
    thumbnailPath: pagePaths[0],
    pages: pagePaths.length,
    sizeBytes: sumBy(pagePaths, (path) => sizeByPath.get(path)),
  }));
}

// Parsing every PDF would take minutes, so the viewer supplies each page count later.
function listPdfFields(pdfPaths, sizeByPath) {
  return pdfPaths.map((path) => ({
    mime: PDF_MIME_TYPE,
    filePath: path,
    pagePaths: [],
    thumbnailPath: null,
    pages: UNKNOWN_PAGE_COUNT,
    sizeBytes: sizeByPath.get(path),
  }));
}

/** Returns an unassigned document for each page or PDF that no record of `state` references. */
export async function createDocumentsForFiles(services, state, { sizeByPath, timestamp, t }) {
  const referencedPaths = new Set(listReferencedPaths(state));
  const paths = [...sizeByPath.keys()].filter(
    (path) => !referencedPaths.has(path) && sizeByPath.get(path) > 0,
  );
  const [pdfPaths, imagePaths] = partition(paths, (path) => path.endsWith('.pdf'));
  const fileFields = [
    ...listPdfFields(pdfPaths, sizeByPath),
    ...(await listScanFields(services, imagePaths, sizeByPath)),
  ];
  return fileFields.map((fields, index) =>
    v.parse(documentSchema, {
      ...fields,
      id: services.crypto.createId(),
      name: t('storage.recovery.documentName', { number: index + 1 }),
      type: 'other',
      createdAt: timestamp,
    }),
  );
}
