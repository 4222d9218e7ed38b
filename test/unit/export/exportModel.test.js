import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECTION_COLLECTIONS } from '../../../lib/export/exportOptions.js';
import { listExportSubjects } from '../../../lib/export/exportSubjects.js';
import { seedModel } from '../../support/exports.js';
import {
  buildCase,
  buildChecklistItem,
  buildDocument,
  buildMilestone,
  buildNote,
  buildProfile,
  buildReminder,
} from '../../support/records.js';
import { seedRepository } from '../../support/repository.js';

const RECORDS_WITH_NOTES = {
  profiles: [buildProfile({ notes: 'Prefers Spanish' })],
  cases: [buildCase({ profileId: 'profile-1', notes: 'Filed by mail' })],
  notes: [buildNote()],
};

function listTexts({ blocks }, type) {
  return blocks.filter((block) => block.type === type).map((block) => block.text);
}

test('no kind of note is exported by default', async () => {
  const model = await seedModel(RECORDS_WITH_NOTES, { subjectId: 'profile-1' });

  assert.deepEqual(listTexts(model, 'row'), []);
});

test('the notes section has the notes of the profile, of the case and of the log', async () => {
  const model = await seedModel(RECORDS_WITH_NOTES, {
    subjectId: 'profile-1',
    collections: ['notes'],
  });

  assert.deepEqual(listTexts(model, 'row'), [
    'Prefers Spanish',
    'Filed by mail',
    'Called the contact center',
  ]);
});

test('only an included section with records has a heading', async () => {
  const records = {
    cases: [buildCase()],
    milestones: [buildMilestone()],
    checklistItems: [buildChecklistItem()],
  };

  const model = await seedModel(records, { collections: ['checklistItems', 'documents'] });

  assert.deepEqual(listTexts(model, 'heading'), ['Checklist']);
});

test('a profile export has the documents and cases of that profile only', async () => {
  const records = {
    profiles: [buildProfile()],
    cases: [buildCase({ profileId: 'profile-1' }), buildCase({ id: 'case-2', title: 'Other' })],
    documents: [
      buildDocument({ caseId: null, profileId: 'profile-1', name: 'Passport' }),
      buildDocument({ id: 'document-2', caseId: null, filePath: 'documents/file-2.pdf' }),
    ],
  };

  const model = await seedModel(records, { subjectId: 'profile-1' });

  assert.deepEqual(listTexts(model, 'title'), ['Ana Silva', 'Green card']);
  assert.deepEqual(listTexts(model, 'row'), ['Passport']);
});

for (const [collection, buildRecord] of [
  ['milestones', buildMilestone],
  ['checklistItems', buildChecklistItem],
]) {
  test(`a case export lists only the profile documents to which its ${collection} link`, async () => {
    const owner = { caseId: null, profileId: 'profile-1' };
    const records = {
      profiles: [buildProfile()],
      cases: [buildCase({ profileId: 'profile-1' })],
      documents: [
        buildDocument({ ...owner, name: 'Passport' }),
        buildDocument({ ...owner, id: 'document-2', filePath: 'documents/file-2.pdf' }),
      ],
      [collection]: [buildRecord({ documentId: 'document-1' })],
    };

    const model = await seedModel(records, { collections: ['documents'] });

    assert.deepEqual(listTexts(model, 'row'), ['Passport']);
  });
}

test('a repeating reminder shows its next open occurrence', async () => {
  const fireAt = '2026-12-10T09:00';
  const reminder = buildReminder({ fireAt, repeat: 'monthly', completedThrough: fireAt });

  const { blocks } = await seedModel({ cases: [buildCase()], reminders: [reminder] });

  assert.equal(blocks.find((block) => block.type === 'row').label, 'Jan 10, 2027');
});

test('a linked reminder does not reveal a milestone whose section is excluded', async () => {
  const reminder = buildReminder({ linkedRecord: { type: 'milestone', id: 'milestone-1' } });
  const records = { cases: [buildCase()], milestones: [buildMilestone()], reminders: [reminder] };

  const model = await seedModel(records, { collections: ['reminders'] });

  assert.deepEqual(listTexts(model, 'row'), []);
});

test('a sample case or profile is not a subject', async () => {
  const { repository } = await seedRepository({
    cases: [buildCase({ isSample: true })],
    profiles: [buildProfile({ isSample: true })],
  });

  assert.deepEqual(listExportSubjects(repository.store.getState()), []);
});

test('a real case is exported without its sample profile and sample rows', async () => {
  const records = {
    profiles: [buildProfile({ isSample: true })],
    cases: [buildCase({ profileId: 'profile-1' })],
    documents: [buildDocument({ isSample: true })],
    reminders: [buildReminder({ isSample: true })],
  };

  const model = await seedModel(records, { collections: SECTION_COLLECTIONS, isMasked: false });

  assert.doesNotMatch(JSON.stringify(model), /Ana Silva|Receipt notice|Check the mail/);
});

test('a real profile is exported without its sample case', async () => {
  const records = {
    profiles: [buildProfile()],
    cases: [buildCase({ profileId: 'profile-1', isSample: true })],
  };

  const model = await seedModel(records, { subjectId: 'profile-1' });

  assert.deepEqual(listTexts(model, 'title'), ['Ana Silva']);
});
