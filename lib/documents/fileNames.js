import sanitizeFileName from 'sanitize-filename';
import { MAX_LINE_LENGTH } from '../storage/fieldSchemas.js';

const EXTENSION_PATTERN = /\.(pdf|jpe?g|png|webp|hei[cf]|avif|gif|bmp|tiff?)$/i;
// At 4 bytes per code point, this leaves room for the extension in a 255-byte file name.
const MAX_BASE_NAME_CODE_POINTS = 62;
const FALLBACK_BASE_NAME = 'Document';

/** Derives a document name from the name of a picked file. iOS decomposes accented letters. */
export function toDocumentName(fileName) {
  const name = fileName.normalize('NFC').replace(EXTENSION_PATTERN, '').replaceAll('_', ' ');
  return name.slice(0, MAX_LINE_LENGTH);
}

export function toPdfFileName(documentName) {
  const safeName = sanitizeFileName(documentName, { replacement: '-' })
    // expo-file-system leaves these unescaped in a URI, and java.net.URI rejects them.
    .replaceAll('[', '(')
    .replaceAll(']', ')')
    .replaceAll('^', '-')
    // A leading dot would hide the file, and a leading dash is what remains of a reserved name.
    .replace(/^[.\s-]+/, '');
  const baseName = [...safeName].slice(0, MAX_BASE_NAME_CODE_POINTS).join('').trim();
  return `${baseName || FALLBACK_BASE_NAME}.pdf`;
}
