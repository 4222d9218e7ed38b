import deburr from 'lodash/deburr.js';

/** Converts `text` to lower case without accents. */
export function normalizeSearchText(text) {
  return deburr(text.normalize('NFKD')).toLowerCase();
}

export function parseSearchTerms(query) {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** `normalizedText` is a result of `normalizeSearchText`. */
export function matchesAllTerms(normalizedText, terms) {
  return terms.every((term) => normalizedText.includes(term));
}
