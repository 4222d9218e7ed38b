import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { maskText } from '../../../lib/identifiers/masking.js';
import { listExcerpts } from '../../../lib/search/excerpts.js';
import { buildSearchIndex, findSearchResults } from '../../../lib/search/searchIndex.js';
import { parseSearchTerms } from '../../../lib/search/textMatching.js';
import { applyChanges, putRecord } from '../../../lib/storage/changeSet.js';
import { createEmptyState } from '../../../lib/storage/collections.js';
import { buildCase, buildNote } from '../../support/records.js';

const PADDING = 'word '.repeat(60);

/** Returns each excerpt of `record` as a string with its matches in brackets. */
function formatExcerpts(collection, record, query) {
  const state = applyChanges(createEmptyState(), [putRecord(collection, record)]);
  const terms = parseSearchTerms(query);
  const [{ entries }] = findSearchResults(buildSearchIndex(state), terms);
  return listExcerpts(entries[0], terms, maskText).map((segments) =>
    segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join(''),
  );
}

function formatNoteExcerpt(text, query) {
  return formatExcerpts('notes', buildNote({ text }), query)[0];
}

test('matches are marked in the text as it was typed', () => {
  const excerpt = formatNoteExcerpt('ﬁled: Nguyễn, Jose\u0301 (I-485)', 'i485 jose nguyen');

  assert.equal(excerpt, 'ﬁled: [Nguyễn], [Jose\u0301] ([I-485])');
});

test('punctuation in a term is marked literally', () => {
  assert.equal(formatNoteExcerpt('Passport (copy)', '(c'), 'Passport [(c]opy)');
});

test('a long text is cut at whole words around the first match', () => {
  const excerpt = formatNoteExcerpt(`${PADDING}lease ${PADDING}`, 'lease');

  assert.match(excerpt, /^…(word ){6}\[lease\]( word){16}…$/);
});

test('a field without a match has no excerpt', () => {
  const caseRecord = buildCase({ notes: 'Joint sponsor' });

  assert.deepEqual(formatExcerpts('cases', caseRecord, 'green'), ['[Green] card']);
});

test('a receipt number found by its hidden digits stays masked', () => {
  const caseRecord = buildCase({ receiptNumber: 'EAC1234567890' });

  assert.deepEqual(formatExcerpts('cases', caseRecord, '12345'), ['Green card', 'EAC******7890']);
});

test('a reference number is masked', () => {
  const caseRecord = buildCase({ referenceNumber: '27AF5501' });

  assert.deepEqual(formatExcerpts('cases', caseRecord, '5501'), ['Green card', '****[5501]']);
});

test('a long note found by hidden digits is cut around the masked number', () => {
  const excerpt = formatNoteExcerpt(`${PADDING}A123456789 ${PADDING}`, '12345');

  assert.match(excerpt, / A\*{6}789 /);
});

test('no cut position reveals the hidden digits of a number', () => {
  for (let length = 0; length < 130; length += 1) {
    const gap = 'x'.repeat(length);
    const text = `${PADDING}EAC 111 111 7890 ${gap} lease ${gap} EAC 111 111 7890 ${PADDING}`;

    assert.doesNotMatch(formatNoteExcerpt(text, 'lease'), /1/);
  }
});

test('an excerpt of any Unicode text contains its match and only whole characters', () => {
  const anyText = fc.string({ unit: 'grapheme', maxLength: 150, size: 'max' });

  fc.assert(
    fc.property(anyText, anyText, (prefix, suffix) => {
      const excerpt = formatNoteExcerpt(`${prefix}(lease)${suffix}`, 'lease');
      return excerpt.includes('[lease]') && excerpt.isWellFormed();
    }),
    { seed: 20270107, numRuns: 300 },
  );
});
