import {
  grayscale,
  PageSizes,
  popGraphicsState,
  pushGraphicsState,
  reduceRotation,
  rotateDegrees,
  scale,
  StandardFonts,
  translate,
} from '@cantoo/pdf-lib';
import { joinDetails } from '../text/joinDetails.js';
import { PAGE_MARGINS } from './pageMargins.js';

const [LETTER_WIDTH] = PageSizes.Letter;
const DISCLAIMER_WIDTH = 300;
const TEXT_OPTIONS = { y: 27, size: 8, lineHeight: 10, color: grayscale(0.35) };

/**
 * Returns the `operators` that move the origin to the bottom left corner of `page` as it is
 * displayed and scale its short side to `LETTER_WIDTH`, and the displayed `width` in those units.
 * An attached PDF can have any size, origin and rotation.
 */
function getFooterFrame(page) {
  const { x, y, width, height } = page.getCropBox();
  // `reduceRotation` returns 0 for a negative angle.
  const angle = reduceRotation((page.getRotation().angle % 360) + 360);
  const originByAngle = {
    0: [x, y],
    90: [x + width, y],
    180: [x + width, y + height],
    270: [x, y + height],
  };
  const factor = Math.min(width, height) / LETTER_WIDTH;
  return {
    operators: [translate(...originByAngle[angle]), rotateDegrees(angle), scale(factor, factor)],
    width: (angle % 180 === 0 ? width : height) / factor,
  };
}

function stampFooter(page, { font, disclaimer, pageLabel }) {
  const { operators, width } = getFooterFrame(page);
  const textOptions = { ...TEXT_OPTIONS, font };
  const labelWidth = font.widthOfTextAtSize(pageLabel, TEXT_OPTIONS.size);

  page.pushOperators(pushGraphicsState(), ...operators);
  page.drawText(disclaimer, { ...textOptions, x: PAGE_MARGINS.left, maxWidth: DISCLAIMER_WIDTH });
  page.drawText(pageLabel, { ...textOptions, x: width - PAGE_MARGINS.right - labelWidth });
  page.pushOperators(popGraphicsState());
}

/**
 * Draws the disclaimer and the page number on every page, since no CSS footer repeats on iOS.
 * The standard fonts encode only Latin-1, so a footer never holds a user's text.
 */
export async function stampFooters(pdf, attachmentLabelByPageIndex, t) {
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const disclaimer = t('export.disclaimer');
  const pageCount = pdf.getPageCount();
  pdf.getPages().forEach((page, index) => {
    const pageLabel = joinDetails([
      attachmentLabelByPageIndex.get(index),
      t('export.pageNumber', { pageNumber: index + 1, pageCount }),
    ]);
    stampFooter(page, { font, disclaimer, pageLabel });
  });
}
