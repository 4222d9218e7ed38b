// One code point and the combining accents that follow it.
const CHARACTER_PATTERN = /[\s\S][\u0300-\u036F]*/gu;

/**
 * `ranges` are non-empty `{ start, end }` index pairs in the string that results from applying
 * `foldCharacter` to each character of `text`. Returns them with the indexes of `text` itself.
 */
export function mapRangesToSource(ranges, text, foldCharacter) {
  const startIndexes = [];
  const endIndexes = [];
  let index = 0;
  for (const character of text.match(CHARACTER_PATTERN) ?? []) {
    const foldedLength = foldCharacter(character).length;
    for (let offset = 0; offset < foldedLength; offset += 1) {
      startIndexes.push(index);
      endIndexes.push(index + character.length);
    }
    index += character.length;
  }
  return ranges.map((range) => ({
    ...range,
    start: startIndexes[range.start],
    end: endIndexes[range.end - 1],
  }));
}
