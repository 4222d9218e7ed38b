import { PDFDocument } from '@cantoo/pdf-lib';
import jpeg from 'jpeg-js';

export function createJpegBytes({ width = 60, height = 80 } = {}) {
  const pixels = new Uint8Array(width * height * 4).fill(200);
  return new Uint8Array(jpeg.encode({ width, height, data: pixels }).data);
}

export async function createPdfBytes({ pageCount = 1 } = {}) {
  const pdf = await PDFDocument.create();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    pdf.addPage().drawText(`Page ${pageNumber}`, { x: 72, y: 720 });
  }
  return pdf.save({ objectsPerTick: Infinity });
}
