import jpeg from 'jpeg-js';

/** Reads only JPEG, and writes a blank image of the scaled size. */
export function createFakeImages(files) {
  return {
    async encodeJpeg(uri, { maxLongEdge }) {
      const source = jpeg.decode(await files.readBytes(uri), { useTArray: true });
      const scale = Math.min(1, maxLongEdge / Math.max(source.width, source.height));
      const width = Math.round(source.width * scale);
      const height = Math.round(source.height * scale);
      const { data } = jpeg.encode({ width, height, data: new Uint8Array(width * height * 4) });
      return { uri: await files.writeTemporaryFile('image.jpg', data), width, height };
    },
  };
}
