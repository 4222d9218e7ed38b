// Chromium prints the app's HTML here, as the web view of expo-print does on Android.
import { expect } from '@playwright/test';
import times from 'lodash/times.js';
import { addPageRule } from '../../lib/export/pageMargins.js';
import { test } from '../support/browser.js';
import { exportPdf } from '../support/exports.js';
import { buildCase, buildChecklistItem, buildNote } from '../support/records.js';
import { seedRepository } from '../support/repository.js';

async function exportWithChromium(page, records, options) {
  const { services, repository } = await seedRepository(records);
  const printing = {
    async printHtml(html) {
      await page.setContent(addPageRule(html));
      return services.files.writeLibraryCacheFile(await page.pdf());
    },
  };
  const { pageTexts } = await exportPdf(
    { services: { ...services, printing }, repository },
    options,
  );
  return pageTexts;
}

async function exportNote(page, text) {
  const records = { cases: [buildCase()], notes: [buildNote({ text })] };
  const pageTexts = await exportWithChromium(page, records, { collections: ['notes'] });
  return pageTexts.join(' ');
}

test('acceptance check 4: a masked PDF shows ABC******7890 and the disclaimer on every page', async ({
  page,
}) => {
  const pageTexts = await exportWithChromium(page, {
    cases: [buildCase({ receiptNumber: 'ABC1234567890' })],
    checklistItems: times(70, (order) => buildChecklistItem({ id: `item-${order}`, order })),
  });

  expect(pageTexts.length).toBeGreaterThan(2);
  expect(pageTexts[0]).toContain('ABC******7890');
  expect(pageTexts.join(' ')).not.toContain('123456');
  pageTexts.forEach((pageText, index) => {
    expect(pageText).toContain(`is not legal advice. Page ${index + 1} of ${pageTexts.length}`);
  });
});

test('markup in a note prints as text', async ({ page }) => {
  const text = '<b>Rent</b> & <img src="lease.png"> &amp;';

  expect(await exportNote(page, text)).toContain(text);
});

test('Vietnamese and Chinese names print correctly', async ({ page }) => {
  expect(await exportNote(page, 'Nguyễn and 王')).toContain('Nguyễn and 王');
});

test('a note longer than a page loses no line', async ({ page }) => {
  const lines = times(120, (index) => `Line-${index}`);

  const text = await exportNote(page, lines.join('\n'));

  expect(text.match(/Line-\d+/g)).toEqual(lines);
});
