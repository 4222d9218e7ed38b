import assert from 'node:assert/strict';
import { test } from 'node:test';
import jpeg from 'jpeg-js';
import { MAX_DOCUMENT_BYTES } from '../../../lib/documents/documentSize.js';
import { UNKNOWN_PAGE_COUNT } from '../../../lib/documents/pageCount.js';
import { createDraft } from '../../../lib/scans/scanDrafts.js';
import {
  createJpegBytes,
  createPdfBytes,
  padBytes,
  WORD_FILE_BYTES,
} from '../../support/fileContents.js';
import { createPhotos, createScanFixture } from '../../support/scans.js';

const PDF_BYTES = await createPdfBytes({ pageCount: 3 });
// pdf-lib rejects a header without a minor version.
const UNPARSABLE_PDF_BYTES = Buffer.from('%PDF-1\n%%EOF\n');

const INVALID_FILES = [
  {
    description: 'a file over 25 MB',
    bytes: padBytes(PDF_BYTES, MAX_DOCUMENT_BYTES + 1),
    errorName: 'tooLarge',
  },
  { description: 'an empty file', bytes: new Uint8Array(), errorName: 'empty' },
  { description: 'a Word file renamed .pdf', bytes: WORD_FILE_BYTES, errorName: 'unsupported' },
  { description: 'a truncated PDF', bytes: PDF_BYTES.slice(0, 100), errorName: 'damagedPdf' },
  {
    description: 'a truncated JPEG',
    bytes: createJpegBytes().slice(0, 30),
    errorName: 'damagedImage',
  },
];

for (const { description, bytes, errorName } of INVALID_FILES) {
  test(`${description} is rejected with its cause and leaves nothing behind`, async () => {
    const { captureFiles, getDraft, listAllFiles } = await createScanFixture();

    await assert.rejects(captureFiles([{ name: 'notice.pdf', bytes }]), {
      messageKey: `documents.errors.${errorName}`,
    });

    assert.equal(getDraft(), undefined);
    assert.deepEqual(await listAllFiles(), []);
  });
}

test('too little free space is reported and leaves nothing behind', async () => {
  const { services, captureFiles, getDraft, listAllFiles } = await createScanFixture();
  services.files.setFreeBytes(1_000_000);

  await assert.rejects(captureFiles(createPhotos(1)), { messageKey: 'errors.lowStorage' });

  assert.equal(getDraft(), undefined);
  assert.deepEqual(await listAllFiles(), []);
});

test('a write that fails on page 3 of 5 leaves nothing behind', async (context) => {
  const { services, captureFiles, getDraft, listAllFiles } = await createScanFixture();
  const moveToStorage = context.mock.method(services.files, 'moveToStorage');
  moveToStorage.mock.mockImplementationOnce(() => Promise.reject(new Error('ENOSPC')), 2);

  await assert.rejects(captureFiles(createPhotos(5)), {
    messageKey: 'documents.errors.writeFailed',
  });

  assert.equal(getDraft(), undefined);
  assert.deepEqual(await listAllFiles(), []);
});

test('a disk that fills during encoding is reported as low storage, not as a damaged photo', async () => {
  const { services, captureFiles } = await createScanFixture();
  services.images.encodeJpeg = async () => {
    services.files.setFreeBytes(0);
    throw new Error('ENOSPC');
  };

  await assert.rejects(captureFiles(createPhotos(1)), { messageKey: 'errors.lowStorage' });
});

test('a page that would take the scan past 25 MB is rejected and the others stay', async () => {
  const { services, captureFiles, getDraft, listAllFiles } = await createScanFixture();
  const pageBytes = new Uint8Array(MAX_DOCUMENT_BYTES / 2);
  services.images.encodeJpeg = async () => ({
    uri: await services.files.writeTemporaryFile('page.jpg', pageBytes),
  });

  await assert.rejects(captureFiles(createPhotos(3)), {
    messageKey: 'documents.errors.scanTooLarge',
    messageValues: { count: 1 },
  });

  assert.equal(getDraft().pages.length, 2);
  assert.deepEqual(
    await listAllFiles(),
    getDraft().pages.map((page) => page.path),
  );
});

test('a PDF is rejected as a page of a scan', async () => {
  const { captureFiles, getDraft } = await createScanFixture();
  await captureFiles(createPhotos(2));

  await assert.rejects(captureFiles([{ bytes: PDF_BYTES }]), {
    messageKey: 'documents.errors.pdfAsPage',
  });

  assert.equal(getDraft().pages.length, 2);
});

