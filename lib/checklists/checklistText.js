import partition from 'lodash/partition.js';
import { collapseWhitespace } from '../search/textMatching.js';
import { MAX_LINE_LENGTH } from '../storage/fieldSchemas.js';

const LINE_BREAK_PATTERN = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

// Zero-width spaces and direction marks come with text that is copied from web pages and chats.
const LEADING_INVISIBLE_PATTERN = /^[\s\u200B\u200E\u200F\u2060]+/;

const SEPARATOR_LINE_PATTERN = /^[-–—_=*. ]*$/;

const MARKER_PATTERNS = [
  // Bullets, arrows, shapes and check marks. Word copies its bullets as private-use characters.
  /^[•·‣⁃∙・→⇒■-◿★☆☐-☒⚪⚫✅✓-✘❌❏-❒❖➔-➾⬛⬜⭐\uF000-\uF0FF][\uFE0E\uFE0F]?/,
  /^(?:🔲|🔳|🔘|🔴|🔵|🟢|🔸|🔹|📌|📍|👉(?:🏻|🏼|🏽|🏾|🏿)?|🔟|\d\uFE0F?\u20E3)/,
  /^\[ ?[xX✓✔]? ?\]/,
  /^\( ?\)/,
  /^(?:[-–—]+|o\t)/,
  // A plus sign that touches a digit is content, as in "+1 800 375 5283".
  /^\+(?!\d)/,
  // Paired asterisks are emphasis, as in "*Original* passport".
  /^\*(?=\s|[^*]*$)/,
  // A digit after the period makes a decimal number, as in "3.5 cm photo".
  /^\d{1,3}\.[-)]?(?!\d)/,
  // Three digits in parentheses are an area code.
  /^(?:\d{1,3}|\(\d{1,2})\)/,
  // A digit after the dash makes a range, as in "10 - 12 photos".
  /^\d{1,2}\s?[-–—]\s(?!\d)/,
  // A space must follow, or "(c)(9) category" would lose its name.
  /^\(?(?:[a-z]|[ivx]{2,4})\)(?=\s|$)/i,
  // A later capital letter is more often an initial, as in "J. Silva".
  /^(?:[a-zA-H]|[ivx]{2,4})\.(?=\s|$)/,
];

// Markers nest, as in "1. - [ ] Passport".
const MAX_MARKER_COUNT = 3;

function removeMarker(line) {
  const markerPattern = MARKER_PATTERNS.find((pattern) => pattern.test(line));
  return markerPattern ? line.replace(markerPattern, '') : line;
}

function normalizeLine(line) {
  let text = line.replace(LEADING_INVISIBLE_PATTERN, '');
  for (let markerCount = 0; markerCount < MAX_MARKER_COUNT; markerCount += 1) {
    text = removeMarker(text).replace(LEADING_INVISIBLE_PATTERN, '');
  }
  return collapseWhitespace(text).trimEnd();
}

export function countLines(text) {
  return text.split(LINE_BREAK_PATTERN).length;
}

/**
 * Splits typed or pasted `text` into `{ itemTexts, overlongTexts }`, without list markers or blank
 * lines. `overlongTexts` are the lines above `MAX_LINE_LENGTH`, at their full length.
 */
export function parseChecklistText(text) {
  const lines = text
    .split(LINE_BREAK_PATTERN)
    .map(normalizeLine)
    .filter((line) => !SEPARATOR_LINE_PATTERN.test(line));
  const [itemTexts, overlongTexts] = partition(lines, (line) => line.length <= MAX_LINE_LENGTH);
  return { itemTexts, overlongTexts };
}
