import assert from 'node:assert/strict';
import { test } from 'node:test';
import templates from '../../../assets/data/templates.json' with { type: 'json' };
import { completeEntry } from '../../../lib/agenda/agendaOperations.js';
import { saveCase } from '../../../lib/cases/caseOperations.js';
import { completeMilestone, reopenMilestone } from '../../../lib/milestones/milestoneOperations.js';
import { listTemplateLines } from '../../../lib/templates/templateLines.js';
import { buildCase, buildMilestone } from '../../support/records.js';
import { seedRepository } from '../../support/repository.js';

const DRAFT_CASE = buildCase({ status: 'draft' });
const FILED_CASE = buildCase({ status: 'filed', filedDate: '2026-11-02' });
const PLANNED_STEP = buildMilestone({ name: 'I-485 filed', date: null });
const DONE_STEP = { ...PLANNED_STEP, state: 'done', date: '2026-11-02' };

/** Commits `operation` on one case and its step, and returns both as they are then stored. */
async function commitOnCase({ caseRecord, step }, operation, input) {
  const { repository, listCollection } = await seedRepository({
    cases: [caseRecord],
    milestones: [step],
  });
  await repository.commit(operation, input);
  return { caseRecord: listCollection('cases')[0], step: listCollection('milestones')[0] };
}

function editCase(records, values) {
  return commitOnCase(records, saveCase, { id: 'case-1', values });
}

for (const template of templates.filter(({ formNumber }) => formNumber !== null)) {
  test(`a new ${template.formNumber} case with a receipt starts with two done steps`, async () => {
    const { repository, listCollection } = await seedRepository();
    const values = { ...FILED_CASE, formType: template.formNumber, receiptNumber: 'IOE1234567890' };

    await repository.commit(saveCase, {
      id: 'case-1',
      values,
      templateLines: listTemplateLines(template),
    });

    const doneSteps = listCollection('milestones').filter(({ state }) => state === 'done');
    assert.deepEqual(
      doneSteps.map(({ date }) => date),
      ['2026-11-02', null],
    );
  });
}

test('a change of status from draft completes the filing step', async () => {
  const { step } = await editCase(
    { caseRecord: DRAFT_CASE, step: PLANNED_STEP },
    { status: 'in_progress' },
  );

  assert.equal(step.state, 'done');
});

test('closing a draft leaves the filing step planned', async () => {
  const { step } = await editCase(
    { caseRecord: DRAFT_CASE, step: PLANNED_STEP },
    { status: 'closed' },
  );

  assert.equal(step.state, 'planned');
});

test('a corrected filedDate moves the filing step', async () => {
  const { step } = await editCase(
    { caseRecord: FILED_CASE, step: DONE_STEP },
    { filedDate: '2026-10-01' },
  );

  assert.equal(step.date, '2026-10-01');
});

test('completing the filing step files a draft on that date', async () => {
  const { caseRecord } = await commitOnCase(
    { caseRecord: DRAFT_CASE, step: PLANNED_STEP },
    completeMilestone,
    PLANNED_STEP,
  );

  assert.deepEqual([caseRecord.status, caseRecord.filedDate], ['filed', '2027-01-07']);
});

test('completing the filing step from the agenda files a draft', async () => {
  const entry = { ...PLANNED_STEP, collection: 'milestones' };

  const { caseRecord } = await commitOnCase(
    { caseRecord: DRAFT_CASE, step: PLANNED_STEP },
    completeEntry,
    entry,
  );

  assert.equal(caseRecord.status, 'filed');
});

test('undoing the completion of the filing step restores the draft', async () => {
  const { caseRecord } = await commitOnCase(
    { caseRecord: FILED_CASE, step: DONE_STEP },
    reopenMilestone,
    PLANNED_STEP,
  );

  assert.deepEqual([caseRecord.status, caseRecord.filedDate], ['draft', null]);
});

test('reopening the filing step keeps a later status', async () => {
  const records = { caseRecord: { ...FILED_CASE, status: 'interview' }, step: DONE_STEP };

  const { caseRecord } = await commitOnCase(records, reopenMilestone, DONE_STEP);

  assert.equal(caseRecord.status, 'interview');
});

test('an undated filing step does not overwrite a stored filedDate', async () => {
  const { caseRecord } = await commitOnCase(
    { caseRecord: FILED_CASE, step: PLANNED_STEP },
    completeMilestone,
    PLANNED_STEP,
  );

  assert.equal(caseRecord.filedDate, '2026-11-02');
});

test('the filing step of another form leaves the case a draft', async () => {
  const step = { ...PLANNED_STEP, name: 'I-130 filed' };

  const { caseRecord } = await commitOnCase(
    { caseRecord: DRAFT_CASE, step },
    completeMilestone,
    step,
  );

  assert.equal(caseRecord.status, 'draft');
});
