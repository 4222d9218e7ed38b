import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

export const images = {
  /**
   * Encodes a temporary JPEG from the pixels of `uri`, which drops all metadata, and returns
   * `{ uri, width, height }`. The image is scaled down to `maxLongEdge` pixels, never up.
   */
  async encodeJpeg(uri, { maxLongEdge }) {
    const context = ImageManipulator.manipulate(uri);
    const nativeObjects = [context];
    try {
      let image = await context.renderAsync();
      nativeObjects.push(image);
      if (Math.max(image.width, image.height) > maxLongEdge) {
        context.resize(
          image.width > image.height ? { width: maxLongEdge } : { height: maxLongEdge },
        );
        image = await context.renderAsync();
        nativeObjects.push(image);
      }
      return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  },
};
