import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listTimelineRows, sliceCurrentRows } from '../../../lib/milestones/milestoneLists.js';
import { buildMilestone } from '../../support/records.js';

const ROWS = listTimelineRows(
  [
    buildMilestone({ name: 'Card', date: null, order: 1 }),
    buildMilestone({ name: 'Decision', date: null, order: 0 }),
    buildMilestone({ name: 'Interview', date: '2027-03-04' }),
    buildMilestone({ name: 'Biometrics', date: '2026-12-13', state: 'done' }),
    buildMilestone({ name: 'Filed', date: '2026-11-01', state: 'done' }),
  ],
  '2027-01-07',
);

function listNames(rows) {
  return rows.map(({ milestone }) => milestone.name);
}

test('the timeline lists done, then dated, then undated milestones', () => {
  assert.deepEqual(listNames(ROWS), ['Filed', 'Biometrics', 'Interview', 'Decision', 'Card']);
});

test('days are counted only between done milestones', () => {
  assert.deepEqual(
    ROWS.map(({ elapsedDays }) => elapsedDays),
    [null, 42, null, null, null],
  );
});

test('the soonest planned milestone is the next one', () => {
  assert.deepEqual(listNames(ROWS.filter(({ isNext }) => isNext)), ['Interview']);
});

test('the current rows start at the last done milestone', () => {
  assert.deepEqual(listNames(sliceCurrentRows(ROWS, 3)), ['Biometrics', 'Interview', 'Decision']);
});

test('an undated done milestone stays between the done milestones around it', () => {
  const milestones = [
    buildMilestone({ name: 'Filed', date: '2026-11-01', state: 'done', order: 0 }),
    buildMilestone({ name: 'Receipt', date: null, state: 'done', order: 1 }),
    buildMilestone({ name: 'Biometrics', date: '2026-12-13', state: 'done', order: 2 }),
  ];

  const rows = listTimelineRows(milestones, '2027-01-07');

  assert.deepEqual(listNames(rows), ['Filed', 'Receipt', 'Biometrics']);
});

test('days are counted across an undated done milestone', () => {
  const milestones = [
    buildMilestone({ date: '2026-11-01', state: 'done', order: 0 }),
    buildMilestone({ date: null, state: 'done', order: 1 }),
    buildMilestone({ date: '2026-12-13', state: 'done', order: 2 }),
  ];

  const rows = listTimelineRows(milestones, '2027-01-07');

  assert.equal(rows.at(-1).elapsedDays, 42);
});

test('a filing window that opened long ago precedes later done steps', () => {
  const milestones = [
    buildMilestone({ name: 'Filed', date: '2026-11-01', state: 'done' }),
    buildMilestone({ name: 'Window opens', date: '2008-03-17' }),
  ];

  const rows = listTimelineRows(milestones, '2027-01-07');

  assert.deepEqual(listNames(rows), ['Window opens', 'Filed']);
});
