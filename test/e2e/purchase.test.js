import { expect } from '@playwright/test';
import { acceptDisclaimer, test } from '../support/browser.js';

test('on a small screen, the error of a failed purchase does not cover Buy', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await acceptDisclaimer(page, '/premium?purchase=failed');
  const buyButton = page.getByRole('button', { name: 'Buy premium' });

  await buyButton.click();

  const alertBox = await page.getByRole('alert').boundingBox();
  const buttonBox = await buyButton.boundingBox();
  expect(alertBox.y + alertBox.height).toBeLessThan(buttonBox.y);
});