test('NOTICE.PDF, picked without a MIME type, is a PDF named NOTICE', async () => {
  const { captureFiles, getDraft } = await createScanFixture();

  await captureFiles([{ name: 'NOTICE.PDF', bytes: PDF_BYTES }]);

  assert.equal(getDraft().suggestedName, 'NOTICE');
  assert.equal(getDraft().pdf.pageCount, 3);
});

test('a PDF with bytes before its signature has its pages counted', async () => {
  const { captureFiles, getDraft } = await createScanFixture();

  await captureFiles([
    { bytes: Buffer.concat([Buffer.from('HTTP/1.1 200 OK\r\n\r\n'), PDF_BYTES]) },
  ]);

  assert.equal(getDraft().pdf.pageCount, 3);
});

test('an encrypted government form, which opens without a password, has its pages counted', async () => {
  const { captureFiles, getDraft } = await createScanFixture();
  const bytes = await createPdfBytes({ pageCount: 4, encryption: { ownerPassword: 'agency' } });

  await captureFiles([{ bytes }]);

  assert.equal(getDraft().pdf.pageCount, 4);
});

test('a PDF that needs a password is saved with a null page count', async () => {
  const { captureFiles, saveAsDocument } = await createScanFixture();
  await captureFiles([{ bytes: await createPdfBytes({ encryption: { userPassword: 'secret' } }) }]);

  const documentRecord = await saveAsDocument();

  assert.equal(documentRecord.pages, null);
});

test('a complete PDF that pdf-lib cannot parse is saved with an unknown page count', async () => {
  const { captureFiles, saveAsDocument } = await createScanFixture();
  await captureFiles([{ bytes: UNPARSABLE_PDF_BYTES }]);

  const documentRecord = await saveAsDocument();

  assert.equal(documentRecord.pages, UNKNOWN_PAGE_COUNT);
});

test('a 20 MB PDF is imported without being parsed', async () => {
  const { captureFiles, getDraft } = await createScanFixture();
  const bytes = Buffer.concat([padBytes(PDF_BYTES, 20_000_000), Buffer.from('%%EOF')]);

  await captureFiles([{ bytes }]);

  assert.equal(getDraft().pdf.pageCount, UNKNOWN_PAGE_COUNT);
});

test('a page is scaled to a long edge of 2200 pixels', async () => {
  const { services, captureFiles, getDraft } = await createScanFixture();

  await captureFiles([{ bytes: createJpegBytes({ width: 4400, height: 16 }) }]);

  const pageBytes = await services.files.readBytes(services.files.getUri(getDraft().pages[0].path));
  assert.equal(jpeg.decode(pageBytes).width, 2200);
});

test('images are encoded one at a time, each after its progress report', async () => {
  const { services, captureFiles } = await createScanFixture();
  const { encodeJpeg } = services.images;
  const encodedPageNumbers = [];
  let progress;
  services.images.encodeJpeg = (uri, options) =>
    encodeJpeg(uri, options).finally(() => encodedPageNumbers.push(progress.pageNumber));

  await captureFiles(createPhotos(3), { onProgress: (value) => (progress = value) });

  assert.deepEqual(encodedPageNumbers, [1, 2, 3]);
});

test('a saved 30-page scan leaves only its pages and one thumbnail', async () => {
  const { captureFiles, saveAsDocument, listAllFiles } = await createScanFixture();
  await captureFiles(createPhotos(30));

  const { pages, pagePaths, thumbnailPath } = await saveAsDocument();

  assert.equal(pages, 30);
  assert.deepEqual(await listAllFiles(), [...pagePaths, thumbnailPath]);
});

test('two documents with one name keep separate files', async () => {
  const { captureFiles, saveAsDocument, listAllFiles } = await createScanFixture();
  const selection = [{ name: 'notice.pdf', bytes: PDF_BYTES }];
  await captureFiles(selection);
  const firstDocument = await saveAsDocument();

  await captureFiles(selection, { draft: createDraft({ id: 'scan-2', caseId: 'case-1' }) });
  const secondDocument = await saveAsDocument();

  assert.deepEqual(await listAllFiles(), [firstDocument.filePath, secondDocument.filePath]);
});
