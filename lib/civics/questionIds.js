/** Formats the `questionIds` route parameter. */
export function formatQuestionIds(ids) {
  return ids.join(',');
}

/** Parses the `questionIds` route parameter, which a deep link can omit, repeat or corrupt. */
export function parseQuestionIds(parameter) {
  return String(parameter).split(',').map(Number).filter(Number.isInteger);
}
