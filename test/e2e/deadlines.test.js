import { expect } from '@playwright/test';
import {
  clickButton,
  createFirstCase,
  fillTextField,
  pickDateOrTime,
  test,
} from '../support/browser.js';

test('a missed deadline is overdue on Home after a restart', async ({ page }) => {
  await createFirstCase(page);
  await clickButton(page, 'Add milestone');
  await page.getByRole('radio', { name: 'Deadline' }).click();
  await fillTextField(page, 'Name', 'Send evidence');
  await pickDateOrTime(page, 'Date', '2020-03-04');
  await clickButton(page, 'Save');
  await expect(page.getByText('1 date is overdue')).toBeVisible();

  await page.goto('/');

  await expect(page.getByRole('button', { name: /^Send evidence/ })).toContainText('Overdue');
});
