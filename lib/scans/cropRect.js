// A crop rectangle is `{ left, top, right, bottom }`, each a fraction of the image's size.
import clamp from 'lodash/clamp.js';

const MIN_CROP_FRACTION = 0.1;

export const FULL_CROP_RECT = { left: 0, top: 0, right: 1, bottom: 1 };

export const CROP_CORNERS = [
  { id: 'topLeft', xEdge: 'left', yEdge: 'top' },
  { id: 'topRight', xEdge: 'right', yEdge: 'top' },
  { id: 'bottomLeft', xEdge: 'left', yEdge: 'bottom' },
  { id: 'bottomRight', xEdge: 'right', yEdge: 'bottom' },
];

/** Moves one of `CROP_CORNERS` by fractions, within the image and short of the opposite edges. */
export function moveCropCorner(cropRect, { xEdge, yEdge }, { deltaX = 0, deltaY = 0 }) {
  const boundsByEdge = {
    left: [0, cropRect.right - MIN_CROP_FRACTION],
    top: [0, cropRect.bottom - MIN_CROP_FRACTION],
    right: [Math.min(1, cropRect.left + MIN_CROP_FRACTION), 1],
    bottom: [Math.min(1, cropRect.top + MIN_CROP_FRACTION), 1],
  };
  return {
    ...cropRect,
    [xEdge]: clamp(cropRect[xEdge] + deltaX, ...boundsByEdge[xEdge]),
    [yEdge]: clamp(cropRect[yEdge] + deltaY, ...boundsByEdge[yEdge]),
  };
}

/** Returns `{ rotation, cropRect }` for the same region after a quarter turn clockwise. */
export function rotateRight({ rotation, cropRect: { left, top, right, bottom } }) {
  return {
    rotation: (rotation + 90) % 360,
    cropRect: { left: 1 - bottom, top: left, right: 1 - top, bottom: right },
  };
}

/** Returns `{ rotation, cropRect }` for the same region after a quarter turn counterclockwise. */
export function rotateLeft({ rotation, cropRect: { left, top, right, bottom } }) {
  return {
    rotation: (rotation + 270) % 360,
    cropRect: { left: top, top: 1 - right, right: bottom, bottom: 1 - left },
  };
}
