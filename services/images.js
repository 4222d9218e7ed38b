import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

// The edges are rounded, not the size: the native bounds check omits origin plus size.
function toPixelRect({ left, top, right, bottom }, { width, height }) {
  const originX = Math.min(Math.round(left * width), width - 1);
  const originY = Math.min(Math.round(top * height), height - 1);
  return {
    originX,
    originY,
    width: Math.max(1, Math.round(right * width) - originX),
    height: Math.max(1, Math.round(bottom * height) - originY),
  };
}

export const images = {
  /**
   * Encodes a temporary JPEG from the pixels of `uri`, which applies its EXIF orientation and drops
   * all metadata, and returns `{ uri, width, height }`. The image is turned clockwise by `rotation`
   * degrees, cropped to the fractions in `cropRect`, then scaled down to `maxLongEdge` pixels.
   */
  async encodeJpeg(uri, { maxLongEdge, rotation = 0, cropRect }) {
    const context = ImageManipulator.manipulate(uri);
    const nativeObjects = [context];
    async function renderImage() {
      const renderedImage = await context.renderAsync();
      nativeObjects.push(renderedImage);
      return renderedImage;
    }

    try {
      if (rotation !== 0) {
        context.rotate(rotation);
      }
      let image = await renderImage();
      if (cropRect) {
        context.crop(toPixelRect(cropRect, image));
        image = await renderImage();
      }
      if (Math.max(image.width, image.height) > maxLongEdge) {
        const isLandscape = image.width > image.height;
        context.resize(isLandscape ? { width: maxLongEdge } : { height: maxLongEdge });
        image = await renderImage();
      }
      return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  },
};
