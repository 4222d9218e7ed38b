import assert from 'node:assert/strict';
import { test } from 'node:test';
import { moveSelectionByMonths } from '../../../lib/calendar/monthSelection.js';

const TODAY = '2027-01-07';

test('moving to another month selects its first day', () => {
  assert.equal(moveSelectionByMonths('2027-01-31', 1, TODAY), '2027-02-01');
});

test('moving to the current month selects today', () => {
  assert.equal(moveSelectionByMonths('2027-02-01', -1, TODAY), TODAY);
});
