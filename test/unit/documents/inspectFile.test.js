import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFakeFiles } from '../../../dev/fakes/files.js';
import { MAX_DOCUMENT_BYTES } from '../../../lib/documents/documentSize.js';
import { inspectFile } from '../../../lib/documents/inspectFile.js';
import {
  addExifSegment,
  createJpegBytes,
  padBytes,
  readImageFixture,
} from '../../support/fileContents.js';

function inspectBytes(bytes) {
  const files = createFakeFiles();
  return inspectFile(files, files.writeLibraryCacheFile(bytes));
}

function createHeifBytes(majorBrand) {
  const majorBrandOffset = 8;
  const bytes = readImageFixture('heic');
  bytes.set(Buffer.from(majorBrand), majorBrandOffset);
  return bytes;
}

const IMAGE_BYTES_BY_DESCRIPTION = {
  'a HEIC file': readImageFixture('heic'),
  'a HEIF file with the brand heix': createHeifBytes('heix'),
  'a HEIF file with the brand mif1': createHeifBytes('mif1'),
  'a HEIF file with the brand msf1': createHeifBytes('msf1'),
  'a PNG file': readImageFixture('png'),
  'a WebP file': readImageFixture('webp'),
  'a JPEG that starts with an EXIF segment': addExifSegment(createJpegBytes()),
  'a JPEG of exactly 25 MB': padBytes(createJpegBytes(), MAX_DOCUMENT_BYTES),
};

for (const [description, bytes] of Object.entries(IMAGE_BYTES_BY_DESCRIPTION)) {
  test(`${description} is accepted as an image`, async () => {
    assert.deepEqual(await inspectBytes(bytes), { sizeBytes: bytes.length, isPdf: false });
  });
}

test('an MP4 video, which shares the container of HEIF, is rejected', async () => {
  await assert.rejects(inspectBytes(createHeifBytes('mp42')), {
    messageKey: 'documents.errors.unsupported',
  });
});
