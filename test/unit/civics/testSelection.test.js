import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getTestVersion,
  selectNextInterview,
  selectTestVersion,
} from '../../../lib/civics/testSelection.js';
import { buildCivicsSettings } from '../../support/civicsRecords.js';
import { buildCase, buildMilestone } from '../../support/records.js';
import { seedRepository } from '../../support/repository.js';

const EARLY_CASE = buildCase({ formType: 'N-400', filedDate: '2025-06-01' });
const NEWER_CASE = buildCase({
  id: 'case-2',
  formType: 'N-400',
  filedDate: '2026-06-01',
  createdAt: '2027-01-01T12:00:00.000Z',
});

async function createState(records) {
  const { repository } = await seedRepository(records);
  return repository.store.getState();
}

test('an N-400 filed on October 19, 2025 takes the 2008 test', () => {
  assert.equal(getTestVersion('2025-10-19'), '2008');
});

test('an N-400 filed on October 20, 2025 takes the 2025 test', () => {
  assert.equal(getTestVersion('2025-10-20'), '2025');
});

test('an N-400 that is not yet filed takes the 2025 test', () => {
  assert.equal(getTestVersion(null), '2025');
});

test('the filing date of another form does not decide the test', async () => {
  const state = await createState({ cases: [{ ...EARLY_CASE, formType: 'I-485' }] });

  assert.equal(selectTestVersion(state), '2025');
});

test('a denied N-400 does not decide the test', async () => {
  const state = await createState({ cases: [{ ...EARLY_CASE, status: 'denied' }] });

  assert.equal(selectTestVersion(state), '2025');
});

test('a sample N-400 does not decide the test when a real one exists', async () => {
  const state = await createState({
    cases: [EARLY_CASE, { ...NEWER_CASE, isSample: true }],
    civicsSettings: [buildCivicsSettings({ sourceCaseId: NEWER_CASE.id })],
  });

  assert.equal(selectTestVersion(state), '2008');
});

test('the chosen one of two N-400 cases decides the test', async () => {
  const state = await createState({
    cases: [EARLY_CASE, NEWER_CASE],
    civicsSettings: [buildCivicsSettings({ sourceCaseId: NEWER_CASE.id })],
  });

  assert.equal(selectTestVersion(state), '2025');
});

test('adding a second N-400 does not change the test', async () => {
  const state = await createState({ cases: [EARLY_CASE, NEWER_CASE] });

  assert.equal(selectTestVersion(state), '2008');
});

test('the remaining N-400 decides the test after the chosen one is deleted', async () => {
  const state = await createState({
    cases: [EARLY_CASE],
    civicsSettings: [buildCivicsSettings({ sourceCaseId: NEWER_CASE.id })],
  });

  assert.equal(selectTestVersion(state), '2008');
});

test('a manually chosen version overrides the case', async () => {
  const state = await createState({
    cases: [EARLY_CASE],
    civicsSettings: [buildCivicsSettings({ testVersion: '2025' })],
  });

  assert.equal(selectTestVersion(state), '2025');
});

test('the next interview is the earliest upcoming interview of an N-400', async () => {
  const state = await createState({
    cases: [EARLY_CASE, buildCase({ id: 'case-2' })],
    milestones: [
      buildMilestone({ id: 'past', type: 'interview', date: '2027-01-06' }),
      buildMilestone({ id: 'biometrics', type: 'appointment', date: '2027-01-08' }),
      buildMilestone({ id: 'other-form', caseId: 'case-2', type: 'interview', date: '2027-01-09' }),
      buildMilestone({ id: 'expected', type: 'interview', date: '2027-02-01' }),
    ],
  });

  assert.equal(selectNextInterview(state, '2027-01-07').id, 'expected');
});

test('the interview of an N-400 other than the source case is ignored', async () => {
  const state = await createState({
    cases: [EARLY_CASE, NEWER_CASE],
    milestones: [buildMilestone({ caseId: NEWER_CASE.id, type: 'interview', date: '2027-02-01' })],
  });

  assert.equal(selectNextInterview(state, '2027-01-07'), undefined);
});

test('a manually chosen version keeps the next interview', async () => {
  const state = await createState({
    cases: [EARLY_CASE],
    civicsSettings: [buildCivicsSettings({ testVersion: '2008' })],
    milestones: [buildMilestone({ id: 'expected', type: 'interview', date: '2027-02-01' })],
  });

  assert.equal(selectNextInterview(state, '2027-01-07').id, 'expected');
});
