import { expect } from '@playwright/test';
import { acceptDisclaimer, clickButton, fillTextField, test } from '../support/browser.js';

const LONG_PRESS_DURATION_MS = 700;

function getItemButtons(page) {
  return page.getByRole('button', { name: /^Edit (Passport|Lease|Photos)/ });
}

async function dragRow(page, source, target) {
  const { x, y, width, height } = await target.boundingBox();
  await source.hover();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await page.mouse.move(x + width / 2, y + height, { steps: 20 });
  await page.mouse.up();
}

test('a long press and a drag move a checklist item', async ({ page }) => {
  await acceptDisclaimer(page, '/cases/new');
  await fillTextField(page, 'Title', 'Green card');
  await clickButton(page, 'Save');
  await clickButton(page, 'Add item');
  await fillTextField(page, 'New item', '1. Passport\n2. Lease\n3. Photos');

  await dragRow(page, getItemButtons(page).nth(0), getItemButtons(page).nth(2));

  await expect(getItemButtons(page)).toHaveText(['Lease', 'Photos', 'Passport']);
});
