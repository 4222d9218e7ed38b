import assert from 'node:assert/strict';
import { test } from 'node:test';
import range from 'lodash/range.js';
import uniq from 'lodash/uniq.js';
import { listPracticeQuestions, listTestQuestions } from '../../../lib/civics/questionBanks.js';
import english from '../../../locales/en.json' with { type: 'json' };

const listCategories = (questions) => uniq(questions.map(({ category }) => category));

for (const [testVersion, questionCount] of Object.entries({ 2008: 100, 2025: 128 })) {
  const fullTest = { testVersion, isSeniorTest: false };
  const seniorTest = { testVersion, isSeniorTest: true };
  const questions = listTestQuestions(fullTest);

  test(`the ${testVersion} bank has questions 1 to ${questionCount}`, () => {
    assert.deepEqual(
      questions.map(({ id }) => id),
      range(1, questionCount + 1),
    );
  });

  test(`the ${testVersion} bank has 20 senior questions`, () => {
    assert.equal(listTestQuestions(seniorTest).length, 20);
  });

  test(`the ${testVersion} bank has 30 free questions`, () => {
    assert.equal(listPracticeQuestions(fullTest, false).length, 30);
  });

  test(`every senior question of the ${testVersion} bank is free`, () => {
    assert.deepEqual(listPracticeQuestions(seniorTest, false), listTestQuestions(seniorTest));
  });

  test(`the free questions cover every category of the ${testVersion} bank`, () => {
    assert.deepEqual(
      listCategories(listPracticeQuestions(fullTest, false)),
      listCategories(questions),
    );
  });

  test(`premium includes the whole ${testVersion} bank`, () => {
    assert.equal(listPracticeQuestions(fullTest, true).length, questionCount);
  });

  test(`no two questions of the ${testVersion} bank have the same wording`, () => {
    assert.equal(new Set(questions.map(({ question }) => question)).size, questionCount);
  });

  test(`the ${testVersion} bank bundles no variable answer`, () => {
    const variableQuestions = questions.filter((question) => question.variableAnswerType !== null);

    assert.deepEqual(
      variableQuestions.flatMap(({ answers }) => answers),
      [],
    );
  });

  test(`every fixed question of the ${testVersion} bank has enough answers`, () => {
    const incompleteQuestions = questions.filter(
      ({ variableAnswerType, answers, requiredAnswerCount }) =>
        variableAnswerType === null && answers.length < requiredAnswerCount,
    );

    assert.deepEqual(incompleteQuestions, []);
  });

  test(`a ${testVersion} question that requires several answers says how many`, () => {
    for (const question of questions.filter(({ requiredAnswerCount }) => requiredAnswerCount > 1)) {
      const instruction = english.civics.card.requiredAnswers[question.requiredAnswerCount];

      assert.match(question.question, new RegExp(instruction.replace('Give', '')));
    }
  });
}
