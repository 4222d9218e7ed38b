import { readFileSync } from 'node:fs';
import { PDFDocument } from '@cantoo/pdf-lib';
import jpeg from 'jpeg-js';

const CHANNEL_COUNT = 4;
const JPEG_START_MARKER_LENGTH = 2;

/** The leading bytes of a Word document, which is a ZIP archive. */
export const WORD_FILE_BYTES = new Uint8Array(
  Buffer.from('PK\x03\x04\x14\x00\x06\x00[Content_Types].xml'),
);

/** `getColor(x, y)` takes fractions of the size and returns `[red, green, blue]`. */
export function createJpegBytes({
  width = 60,
  height = 80,
  getColor = () => [200, 200, 200],
} = {}) {
  const pixels = new Uint8Array(width * height * CHANNEL_COUNT);
  for (let index = 0; index < width * height; index += 1) {
    const color = getColor((index % width) / width, Math.floor(index / width) / height);
    pixels.set(color, index * CHANNEL_COUNT);
  }
  return new Uint8Array(jpeg.encode({ width, height, data: pixels }).data);
}

/** Adds an EXIF segment with a GPS tag and orientation 6, which is a quarter turn clockwise. */
export function addExifSegment(jpegBytes) {
  const segmentHex = [
    'ffe1 0040 457869660000', // APP1 marker, length and "Exif"
    '4d4d002a 00000008 0002', // Big-endian TIFF header and the entry count
    '0112 0003 00000001 00060000', // Orientation
    '8825 0004 00000001 00000026 00000000', // Offset of the GPS directory
    '0001 0001 0002 00000002 4e000000 00000000', // GPSLatitudeRef "N"
  ];
  return new Uint8Array(
    Buffer.concat([
      jpegBytes.subarray(0, JPEG_START_MARKER_LENGTH),
      Buffer.from(segmentHex.join('').replaceAll(' ', ''), 'hex'),
      jpegBytes.subarray(JPEG_START_MARKER_LENGTH),
    ]),
  );
}

/** Returns a 64 × 80 image. `extension` is `heic`, `png` or `webp`. */
export function readImageFixture(extension) {
  return new Uint8Array(readFileSync(`test/support/images/page.${extension}`));
}

/** Appends zeros to `bytes`, up to `length`. */
export function padBytes(bytes, length) {
  const paddedBytes = new Uint8Array(length);
  paddedBytes.set(bytes);
  return paddedBytes;
}

/** With `encryption`, which is `{ ownerPassword, userPassword }`, the PDF is encrypted. */
export async function createPdfBytes({ pageCount = 1, encryption } = {}) {
  const pdf = await PDFDocument.create();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    pdf.addPage().drawText(`Page ${pageNumber}`, { x: 72, y: 720 });
  }
  if (encryption) {
    pdf.encrypt(encryption);
  }
  return pdf.save({ objectsPerTick: Infinity });
}
