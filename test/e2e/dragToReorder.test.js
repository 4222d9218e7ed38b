import { expect } from '@playwright/test';
import { clickButton, createFirstCase, fillTextField, test } from '../support/browser.js';

const LONG_PRESS_DURATION_MS = 700;

function getItemButtons(page) {
  return page.getByRole('button', { name: /^Edit (Passport|Lease|Photos)/ });
}

/** The timer runs in the page, so it fires after the app's long-press timer even on a slow machine. */
function waitForLongPress(page) {
  return page.evaluate(
    (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
    LONG_PRESS_DURATION_MS,
  );
}

async function dragRow(page, source, target) {
  const { x, y, width, height } = await target.boundingBox();
  await source.hover();
  await page.mouse.down();
  await waitForLongPress(page);
  await page.mouse.move(x + width / 2, y + height, { steps: 20 });
  await page.mouse.up();
}

test('a long press and a drag move a checklist item', async ({ page }) => {
  await createFirstCase(page);
  await clickButton(page, 'Add item');
  await fillTextField(page, 'New item', '1. Passport\n2. Lease\n3. Photos');

  await dragRow(page, getItemButtons(page).nth(0), getItemButtons(page).nth(2));

  await expect(getItemButtons(page)).toHaveText(['Lease', 'Photos', 'Passport']);
});
