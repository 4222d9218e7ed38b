import assert from 'node:assert/strict';
import { test } from 'node:test';
import { joinMemoryStates } from '../../../lib/civics/memoryStates.js';
import { listTestQuestions } from '../../../lib/civics/questionBanks.js';
import { filterStudyEntries, indexStudyEntries } from '../../../lib/civics/studyList.js';
import { buildCivicsSettings, TEST_2025 } from '../../support/civicsRecords.js';

const ENTRIES = indexStudyEntries(
  joinMemoryStates(listTestQuestions(TEST_2025), [], '2025'),
  buildCivicsSettings({ jurisdictionCode: 'GU' }),
);

function searchIds(query) {
  const matches = filterStudyEntries(ENTRIES, { query, category: null, statusFilter: 'all' });
  return matches.map(({ question }) => question.id);
}

test('search matches an answer in any letter case', () => {
  assert.deepEqual(searchIds('  LIGHT bulb '), [118]);
});

test('search matches a question number', () => {
  assert.deepEqual(searchIds('#124'), [124]);
});

test('search treats straight and curly apostrophes alike', () => {
  assert.deepEqual(searchIds("president's cabinet"), [47]);
});

test('search matches the capital of the learner without its accents', () => {
  assert.deepEqual(searchIds('hagatna'), [62]);
});

test('search matches an abbreviation without its periods', () => {
  assert.deepEqual(searchIds('capital washington dc'), [119]);
});
