import { expect } from '@playwright/test';
import { acceptDisclaimer, clickButton, getVisibleText, test } from '../support/browser.js';

test('a quiz result survives a restart', async ({ page }) => {
  await acceptDisclaimer(page, '/prep');
  await page.getByRole('button', { name: /Quick quiz/ }).click();
  for (let index = 0; index < 10; index += 1) {
    await clickButton(page, 'Show answer');
    await clickButton(page, index < 2 ? 'Wrong' : 'Right');
  }
  await clickButton(page, 'Done');

  await page.reload();

  await expect(getVisibleText(page, 'Quick quiz · 8 of 10')).toBeVisible();
});
