import { expect } from '@playwright/test';
import {
  acceptDisclaimer,
  chooseFiles,
  clickButton,
  fillTextField,
  getVisibleText,
  pickDateOrTime,
  test,
} from '../support/browser.js';
import { createJpegBytes, createPdfBytes } from '../support/fileContents.js';

async function createCaseWithProfile(page) {
  await clickButton(page, 'Add case');
  await fillTextField(page, 'Title', 'Green card');
  await fillTextField(page, 'Form', 'i485');
  await clickButton(page, 'Person');
  await clickButton(page, 'Add person');
  await fillTextField(page, 'Name', 'Ana Silva');
  await clickButton(page, 'Save');
  await fillTextField(page, 'Receipt number', 'eac 123-456-7890');
  await clickButton(page, 'Save');
}

async function addMilestone(page) {
  await clickButton(page, 'Add milestone');
  await fillTextField(page, 'Name', 'Fingerprints');
  await pickDateOrTime(page, 'Date', '2040-03-04');
  await clickButton(page, 'Save');
}

async function addNote(page) {
  await clickButton(page, 'Add note');
  await fillTextField(page, 'Note', 'Called the contact center');
  await clickButton(page, 'Save');
}

async function addChecklistItems(page) {
  await clickButton(page, 'Add item');
  for (const text of ['Bank statements', 'Lease']) {
    await fillTextField(page, 'New item', text);
    await clickButton(page, 'Add item');
    await expect(page.getByRole('checkbox', { name: text, exact: true })).toBeVisible();
  }
  await clickButton(page, 'Back');
}

async function saveDocumentAs(page, typeLabel) {
  await page.getByRole('radio', { name: typeLabel, exact: true }).click();
  await clickButton(page, 'Save');
  await clickButton(page, 'Dismiss');
}

async function addDocuments(page) {
  await clickButton(page, 'Add document');
  await chooseFiles(page, /Photo library/, [
    { name: 'Wedding photo.jpg', mimeType: 'image/jpeg', bytes: createJpegBytes() },
  ]);
  await clickButton(page, 'Continue');
  await fillTextField(page, 'Name', 'Wedding photo');
  await saveDocumentAs(page, 'Photo');
  await clickButton(page, 'Add document');
  await chooseFiles(page, /^File/, [
    { name: 'Tax return.pdf', mimeType: 'application/pdf', bytes: await createPdfBytes() },
  ]);
  await saveDocumentAs(page, 'Other');
}

async function addReminder(page) {
  await clickButton(page, 'Add reminder');
  await fillTextField(page, 'Title', 'Check the mail');
  await clickButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Add reminder' })).toBeVisible();
}

test('a case and everything in it survive a reload', async ({ page }) => {
  await acceptDisclaimer(page);
  await createCaseWithProfile(page);
  await addMilestone(page);
  await addNote(page);
  await addChecklistItems(page);
  await addDocuments(page);
  await addReminder(page);

  await page.reload();

  const expectedTexts = [
    'Ana Silva',
    'I-485',
    'EAC******7890',
    'Fingerprints',
    'Called the contact center',
    'Tax return',
    'Check the mail',
  ];
  for (const text of expectedTexts) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
  const thumbnail = page.getByRole('button', { name: /Wedding photo/ }).locator('img');
  await thumbnail.scrollIntoViewIfNeeded();
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 60);
  await clickButton(page, 'See all: Checklist');
  await expect(page.getByRole('checkbox', { name: 'Bank statements', exact: true })).toBeVisible();
});
