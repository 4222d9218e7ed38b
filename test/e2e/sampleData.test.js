import { expect } from '@playwright/test';
import { clickButton, getVisibleText, test } from '../support/browser.js';

test('a bundled sample scan shows its pages after a reload', async ({ page }) => {
  await page.goto('/');
  await clickButton(page, 'Explore with sample data');
  await expect(getVisibleText(page, 'Citizenship interview')).toBeVisible();

  await page.reload();
  await page
    .getByRole('button', { name: /Open.*notice/ })
    .first()
    .click();

  await expect(getVisibleText(page, 'Page 1 of 2')).toBeVisible();
  await expect(page.locator('img[src^="blob:"]').first()).toHaveJSProperty('naturalWidth', 816);
});
