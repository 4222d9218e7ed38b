import { PDFDocument } from '@cantoo/pdf-lib';
import jpeg from 'jpeg-js';

/** Returns `{ pageSize, jpegBytes, image }` for each page of a PDF that has one JPEG per page. */
export async function readScanPages(pdfBytes) {
  const pdf = await PDFDocument.load(pdfBytes);
  return pdf.getPages().map((page) => {
    const [imageReference] = page.node.normalizedEntries().XObject.values();
    const jpegBytes = pdf.context.lookup(imageReference).getContents();
    return { pageSize: page.getSize(), jpegBytes, image: jpeg.decode(jpegBytes) };
  });
}
