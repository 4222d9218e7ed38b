import { JpegEmbedder } from '@cantoo/pdf-lib';
import chunk from 'lodash/chunk.js';
import partition from 'lodash/partition.js';
import * as v from 'valibot';
import { THUMBNAIL_LONG_EDGE } from '../documents/documentFiles.js';
import { documentSchema } from '../documents/documentSchema.js';
import { getPdfFields, getScanFields } from '../documents/fileFields.js';
import { UNKNOWN_PAGE_COUNT } from '../documents/pageCount.js';
import { filterUnreferencedPaths } from '../storage/fileCleanup.js';

const JPEG_HEADER_BYTE_COUNT = 64 * 1024;
// Beyond this many images, several share a document, so that the partition stays below its limit.
const MAX_SCAN_COUNT = 500;

const getLongEdge = ({ width, height }) => Math.max(width, height);

async function readImageSize(files, path) {
  const headerBytes = await files.readByteRange(files.getUri(path), 0, JPEG_HEADER_BYTE_COUNT);
  const { width, height } = await JpegEmbedder.for(headerBytes);
  return { width, height };
}

/** Compares the dimensions, since a thumbnail's file name has the same format as a page's. */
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
  const pagePaths = await listPagePaths(services, imagePaths);
  const allPages = pagePaths.map((path) => ({ path, sizeBytes: sizeByPath.get(path) }));
  const pagesPerScan = Math.ceil(allPages.length / MAX_SCAN_COUNT);
  // The first page serves as the thumbnail, so that recovery writes no image.
  return chunk(allPages, pagesPerScan).map((pages) => getScanFields(pages, pages[0].path));
}

// Parsing every PDF would take minutes, so the viewer supplies each page count later.
function listPdfFields(pdfPaths, sizeByPath) {
  return pdfPaths.map((path) =>
    getPdfFields({ path, sizeBytes: sizeByPath.get(path), pageCount: UNKNOWN_PAGE_COUNT }),
  );
}

/** Returns an unassigned document for each page or PDF that no record of `state` references. */
export async function createDocumentsForFiles(services, state, { sizeByPath, timestamp, t }) {
  const paths = filterUnreferencedPaths(state, [...sizeByPath.keys()]).filter(
    (path) => sizeByPath.get(path) > 0,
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
