export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ');
}
