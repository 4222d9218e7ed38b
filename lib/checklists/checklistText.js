import partition from 'lodash/partition.js';
import { MAX_LINE_LENGTH } from '../storage/fieldSchemas.js';
import { collapseWhitespace } from '../text/collapseWhitespace.js';

const LINE_BREAK_PATTERN = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

// Zero-width spaces and direction marks come with text that is copied from web pages and chats.
const LEADING_INVISIBLE_PATTERN = /^[\s\u200B\u200E\u200F\u2060]+/;

const SEPARATOR_LINE_PATTERN = /^[-–—_=*. ]*$/;

const BULLET_PATTERNS = [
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
];

const NUMBERING_PATTERNS = [
  // A digit after the period makes a decimal number, as in "3.5 cm photo".
  /^\d{1,3}\.[-)]?(?!\d)/,
  // Three digits in parentheses are an area code.
  /^(?:\d{1,3}|\(\d{1,2})\)/,
  // A space must follow, or "(c)(9) category" would lose its name.
  /^\(?(?:[a-z]|[ivx]{2,4})\)(?=\s|$)/i,
  /^[ivx]{1,4}\.(?=\s|$)/,
];

// Ordinary text can start like these, as in "A. Silva" and "1 - month lease". `markerPattern` applies
// only when each of `startPatterns`, the first two markers of the sequence, matches a line.
const AMBIGUOUS_NUMBERINGS = [
  { markerPattern: /^[a-z]\.(?=\s|$)/i, startPatterns: [/^a\.\s/i, /^b\.\s/i] },
  {
    // A digit after the dash makes a range, as in "10 - 12 photos".
    markerPattern: /^\d{1,2}\s?[-–—]\s(?!\d)/,
    startPatterns: [/^1\s?[-–—]\s/, /^2\s?[-–—]\s/],
  },
];

// Markers nest, as in "1. - [ ] Passport".
const MAX_MARKER_COUNT = 3;

function removeLeadingInvisibles(text) {
  return text.replace(LEADING_INVISIBLE_PATTERN, '');
}

/** A single line is not a list, so it keeps its leading number or letter. */
function listMarkerPatterns(lines) {
  if (lines.length === 1) {
    return BULLET_PATTERNS;
  }
  const sequencePatterns = AMBIGUOUS_NUMBERINGS.filter(({ startPatterns }) =>
    startPatterns.every((pattern) => lines.some((line) => pattern.test(line))),
  ).map(({ markerPattern }) => markerPattern);
  return [...BULLET_PATTERNS, ...NUMBERING_PATTERNS, ...sequencePatterns];
}

function removeMarkers(line, markerPatterns) {
  let text = line;
  for (let markerCount = 0; markerCount < MAX_MARKER_COUNT; markerCount += 1) {
    const markerPattern = markerPatterns.find((pattern) => pattern.test(text));
    text = markerPattern ? removeLeadingInvisibles(text.replace(markerPattern, '')) : text;
  }
  return text;
}

export function countLines(text) {
  return text.split(LINE_BREAK_PATTERN).length;
}

/**
 * Splits typed or pasted `text` into `{ itemTexts, overlongTexts }`, without list markers or blank
 * lines. `overlongTexts` are the lines above `MAX_LINE_LENGTH`, at their full length.
 */
export function parseChecklistText(text) {
  const lines = text.split(LINE_BREAK_PATTERN).map(removeLeadingInvisibles).filter(Boolean);
  const markerPatterns = listMarkerPatterns(lines);
  const texts = lines
    .map((line) => collapseWhitespace(removeMarkers(line, markerPatterns)).trimEnd())
    .filter((line) => !SEPARATOR_LINE_PATTERN.test(line));
  const [itemTexts, overlongTexts] = partition(texts, ({ length }) => length <= MAX_LINE_LENGTH);
  return { itemTexts, overlongTexts };
}
