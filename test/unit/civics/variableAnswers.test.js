import assert from 'node:assert/strict';
import { test } from 'node:test';
import jurisdictions from '../../../assets/data/jurisdictions.json' with { type: 'json' };
import { listTestQuestions } from '../../../lib/civics/questionBanks.js';
import {
  countMissingAnswers,
  listAcceptedAnswers,
  listTypedAnswerTypes,
} from '../../../lib/civics/variableAnswers.js';
import { buildCivicsSettings, TEST_2008, TEST_2025 } from '../../support/civicsRecords.js';

function listAnswers(variableAnswerType, settings) {
  return listAcceptedAnswers({ variableAnswerType }, buildCivicsSettings(settings));
}

test('a state provides its capital', () => {
  assert.deepEqual(listAnswers('stateCapital', { jurisdictionCode: 'TX' }), ['Austin']);
});

test('D.C. has its special answer instead of a senator typed earlier', () => {
  const settings = { jurisdictionCode: 'DC', typedAnswers: { senator: 'Ana Silva' } };

  assert.deepEqual(listAnswers('senator', settings), ['D.C. has no U.S. senators.']);
});

test('a territory accepts its delegate as well as its special answer', () => {
  const settings = { jurisdictionCode: 'GU', typedAnswers: { representative: 'Ana Silva' } };

  assert.deepEqual(listAnswers('representative', settings), [
    'Ana Silva',
    'Guam has no (voting) representatives in Congress.',
  ]);
});

test('a typed answer of only spaces is no answer', () => {
  assert.deepEqual(listAnswers('president', { typedAnswers: { president: '  ' } }), []);
});

test('a 65/20 learner types only the officials of their 20 questions', () => {
  const answerTypes = listTypedAnswerTypes({ testVersion: '2008', isSeniorTest: true }, 'TX');

  assert.deepEqual(answerTypes, ['senator', 'president']);
});

for (const civicsTest of [TEST_2008, TEST_2025]) {
  test(`a completed form answers every ${civicsTest.testVersion} question in every jurisdiction`, () => {
    for (const { code } of jurisdictions) {
      const entries = listTypedAnswerTypes(civicsTest, code).map((type) => [type, 'Ana Silva']);
      const settings = buildCivicsSettings({
        jurisdictionCode: code,
        typedAnswers: Object.fromEntries(entries),
      });

      assert.equal(countMissingAnswers(listTestQuestions(civicsTest), settings), 0, `code=${code}`);
    }
  });
}
