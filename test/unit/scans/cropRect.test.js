import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  CROP_CORNERS,
  FULL_CROP_RECT,
  moveCropCorner,
  rotateLeft,
  rotateRight,
} from '../../../lib/scans/cropRect.js';

const TOP_LEFT_REGION = { rotation: 0, cropRect: { left: 0, top: 0, right: 0.5, bottom: 0.25 } };

test('a right turn moves the top left region to the top right', () => {
  assert.deepEqual(rotateRight(TOP_LEFT_REGION), {
    rotation: 90,
    cropRect: { left: 0.75, top: 0, right: 1, bottom: 0.5 },
  });
});

test('a left turn reverses a right turn', () => {
  assert.deepEqual(rotateLeft(rotateRight(TOP_LEFT_REGION)), TOP_LEFT_REGION);
});

test('any sequence of drags leaves a non-empty rectangle inside the image', () => {
  const deltaArbitrary = fc.integer({ min: -200, max: 200 }).map((percent) => percent / 100);
  const dragArbitrary = fc.record({
    corner: fc.constantFrom(...CROP_CORNERS),
    deltaX: deltaArbitrary,
    deltaY: deltaArbitrary,
  });

  fc.assert(
    fc.property(fc.array(dragArbitrary), (drags) => {
      const { left, top, right, bottom } = drags.reduce(
        (cropRect, drag) => moveCropCorner(cropRect, drag.corner, drag),
        FULL_CROP_RECT,
      );
      return left >= 0 && left < right && right <= 1 && top >= 0 && top < bottom && bottom <= 1;
    }),
    { seed: 1 },
  );
});
