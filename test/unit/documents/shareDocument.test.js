import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PDFDocument } from '@cantoo/pdf-lib';
import { extractText, getDocumentProxy, getResolvedPDFJS } from 'unpdf';
import { createFakeFiles } from '../../../dev/fakes/files.js';
import { appendDocumentPages } from '../../../lib/documents/appendDocumentPages.js';
import { writeSharedCopy } from '../../../lib/documents/shareDocument.js';
import { createJpegBytes, createPdfBytes } from '../../support/fileContents.js';
import { readScanPages } from '../../support/pdfPages.js';
import { buildDocument } from '../../support/records.js';
import { buildScan } from '../../support/scans.js';

const PORTRAIT_BYTES = createJpegBytes({ width: 850, height: 1100 });
const LANDSCAPE_BYTES = createJpegBytes({ width: 1100, height: 850 });

async function shareScan(pageContents) {
  const files = createFakeFiles();
  const scan = buildScan(pageContents.length);
  await Promise.all(
    scan.pagePaths.map((path, index) => files.writeFile(path, pageContents[index])),
  );
  return files.readBytes(await writeSharedCopy(files, scan));
}

/** Returns the rectangle in which PDF.js draws the one image of the first page. */
async function readImageRect(pdfBytes) {
  const { OPS, Util } = await getResolvedPDFJS();
  const page = await (await getDocumentProxy(pdfBytes)).getPage(1);
  const { fnArray, argsArray } = await page.getOperatorList();
  const matrices = argsArray.filter((_, index) => fnArray[index] === OPS.transform);
  const [width, , , height, x, y] = matrices.reduce((product, matrix) =>
    Util.transform(product, matrix),
  );
  return { x, y, width, height };
}

test('portrait and landscape images each get a US Letter page', async () => {
  const pages = await readScanPages(await shareScan([PORTRAIT_BYTES, LANDSCAPE_BYTES]));

  const letterSize = { width: 612, height: 792 };
  assert.deepEqual(
    pages.map((page) => page.pageSize),
    [letterSize, letterSize],
  );
});

test('JPEG pages are embedded unchanged and in order', async () => {
  const pages = await readScanPages(await shareScan([PORTRAIT_BYTES, LANDSCAPE_BYTES]));

  assert.deepEqual(
    pages.map((page) => page.jpegBytes),
    [PORTRAIT_BYTES, LANDSCAPE_BYTES],
  );
});

for (const [orientation, bytes] of Object.entries({
  portrait: PORTRAIT_BYTES,
  landscape: LANDSCAPE_BYTES,
})) {
  test(`a ${orientation} image lies completely inside its page`, async () => {
    const { x, y, width, height } = await readImageRect(await shareScan([bytes]));

    assert.ok(x > 0 && y > 0 && x + width < 612 && y + height < 792);
  });
}

test('the PDF of a 30-page scan is at most 1.1 times the size of its pages', async () => {
  const pdfBytes = await shareScan(Array(30).fill(PORTRAIT_BYTES));

  assert.ok(pdfBytes.length <= 1.1 * 30 * PORTRAIT_BYTES.length);
});

test('an imported PDF is shared byte for byte', async () => {
  const files = createFakeFiles();
  const bytes = await createPdfBytes({ encryption: { userPassword: 'secret' } });
  await files.writeFile(buildDocument().filePath, bytes);

  const uri = await writeSharedCopy(files, buildDocument());

  assert.deepEqual(await files.readBytes(uri), bytes);
});

test('sharing a document whose file is missing names the cause', async () => {
  await assert.rejects(writeSharedCopy(createFakeFiles(), buildScan(1)), {
    messageKey: 'documents.errors.fileMissing',
  });
});

test('the pages of an encrypted form are readable after those of an existing PDF', async () => {
  const files = createFakeFiles();
  await files.writeFile(
    buildDocument().filePath,
    await createPdfBytes({ pageCount: 2, encryption: { ownerPassword: 'agency' } }),
  );
  const pdf = await PDFDocument.load(await createPdfBytes());

  await appendDocumentPages(files, pdf, buildDocument());

  const { text } = await extractText(await pdf.save());
  assert.deepEqual(text, ['Page 1', 'Page 1', 'Page 2']);
});

test('appending a PDF that needs a password names the cause', async () => {
  const files = createFakeFiles();
  await files.writeFile(
    buildDocument().filePath,
    await createPdfBytes({ encryption: { userPassword: 'secret' } }),
  );

  await assert.rejects(appendDocumentPages(files, await PDFDocument.create(), buildDocument()), {
    messageKey: 'documents.errors.lockedPdf',
  });
});
