import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  listOpenItems,
  listPreviewItems,
  sortItemsByCase,
} from '../../../lib/checklists/checklistLists.js';
import { buildCase, buildChecklistItem, listIds } from '../../support/records.js';

test('a preview starts with the items that have a due date, the soonest at the top', () => {
  const items = [
    buildChecklistItem({ id: 'undated' }),
    buildChecklistItem({ id: 'later', dueDate: '2027-05-01' }),
    buildChecklistItem({ id: 'sooner', dueDate: '2027-02-01' }),
  ];

  assert.deepEqual(listIds(listPreviewItems(items, 3)), ['sooner', 'later', 'undated']);
});

test('a preview includes a due item from the end of a longer checklist', () => {
  const items = [
    buildChecklistItem({ id: 'b', order: 1 }),
    buildChecklistItem({ id: 'a', order: 0 }),
    buildChecklistItem({ id: 'due', order: 2, dueDate: '2027-02-01' }),
  ];

  assert.deepEqual(listIds(listPreviewItems(items, 2)), ['due', 'a']);
});

test('sorting by case keeps the items of one case together', () => {
  const cases = [buildCase({ title: 'Work permit' }), buildCase({ id: 'case-2', title: 'asylum' })];
  const items = [
    buildChecklistItem({ id: 'c', order: 2 }),
    buildChecklistItem({ id: 'a', caseId: 'case-2', order: 1 }),
    buildChecklistItem({ id: 'b', order: 0 }),
  ];

  assert.deepEqual(listIds(sortItemsByCase(items, cases)), ['a', 'b', 'c']);
});

test('a done item is listed only if it is retained', () => {
  const items = ['a', 'b'].map((id) => buildChecklistItem({ id, done: true }));

  assert.deepEqual(listIds(listOpenItems(items, ['b'])), ['b']);
});

test('a preview grows by one item for each done item', () => {
  const items = ['a', 'b', 'c', 'd'].map((id) => buildChecklistItem({ id, done: id === 'a' }));

  assert.deepEqual(listIds(listPreviewItems(items, 2)), ['a', 'b', 'c']);
});
