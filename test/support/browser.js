import { readFile } from 'node:fs/promises';
import { test as baseTest, expect } from '@playwright/test';

/** Fails a test on an uncaught error, or on a request to anything but the preview's own server. */
async function runGuardedTest(page, baseURL, runTest) {
  const violations = [];
  page.on('pageerror', (error) => violations.push(`Uncaught error: ${error.message}`));
  await page.context().route(
    (url) => url.protocol.startsWith('http') && url.origin !== baseURL,
    (route) => {
      violations.push(`Unexpected request: ${route.request().url()}`);
      return route.abort();
    },
  );
  await runTest(page);
  expect(violations).toEqual([]);
}

/** `newDevicePage` is in a second browser context, which shares no storage with `page`. */
export const test = baseTest.extend({
  page: ({ page, baseURL }, runTest) => runGuardedTest(page, baseURL, runTest),

  async newDevicePage({ browser, baseURL }, runTest) {
    const page = await browser.newPage();
    await runGuardedTest(page, baseURL, runTest);
    await page.close();
  },
});

export function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fillTextField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Screens lower in the stack stay in the page, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

export async function pickDateOrTime(page, label, value) {
  await clickButton(page, label);
  await page.getByLabel('Picker value').fill(value);
  await clickButton(page, 'Done');
}

/** Clicks the button `name` and answers the file dialog with `{ name, mimeType, bytes }` files. */
export async function chooseFiles(page, name, files) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, name),
  ]);
  await fileChooser.setFiles(
    files.map(({ bytes, ...file }) => ({ ...file, buffer: Buffer.from(bytes) })),
  );
}

export async function acceptDisclaimer(page, url = '/') {
  await page.goto(url);
  await clickButton(page, 'I understand');
}

/** Clicks the button `buttonName` and returns the `{ name, bytes }` of the file that it downloads. */
export async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, buttonName),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Creates the case "Green card" on a first launch, and leaves its screen open. */
export async function createFirstCase(page) {
  await acceptDisclaimer(page);
  await clickButton(page, 'Add case');
  await fillTextField(page, 'Title', 'Green card');
  await clickButton(page, 'Save');
}
