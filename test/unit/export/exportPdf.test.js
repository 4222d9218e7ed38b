import assert from 'node:assert/strict';
import { test } from 'node:test';
import { degrees, PDFDocument } from '@cantoo/pdf-lib';
import times from 'lodash/times.js';
import { getDocumentProxy, getResolvedPDFJS } from 'unpdf';
import { MAX_DOCUMENT_BYTES } from '../../../lib/documents/documentSize.js';
import { exportPdf } from '../../support/exports.js';
import {
  buildCase,
  buildChecklistItem,
  buildDocument,
  buildProfile,
} from '../../support/records.js';
import { seedRepository } from '../../support/repository.js';
import { buildScan } from '../../support/scans.js';

const UNMASKED = { isMasked: false };

function seedCase(documents = []) {
  return seedRepository({ cases: [buildCase()], documents });
}

async function seedRotatedAttachment(angle) {
  const documentRecord = buildDocument();
  const seeded = await seedCase([documentRecord]);
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([1200, 1600]);
  page.setCropBox(100, 200, 900, 1300);
  page.setRotation(degrees(angle));
  await seeded.services.files.deleteFile(documentRecord.filePath);
  await seeded.services.files.writeFile(documentRecord.filePath, await pdf.save());
  return seeded;
}

/** Returns where the disclaimer of page 2 is displayed, as fractions from the top left corner. */
async function locateDisclaimer(bytes) {
  const { Util } = await getResolvedPDFJS();
  const page = await (await getDocumentProxy(bytes)).getPage(2);
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const { transform } = items.find((item) => item.str.startsWith('Casefold is independent'));
  const [horizontalScale, , , , x, y] = Util.transform(viewport.transform, transform);
  return { isUpright: horizontalScale > 1, x: x / viewport.width, y: y / viewport.height };
}

test('a masked export names a scan and does not attach it', async () => {
  const scan = buildScan(2);

  const { pageTexts } = await exportPdf(await seedCase([scan]));

  assert.equal(pageTexts.length, 1);
  assert.ok(pageTexts[0].includes(scan.name));
});

test('an unmasked export attaches each page of a scan, with the footer', async () => {
  const { pageTexts } = await exportPdf(await seedCase([buildScan(2)]), UNMASKED);

  assert.match(pageTexts[1], /not legal advice\. Attachment 1 · Page 2 of 3$/);
  assert.match(pageTexts[2], /not legal advice\. Attachment 1 · Page 3 of 3$/);
});

test('a document listed under a profile and under its case is attached once', async () => {
  const scan = { ...buildScan(1), caseId: null, profileId: 'profile-1' };
  const seeded = await seedRepository({
    profiles: [buildProfile()],
    cases: [buildCase({ profileId: 'profile-1' })],
    documents: [scan],
    checklistItems: [buildChecklistItem({ documentId: scan.id })],
  });

  const { pageTexts } = await exportPdf(seeded, { ...UNMASKED, subjectId: 'profile-1' });

  const labelsByPage = pageTexts.map((pageText) => pageText.match(/Attachment \d/g));
  assert.deepEqual(labelsByPage, [['Attachment 1', 'Attachment 1'], ['Attachment 1']]);
});

test('an unmasked export can omit its attachments', async () => {
  const options = { ...UNMASKED, attachesDocuments: false };

  const { pageTexts } = await exportPdf(await seedCase([buildScan(2)]), options);

  assert.equal(pageTexts.length, 1);
});

for (const angle of [0, 90, 180, 270, -90]) {
  test(`the footer is upright at the bottom of an attached page rotated by ${angle}°`, async () => {
    const { bytes } = await exportPdf(await seedRotatedAttachment(angle), UNMASKED);

    const { isUpright, x, y } = await locateDisclaimer(bytes);
    assert.ok(isUpright);
    assert.ok(x > 0 && x < 0.1 && y > 0.94 && y < 1, `x=${x}, y=${y}`);
  });
}

test('a locked PDF is listed as not attached', async () => {
  const { pageTexts } = await exportPdf(await seedCase([buildDocument({ pages: null })]), UNMASKED);

  assert.equal(pageTexts.length, 1);
  assert.match(pageTexts[0], /Locked, not attached/);
});

test('a missing file is reported with the name of its document', async () => {
  const documentRecord = buildDocument();
  const seeded = await seedCase([documentRecord]);
  await seeded.services.files.deleteFile(documentRecord.filePath);

  await assert.rejects(exportPdf(seeded, UNMASKED), {
    messageKey: 'export.errors.attachmentFailed',
    messageValues: { name: 'Receipt notice' },
  });
});

test('attachments above 50 MB are refused before printing', async () => {
  const documents = times(3, (index) =>
    buildDocument({
      id: `document-${index}`,
      filePath: `documents/file-${index}.pdf`,
      sizeBytes: MAX_DOCUMENT_BYTES,
    }),
  );
  const seeded = await seedCase(documents);

  await assert.rejects(exportPdf(seeded, UNMASKED), {
    messageKey: 'export.errors.attachmentsTooLarge',
  });
  assert.deepEqual(seeded.services.printing.printedDocuments, []);
});

test('printing fails after a timeout of 60 seconds', async (context) => {
  const seeded = await seedCase();
  seeded.services.printing.printHtml = () => new Promise(() => undefined);
  context.mock.timers.enable({ apis: ['setTimeout'] });

  const result = exportPdf(seeded);
  context.mock.timers.tick(60_000);

  await assert.rejects(result, { messageKey: 'export.errors.failed' });
});

test('only the finished PDF remains in the cache', async () => {
  const seeded = await seedCase();

  await exportPdf(seeded);

  const fileNames = seeded.services.files.listTemporaryUris().map((uri) => uri.split('/').at(-1));
  assert.deepEqual(fileNames, ['Case summary - Green card.pdf']);
});
