import deburr from 'lodash/deburr.js';
import escapeRegExp from 'lodash/escapeRegExp.js';
import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { collapseWhitespace } from '../text/collapseWhitespace.js';
import { mapRangesToSource } from '../text/sourceRanges.js';

// Marks that users omit when they type "I-485", "O’Brien", "A# 123" or "1,440", then Arabic vowel
// signs and invisible characters. Any other punctuation must match literally.
const IGNORED_CHARACTER_PATTERN = /[\p{Pd}\u2212_.,#'‘’ʼ\u064B-\u065F\p{Cf}]/gu;

function foldCharacters(text) {
  return deburr(text.normalize('NFKD'))
    .toLowerCase()
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(/[“”]/g, '"')
    .replaceAll('ς', 'σ');
}

const foldCharacter = memoize(foldCharacters);

/**
 * Converts `text` to lower case without accents or optional punctuation. A space before a digit is
 * dropped too, so that "eac1234567890" occurs in "EAC 123 456 7890".
 */
export function normalizeSearchText(text) {
  return collapseWhitespace(foldCharacters(text)).replace(/ (?=\d)/g, '');
}

/** A hyphen or comma before a word ends a term, so that "Garcia-Lopez" matches "Garcia Lopez". */
export function parseSearchTerms(query) {
  const spacedQuery = query.replace(/[,-](?!\d)/g, ' ');
  return uniq(foldCharacters(spacedQuery).split(/\s+/).filter(Boolean));
}

/** `normalizedText` is a result of `normalizeSearchText`. */
export function matchesAllTerms(normalizedText, terms) {
  // Without a JIT, a callback or an iterator per record costs more than the `includes` call.
  for (let index = 0; index < terms.length; index += 1) {
    if (!normalizedText.includes(terms[index])) {
      return false;
    }
  }
  return true;
}

/** Returns `{ start, end }` for each occurrence of one of the non-empty `terms` in `text`, in order. */
export function findTermRanges(text, terms) {
  const termSources = sortBy(terms, (term) => -term.length).map((term) =>
    escapeRegExp(term).replace(/(?!^)\d/g, String.raw`\s*$&`),
  );
  const matches = foldCharacters(text).matchAll(new RegExp(termSources.join('|'), 'g'));
  const ranges = Array.from(matches, (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
  return mapRangesToSource(ranges, text, foldCharacter);
}
