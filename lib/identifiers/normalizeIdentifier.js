// White space, dashes, the minus sign (U+2212) and invisible format characters.
const SEPARATOR_PATTERN = /[\s\p{Pd}\u2212\p{Cf}]/gu;

/** Converts `text` to uppercase without separators. NFKC maps full-width characters to ASCII. */
export function normalizeIdentifier(text) {
  return (text ?? '').normalize('NFKC').replace(SEPARATOR_PATTERN, '').toUpperCase();
}
