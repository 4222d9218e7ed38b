import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findForm, listFormSuggestions } from '../../../lib/cases/forms.js';

for (const text of ['i485', 'I 485', 'Form I\u2013485']) {
  test(`"${text}" names form I-485`, () => {
    assert.equal(findForm(text).number, 'I-485');
  });
}

test('a suggestion matches a word of the title without its accent', () => {
  assert.deepEqual(
    listFormSuggestions('fiance').map((form) => form.number),
    ['I-129F'],
  );
});

test('a suggestion matches the everyday name of a form', () => {
  assert.deepEqual(
    listFormSuggestions('work permit').map((form) => form.number),
    ['I-765'],
  );
});
