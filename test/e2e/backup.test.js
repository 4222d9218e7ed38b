import { randomBytes } from 'node:crypto';
import { PDFDocument } from '@cantoo/pdf-lib';
import { expect } from '@playwright/test';
import {
  chooseFiles,
  clickButton,
  createFirstCase,
  downloadFile,
  fillTextField,
  getVisibleText,
  test,
} from '../support/browser.js';

async function createMultiChunkPdf() {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  await pdf.attach(randomBytes(2_500_000), 'attachment.bin');
  return pdf.save();
}

async function createCaseWithDocument(page, bytes) {
  await createFirstCase(page);
  await clickButton(page, 'Add document');
  await chooseFiles(page, 'File', [{ name: 'Tax return.pdf', mimeType: 'application/pdf', bytes }]);
  await page.getByRole('radio', { name: 'Other', exact: true }).click();
  await clickButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Add document' })).toBeVisible();
}

async function createBackup(page) {
  await page.goto('/');
  await clickButton(page, 'Create a backup file');
  await page.getByRole('checkbox', { name: /I saved this code/ }).click();
  const codeLines = await page.getByLabel(/^Line \d/).allTextContents();
  await clickButton(page, 'Continue');
  return { codeLines, file: await downloadFile(page, 'Create backup file') };
}

async function restoreOnFirstLaunch(page, { codeLines, file }) {
  await page.goto('/');
  await clickButton(page, 'Restore a backup');
  await chooseFiles(page, 'Choose backup file', [
    { ...file, mimeType: 'application/octet-stream' },
  ]);
  await fillTextField(page, 'Recovery code', codeLines.join(' ').toLowerCase());
  await clickButton(page, 'Check backup');
  await expect(getVisibleText(page, '1 case, 1 document')).toBeVisible();
  await clickButton(page, 'Restore');
  await expect(getVisibleText(page, 'Your backup is restored.')).toBeVisible();
}

test('a backup moves a case and its document to a new device', async ({ page, newDevicePage }) => {
  const pdfBytes = await createMultiChunkPdf();
  await createCaseWithDocument(page, pdfBytes);

  await restoreOnFirstLaunch(newDevicePage, await createBackup(page));

  await newDevicePage.goto('/cases');
  await getVisibleText(newDevicePage, 'Green card').click();
  await getVisibleText(newDevicePage, 'Tax return').click();
  const sharedFile = await downloadFile(newDevicePage, 'Share');
  expect(sharedFile.bytes.equals(pdfBytes)).toBe(true);
});
