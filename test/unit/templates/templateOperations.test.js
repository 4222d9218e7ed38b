import assert from 'node:assert/strict';
import { test } from 'node:test';
import templates from '../../../assets/data/templates.json' with { type: 'json' };
import { sortChecklistItems } from '../../../lib/checklists/checklistLists.js';
import { listTemplateLines } from '../../../lib/templates/templateLines.js';
import { addTemplateLines } from '../../../lib/templates/templateOperations.js';
import { buildCase, buildChecklistItem, buildMilestone } from '../../support/records.js';
import { seedRepository } from '../../support/repository.js';

const TEMPLATE = {
  id: 'example',
  milestones: [{ name: 'Medical exam', type: 'appointment' }],
  checklistItems: ['Fiancé’s Form I-94'],
};

async function addExampleTemplate(records, caseRecord = buildCase()) {
  const { repository, listCollection } = await seedRepository({ cases: [caseRecord], ...records });
  await repository.commit(addTemplateLines, { caseRecord, lines: listTemplateLines(TEMPLATE) });
  return { milestones: listCollection('milestones'), items: listCollection('checklistItems') };
}

for (const template of templates) {
  test(`adding the ${template.id} template twice stores each line once`, async () => {
    const input = { caseRecord: buildCase(), lines: listTemplateLines(template) };
    const { repository, listCollection } = await seedRepository({ cases: [input.caseRecord] });

    await repository.commit(addTemplateLines, input);
    await repository.commit(addTemplateLines, input);

    assert.equal(listCollection('milestones').length, template.milestones.length);
    assert.deepEqual(
      listCollection('checklistItems').map(({ text }) => text),
      template.checklistItems,
    );
  });
}

test('a step becomes a planned milestone without a date', async () => {
  const { milestones } = await addExampleTemplate();

  assert.deepEqual(milestones, [
    buildMilestone({
      id: milestones[0].id,
      ...TEMPLATE.milestones[0],
      state: 'planned',
      date: null,
    }),
  ]);
});

test('new items follow the existing ones', async () => {
  const { items } = await addExampleTemplate({
    checklistItems: [buildChecklistItem({ order: 9 })],
  });

  assert.equal(sortChecklistItems(items).at(-1).text, 'Fiancé’s Form I-94');
});

const DUPLICATE_BY_DIFFERENCE = {
  'letter case': 'FIANCÉ’S FORM I-94',
  spacing: 'Fiancé’s   Form I - 94',
  accents: 'Fiance’s Form I-94',
  'Unicode composition': 'Fiance\u0301’s Form I-94',
  punctuation: "Fiancé's Form I94.",
};

for (const [difference, text] of Object.entries(DUPLICATE_BY_DIFFERENCE)) {
  test(`an item that differs only in ${difference} is a duplicate`, async () => {
    const checklistItems = [buildChecklistItem({ text })];

    const { items } = await addExampleTemplate({ checklistItems });

    assert.deepEqual(items, checklistItems);
  });
}

test('a milestone that the case has keeps its date and state', async () => {
  const milestone = buildMilestone({ name: 'medical exam', state: 'done' });

  const { milestones } = await addExampleTemplate({ milestones: [milestone] });

  assert.deepEqual(milestones, [milestone]);
});

test('an item is not a duplicate of a milestone with the same text', async () => {
  const { milestones } = await addExampleTemplate({
    checklistItems: [buildChecklistItem({ text: 'Medical exam' })],
  });

  assert.equal(milestones.length, 1);
});

test('records added to a sample case are samples', async () => {
  const { milestones, items } = await addExampleTemplate({}, buildCase({ isSample: true }));

  assert.deepEqual([milestones[0].isSample, items[0].isSample], [true, true]);
});
