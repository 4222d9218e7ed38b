// A speech engine can parse the period of an abbreviation as a sentence boundary, and a Roman
// numeral as a letter.
const PRONUNCIATIONS = [
  [/\bU\.S\./g, 'U S'],
  [/\bD\.C\./g, 'D C'],
  [/,? Jr\./g, ' Junior'],
  [/\bSt\./g, 'Saint'],
  [/\bWorld War II\b/g, 'World War Two'],
  [/\bWorld War I\b/g, 'World War One'],
  [/\b1800s\b/g, 'eighteen hundreds'],
  [/\b1900s\b/g, 'nineteen hundreds'],
  [/\//g, ' or '],
];

/**
 * Converts a question or an answer for a speech engine. Words in parentheses are optional. Leading
 * ones begin the phrase, as in "(Thomas) Jefferson", and are spoken. Later ones often repeat it, as
 * in "six (6)", and are omitted.
 */
export function formatSpokenText(text) {
  const phrase = text.replace(/^\(([^)]*)\)/, '$1').replace(/ ?\([^)]*\)/g, '');
  return PRONUNCIATIONS.reduce(
    (spokenText, [pattern, replacement]) => spokenText.replace(pattern, replacement),
    phrase,
  );
}

/** Makes each of `answers` a sentence, so that the engine pauses between them. */
export function formatSpokenAnswers(answers) {
  return answers
    .map(formatSpokenText)
    .map((answer) => (answer.endsWith('.') ? answer : `${answer}.`))
    .join('\n');
}
