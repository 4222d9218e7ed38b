/** Returns the first character of the first and of the last word of `name`. */
export function extractInitials(name) {
  const words = name.normalize('NFC').trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map((word) => Array.from(word)[0].toUpperCase()).join('');
}
