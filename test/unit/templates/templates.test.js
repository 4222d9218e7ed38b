import assert from 'node:assert/strict';
import { test } from 'node:test';
import templates from '../../../assets/data/templates.json' with { type: 'json' };
import { findForm } from '../../../lib/cases/forms.js';
import { findFormTemplate, listTemplateGroups } from '../../../lib/templates/templates.js';

const FORM_NUMBERS = 'I-130 I-485 I-765 I-131 I-751 I-90 N-400 I-129F I-140 I-539'.split(' ');

for (const formNumber of FORM_NUMBERS) {
  test(`the ${formNumber} template has milestones and checklist items`, () => {
    const { milestones, checklistItems } = findFormTemplate(formNumber);

    assert.ok(milestones.length >= 3);
    assert.ok(checklistItems.length >= 3);
  });

  test(`the ${formNumber} template links to the page of its form`, () => {
    assert.equal(findFormTemplate(formNumber).url, findForm(formNumber).url);
  });
}

for (const formType of ['i485', ' I 485 ', 'Form I-485', 'i–485']) {
  test(`"${formType}" finds the I-485 template`, () => {
    assert.equal(findFormTemplate(formType).id, 'i-485');
  });
}

for (const formType of ['', 'I-129', 'Court case']) {
  test(`"${formType}" has no template`, () => {
    assert.equal(findFormTemplate(formType), undefined);
  });
}

test('the first group holds the template of the case’s form', () => {
  assert.deepEqual(listTemplateGroups('N-400')[0].templates, [findFormTemplate('N-400')]);
});

test('without a form, the first group holds the three general templates', () => {
  const ids = listTemplateGroups('')[0].templates.map(({ id }) => id);

  assert.deepEqual(ids, ['biometrics', 'interview', 'moving']);
});

test('the I-90 template says that a 2-year card uses another form', () => {
  assert.match(findFormTemplate('I-90').description, /2-year card.*I-751/);
});

test('every template links to the USCIS site', () => {
  const origins = new Set(templates.map(({ url }) => new URL(url).origin));

  assert.deepEqual([...origins], ['https://www.uscis.gov']);
});

test('no template gives advice or states a fee', () => {
  const text = JSON.stringify(templates);

  assert.doesNotMatch(text, /ready to file|eligible|too late|\$\d/i);
});
