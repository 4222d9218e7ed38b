import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDueStatus } from '../../../lib/checklists/dueDates.js';

const TODAY = '2027-01-07';

test('an item is not overdue on its due date', () => {
  assert.equal(getDueStatus({ dueDate: TODAY, done: false }, TODAY), 'today');
});

test('an open item is overdue on the day after its due date', () => {
  assert.equal(getDueStatus({ dueDate: '2027-01-06', done: false }, TODAY), 'overdue');
});

test('a done item is never overdue', () => {
  assert.equal(getDueStatus({ dueDate: '2027-01-06', done: true }, TODAY), 'scheduled');
});
