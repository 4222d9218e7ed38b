// An excerpt is an array of `{ text, isMatch }` segments.
import { MASK_CHARACTER } from '../identifiers/valueMasks.js';
import { collapseWhitespace } from '../text/collapseWhitespace.js';
import { findTermRanges } from './textMatching.js';

const MAX_EXCERPT_LENGTH = 120;
const LEADING_CONTEXT_LENGTH = 30;
const MAX_WORD_LENGTH = 20;
const ELLIPSIS = '…';
const LOW_SURROGATE_PATTERN = /[\uDC00-\uDFFF]/;

/** Moves `index` back to the start of its word or, in text without spaces, of its code point. */
function findCutIndex(text, index) {
  const wordStartIndex = text.lastIndexOf(' ', index - 1) + 1;
  if (index - wordStartIndex <= MAX_WORD_LENGTH) {
    return wordStartIndex;
  }
  return LOW_SURROGATE_PATTERN.test(text[index]) ? index - 1 : index;
}

function findExcerptRange(text, matchIndex) {
  const latestStart = text.length - MAX_EXCERPT_LENGTH;
  const start = Math.max(0, Math.min(matchIndex - LEADING_CONTEXT_LENGTH, latestStart));
  const end = start + MAX_EXCERPT_LENGTH;
  return {
    start: findCutIndex(text, start),
    end: end < text.length ? findCutIndex(text, end) : text.length,
  };
}

function createExcerpt(maskedText, terms) {
  const matchRanges = findTermRanges(maskedText, terms);
  // A term that matched only hidden digits has no range, so the excerpt shows the masked value.
  const matchIndex = matchRanges[0]?.start ?? maskedText.indexOf(MASK_CHARACTER.repeat(3));
  const { start, end } = findExcerptRange(maskedText, matchIndex);

  const segments = [{ text: start > 0 ? ELLIPSIS : '', isMatch: false }];
  let index = start;
  for (const range of matchRanges.filter((matchRange) => matchRange.end <= end)) {
    segments.push(
      { text: maskedText.slice(index, range.start), isMatch: false },
      { text: maskedText.slice(Math.max(index, range.start), range.end), isMatch: true },
    );
    index = range.end;
  }
  const suffix = end < maskedText.length ? ELLIPSIS : '';
  segments.push({ text: maskedText.slice(index, end).trimEnd() + suffix, isMatch: false });
  return segments.filter(({ text }) => text !== '');
}

/**
 * Returns the excerpt of the main field of `entry`, then of each other field that contains one of
 * `terms`. A field is masked before it is cut, since `maskText` cannot recognize part of a number.
 */
export function listExcerpts(entry, terms, maskText) {
  const [mainField, ...otherFields] = entry.fields;
  const matchingFields = otherFields.filter(({ normalizedText }) =>
    terms.some((term) => normalizedText.includes(term)),
  );
  return [mainField, ...matchingFields].map(({ text, maskValue = maskText }) =>
    createExcerpt(maskValue(collapseWhitespace(text)), terms),
  );
}
