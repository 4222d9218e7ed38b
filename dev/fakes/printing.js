import { breakTextIntoLines, PageSizes, PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import chunk from 'lodash/chunk.js';
import unescape from 'lodash/unescape.js';
import { PAGE_MARGINS } from '../../lib/export/pageMargins.js';

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.Letter;
const FONT_SIZE = 10;
const LINE_HEIGHT = 14;
const LINE_WIDTH = PAGE_WIDTH - PAGE_MARGINS.left - PAGE_MARGINS.right;
const LINES_PER_PAGE = 48;

function listParagraphs(html) {
  const body = html.slice(html.indexOf('<body>'));
  return body
    .split(/<[^>]*>|\n/)
    .filter((text) => text !== '')
    .map(unescape);
}

/** A character that the standard `font` lacks becomes a question mark. */
function listLines(html, font) {
  const codePoints = new Set(font.getCharacterSet());
  const toEncodable = (character) => (codePoints.has(character.codePointAt(0)) ? character : '?');
  const measureWidth = (text) => font.widthOfTextAtSize(text, FONT_SIZE);
  return listParagraphs(html)
    .map((paragraph) => Array.from(paragraph, toEncodable).join(''))
    .flatMap((paragraph) => breakTextIntoLines(paragraph, [' '], LINE_WIDTH, measureWidth));
}

/** Writes only the text of the HTML, without its layout. */
export function createFakePrinting(files) {
  const printedDocuments = [];
  return {
    printedDocuments,
    async printHtml(html) {
      printedDocuments.push(html);
      const pdf = await PDFDocument.create();
      const font = await pdf.embedFont(StandardFonts.Helvetica);
      for (const lines of chunk(listLines(html, font), LINES_PER_PAGE)) {
        pdf.addPage(PageSizes.Letter).drawText(lines.join('\n'), {
          font,
          size: FONT_SIZE,
          lineHeight: LINE_HEIGHT,
          x: PAGE_MARGINS.left,
          y: PAGE_HEIGHT - PAGE_MARGINS.top - FONT_SIZE,
        });
      }
      return files.writeTemporaryFile('print.pdf', await pdf.save());
    },
  };
}
