import { expect } from '@playwright/test';
import { clickButton, createFirstCase, getVisibleText, test } from '../support/browser.js';

async function swipeLeft(page, locator) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 3, y + height / 2, { steps: 15 });
  await page.mouse.up();
}

test('swiping a case left offers to delete it', async ({ page }) => {
  await createFirstCase(page);
  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: 'Cases' }).click();

  await swipeLeft(page, page.getByRole('button', { name: /^Green card/ }));
  await clickButton(page, 'Delete Green card');
  await clickButton(page, 'Delete');

  await expect(getVisibleText(page, 'No cases yet')).toBeVisible();
});
