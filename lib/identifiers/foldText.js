import deburr from 'lodash/deburr.js';
import memoize from 'lodash/memoize.js';

const NON_ASCII_PATTERN = /[\u0080-\u{10FFFF}]/gu;
const DASH_PATTERN = /[\p{Pd}\u2212]/gu;
const INVISIBLE_PATTERN = /\p{Cf}/gu;
// NFKC would turn a footnote mark (²) or a list mark (①) into a digit of the adjacent number.
const NUMERIC_SYMBOL_PATTERN = /\p{No}/gu;

// NFKC keeps Arabic and Persian digits. The last hexadecimal digit of their code is their value.
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;

const foldCharacter = memoize((character) =>
  deburr(character.replace(NUMERIC_SYMBOL_PATTERN, ',').normalize('NFKC'))
    .replace(ARABIC_DIGIT_PATTERN, (digit) => digit.charCodeAt(0) % 16)
    .replace(DASH_PATTERN, '-')
    .replace(INVISIBLE_PATTERN, ''),
);

/** Converts full-width and accented characters, spaces and dashes to ASCII; drops invisible ones. */
export function foldText(text) {
  return text.replace(NON_ASCII_PATTERN, (character) => foldCharacter(character));
}

/** Returns the letters and digits of `foldedText` in upper case. */
export function extractAlphanumerics(foldedText) {
  return foldedText.replace(/[^a-z\d]+/gi, '').toUpperCase();
}
