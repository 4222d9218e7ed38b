import { expect } from '@playwright/test';
import {
  chooseFiles,
  clickButton,
  createFirstCase,
  fillTextField,
  getVisibleText,
  test,
} from '../support/browser.js';
import { createJpegBytes } from '../support/fileContents.js';

async function createCaseWithScan(page) {
  await createFirstCase(page);
  await clickButton(page, 'Add document');
  const bytes = createJpegBytes({ width: 613, height: 794 });
  await chooseFiles(page, /Photo library/, [{ name: 'Photo.jpg', mimeType: 'image/jpeg', bytes }]);
  await clickButton(page, 'Continue');
  await fillTextField(page, 'Name', 'Wedding photo');
  await page.getByRole('radio', { name: 'Photo', exact: true }).click();
  await clickButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Add document' })).toBeVisible();
}

test('a scan is recovered as one document from an emptied store with no snapshot', async ({
  page,
}) => {
  await createCaseWithScan(page);
  await page.evaluate(() => localStorage.clear());
  await page.goto('/documents');

  await clickButton(page, 'Recover my records');
  await expect(getVisibleText(page, '1 page or file lost its name.')).toBeVisible();
  await clickButton(page, 'Continue');
  await clickButton(page, 'I understand');

  await expect(getVisibleText(page, 'Recovered document 1')).toBeVisible();
});
