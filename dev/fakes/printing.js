import { PDFDocument } from '@cantoo/pdf-lib';

export function createFakePrinting(files) {
  return {
    async printHtml(html) {
      const pdf = await PDFDocument.create();
      pdf.addPage().drawText(html);
      return files.writeTemporaryFile('print.pdf', await pdf.save());
    },
  };
}
