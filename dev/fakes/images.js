import jpeg from 'jpeg-js';
import { FULL_CROP_RECT } from '../../lib/scans/cropRect.js';

/** Reads only JPEG, and writes a blank image of the rotated, cropped and scaled size. */
export function createFakeImages(files) {
  return {
    async encodeJpeg(uri, { maxLongEdge, rotation = 0, cropRect = FULL_CROP_RECT }) {
      const source = jpeg.decode(await files.readBytes(uri), { useTArray: true });
      const rotated =
        rotation % 180 === 0 ? source : { width: source.height, height: source.width };
      const croppedWidth = rotated.width * (cropRect.right - cropRect.left);
      const croppedHeight = rotated.height * (cropRect.bottom - cropRect.top);
      const scale = Math.min(1, maxLongEdge / Math.max(croppedWidth, croppedHeight));
      const width = Math.round(croppedWidth * scale);
      const height = Math.round(croppedHeight * scale);
      const { data } = jpeg.encode({ width, height, data: new Uint8Array(width * height * 4) });
      return { uri: await files.writeTemporaryFile('image.jpg', data), width, height };
    },
  };
}
