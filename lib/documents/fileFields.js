// Each function returns the fields of a document that describe its stored files.
import sumBy from 'lodash/sumBy.js';
import { JPEG_MIME_TYPE, PDF_MIME_TYPE } from './documentSchema.js';

export function getPdfFields({ path, sizeBytes, pageCount }) {
  return {
    mime: PDF_MIME_TYPE,
    filePath: path,
    pagePaths: [],
    thumbnailPath: null,
    pages: pageCount,
    sizeBytes,
  };
}

/** Each of `pages` is `{ path, sizeBytes }`. */
export function getScanFields(pages, thumbnailPath) {
  return {
    mime: JPEG_MIME_TYPE,
    filePath: pages[0].path,
    pagePaths: pages.map((page) => page.path),
    thumbnailPath,
    pages: pages.length,
    sizeBytes: sumBy(pages, 'sizeBytes'),
  };
}
