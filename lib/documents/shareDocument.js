import sanitizeFileName from 'sanitize-filename';
import { PDF_MIME_TYPE } from './documentSchema.js';

/** Opens the share sheet with a cache copy of the document's file, named after the document. */
export async function shareDocument({ files, sharing }, documentRecord) {
  const extension = documentRecord.mime === PDF_MIME_TYPE ? 'pdf' : 'jpg';
  const fileName = sanitizeFileName(`${documentRecord.name}.${extension}`, { replacement: '-' });
  const bytes = await files.readBytes(files.getUri(documentRecord.filePath));
  const uri = await files.writeTemporaryFile(fileName, bytes);
  await sharing.shareFile(uri, documentRecord.mime);
}
