import { expect } from '@playwright/test';
import {
  acceptDisclaimer,
  chooseFiles,
  clickButton,
  downloadFile,
  getVisibleText,
  test,
} from '../support/browser.js';
import { addExifSegment, createJpegBytes, readImageFixture } from '../support/fileContents.js';
import { readScanPages } from '../support/pdfPages.js';

const RED = [255, 0, 0];
const GREEN = [0, 255, 0];
const BLUE = [0, 0, 255];
const BLACK = [0, 0, 0];
// Top left, top right, bottom left, bottom right.
const CORNER_COLORS = [RED, GREEN, BLUE, BLACK];

function createQuadrantPhoto(width = 600, height = 800) {
  const getColor = (x, y) => CORNER_COLORS[2 * Math.round(y) + Math.round(x)];
  return {
    name: 'page.jpg',
    mimeType: 'image/jpeg',
    bytes: createJpegBytes({ width, height, getColor }),
  };
}

/** Rounds each channel to 0 or 255, which removes the error of JPEG compression. */
function readCornerColors({ width, height, data }) {
  const pixelIndexes = [0, width - 1, width * (height - 1), width * height - 1];
  return pixelIndexes.map((index) =>
    [...data.subarray(4 * index, 4 * index + 3)].map((value) => 255 * Math.round(value / 255)),
  );
}

async function startScan(page, sourceName, files) {
  await acceptDisclaimer(page, '/documents');
  await clickButton(page, 'Add document');
  await chooseFiles(page, sourceName, files);
}

async function saveAndReadSharedPages(page) {
  await clickButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Passport' }).click();
  await clickButton(page, 'Save');
  await clickButton(page, 'View');
  const { bytes } = await downloadFile(page, 'Share');
  return readScanPages(bytes);
}

async function getHandleCenter(page, name) {
  const { x, y, width, height } = await page.getByRole('radio', { name }).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags the bottom right corner to `fraction` of the image's width and height. */
async function cropToTopLeft(page, fraction) {
  await clickButton(page, 'Crop');
  await page.getByRole('radio', { name: 'Bottom right corner' }).hover();
  const topLeft = await getHandleCenter(page, 'Top left corner');
  const bottomRight = await getHandleCenter(page, 'Bottom right corner');
  const interpolateAxis = (axis) => topLeft[axis] + fraction * (bottomRight[axis] - topLeft[axis]);
  await page.mouse.move(bottomRight.x, bottomRight.y);
  await page.mouse.down();
  await page.mouse.move(interpolateAxis('x'), interpolateAxis('y'), { steps: 50 });
  await page.mouse.up();
  await clickButton(page, 'Apply crop');
}

test('page 1 rotated left and page 2 rotated right are both complete in the shared PDF', async ({
  page,
}) => {
  await startScan(page, 'Scan', [createQuadrantPhoto()]);
  await clickButton(page, 'Rotate left');
  await chooseFiles(page, 'Scan next page', [createQuadrantPhoto()]);
  await expect(getVisibleText(page, 'Page 2 of 2')).toBeVisible();
  await clickButton(page, 'Rotate right');

  const pages = await saveAndReadSharedPages(page);

  expect(pages.map(({ image }) => [image.width, image.height])).toEqual([
    [800, 600],
    [800, 600],
  ]);
  expect(pages.map(({ image }) => readCornerColors(image))).toEqual([
    [GREEN, BLACK, RED, BLUE],
    [BLUE, RED, BLACK, GREEN],
  ]);
});

test('a crop dragged on a rotated page keeps only the selected region', async ({ page }) => {
  await startScan(page, 'Scan', [createQuadrantPhoto()]);
  await clickButton(page, 'Rotate right');
  await cropToTopLeft(page, 0.4);

  const [{ image }] = await saveAndReadSharedPages(page);

  expect(readCornerColors(image)).toEqual([BLUE, BLUE, BLUE, BLUE]);
  expect(image.width / 800).toBeCloseTo(0.4, 1);
});

test('a photo with EXIF rotation is stored upright, without its EXIF and GPS data', async ({
  page,
}) => {
  const photo = createQuadrantPhoto();
  await startScan(page, 'Photo library', [{ ...photo, bytes: addExifSegment(photo.bytes) }]);

  const [{ image, jpegBytes }] = await saveAndReadSharedPages(page);

  expect(readCornerColors(image)).toEqual([BLUE, RED, BLACK, GREEN]);
  expect(Buffer.from(jpegBytes).includes('Exif')).toBe(false);
});

test('PNG, WebP and large photos become JPEG pages of at most 2200 pixels', async ({ page }) => {
  await startScan(page, 'Photo library', [
    { name: 'page.png', mimeType: 'image/png', bytes: readImageFixture('png') },
    { name: 'page.webp', mimeType: 'image/webp', bytes: readImageFixture('webp') },
    createQuadrantPhoto(3000, 300),
  ]);

  const pages = await saveAndReadSharedPages(page);

  expect(pages.map(({ image }) => image.width)).toEqual([64, 64, 2200]);
});
