import assert from 'node:assert/strict';
import { test } from 'node:test';
import pick from 'lodash/pick.js';
import { updateCivicsSettings } from '../../../lib/civics/civicsSettings.js';
import { saveDocument } from '../../../lib/documents/documentOperations.js';
import { saveNote } from '../../../lib/notes/noteOperations.js';
import { saveReminder } from '../../../lib/reminders/reminderOperations.js';
import { removeSample } from '../../../lib/sample/removeSample.js';
import { openScanAsDraft } from '../../../lib/scans/draftEditing.js';
import { createDraft } from '../../../lib/scans/scanDrafts.js';
import { putRecord } from '../../../lib/storage/changeSet.js';
import {
  buildCase,
  buildChecklistItem,
  buildDocument,
  buildNote,
  buildProfile,
  buildReminder,
} from '../../support/records.js';
import { listDocumentFiles, SAMPLE_COLLECTIONS, seedSample } from '../../support/sample.js';

function assertOnlyRecord(records, expectedFields) {
  const actualFields = records.map((record) => pick(record, Object.keys(expectedFields)));
  assert.deepEqual(actualFields, [expectedFields]);
}

function insertRecord(repository, collection, record) {
  return repository.commit(() => [putRecord(collection, record)]);
}

function addDocument(repository, fields) {
  const { id, caseId, isSample, ...values } = { ...buildDocument(), ...fields };
  return repository.commit(saveDocument, { id, caseId, values });
}

test('removal leaves exactly the real records', async () => {
  const records = { cases: [buildCase()], profiles: [buildProfile()], notes: [buildNote()] };
  const { repository, listCollection } = await seedSample(records);

  await repository.commit(removeSample);

  assert.deepEqual(SAMPLE_COLLECTIONS.flatMap(listCollection), Object.values(records).flat());
});

test('removal leaves exactly the real files', async () => {
  const { repository, services } = await seedSample({
    cases: [buildCase()],
    documents: [buildDocument()],
  });

  await repository.commit(removeSample);

  assert.deepEqual(await listDocumentFiles(services), ['documents/file-1.pdf']);
});

test('a real case is unlinked from a sample profile', async () => {
  const { repository, listCollection, getSampleId } = await seedSample();
  await insertRecord(repository, 'cases', buildCase({ profileId: getSampleId('profiles') }));

  await repository.commit(removeSample);

  assertOnlyRecord(listCollection('cases'), { id: 'case-1', profileId: null });
});

test('a real checklist item is unlinked from a sample document', async () => {
  const { repository, listCollection, getSampleId } = await seedSample({ cases: [buildCase()] });
  const item = buildChecklistItem({ documentId: getSampleId('documents') });
  await insertRecord(repository, 'checklistItems', item);

  await repository.commit(removeSample);

  assertOnlyRecord(listCollection('checklistItems'), { id: item.id, documentId: null });
});

test('a document added to a sample case becomes unassigned', async () => {
  const { repository, listCollection, getSampleId } = await seedSample();
  await addDocument(repository, { caseId: getSampleId('cases') });

  await repository.commit(removeSample);

  assertOnlyRecord(listCollection('documents'), { caseId: null, isSample: false });
});

test('a document added to a sample case keeps its file', async () => {
  const { repository, services, getSampleId } = await seedSample();
  await services.files.writeFile('documents/file-1.pdf', 'content');
  await addDocument(repository, { caseId: getSampleId('cases') });

  await repository.commit(removeSample);

  assert.deepEqual(await listDocumentFiles(services), ['documents/file-1.pdf']);
});

test('a document added to a sample case keeps its expiry reminder', async () => {
  const { repository, listCollection, getSampleId } = await seedSample();
  await addDocument(repository, {
    caseId: getSampleId('cases'),
    expiryDate: '2028-01-01',
    notificationOffsetDays: [30],
  });

  await repository.commit(removeSample);

  assertOnlyRecord(listCollection('reminders'), {
    caseId: null,
    isSample: false,
    linkedRecord: { type: 'document', id: 'document-1' },
  });
});

test('a document added to a sample profile becomes unassigned', async () => {
  const { repository, listCollection, getSampleId } = await seedSample();
  await addDocument(repository, { caseId: null, profileId: getSampleId('profiles') });

  await repository.commit(removeSample);

  assertOnlyRecord(listCollection('documents'), { id: 'document-1', profileId: null });
});

test('a sample document moved to a real case stays there', async () => {
  const { repository, listCollection } = await seedSample({ cases: [buildCase()] });
  const [{ id, caseId }] = listCollection('documents');
  await repository.commit(saveDocument, { id, caseId, values: { caseId: 'case-1' } });

  await repository.commit(removeSample);

  assertOnlyRecord(listCollection('documents'), { id, caseId: 'case-1' });
});

test('a sample document moved to a real case during an unfinished edit stays there', async () => {
  const { repository, services, listCollection } = await seedSample({ cases: [buildCase()] });
  const scan = listCollection('documents').find(({ mime }) => mime === 'image/jpeg');
  await openScanAsDraft(services, repository, scan);
  await repository.commit(saveDocument, { ...scan, values: { caseId: 'case-1', profileId: null } });

  await repository.commit(removeSample);

  assertOnlyRecord(listCollection('documents'), { id: scan.id, caseId: 'case-1' });
});

test('the civics settings are unlinked from a sample case', async () => {
  const { repository, listCollection, getSampleId } = await seedSample();
  await repository.commit(updateCivicsSettings, { sourceCaseId: getSampleId('cases') });

  await repository.commit(removeSample);

  assertOnlyRecord(listCollection('civicsSettings'), { sourceCaseId: null });
});

test('a standalone reminder added to a sample case becomes unassigned', async () => {
  const { repository, listCollection, getSampleId } = await seedSample();
  const values = pick(buildReminder(), ['title', 'fireAt']);
  await repository.commit(saveReminder, { id: 'reminder-1', caseId: getSampleId('cases'), values });

  await repository.commit(removeSample);

  assertOnlyRecord(listCollection('reminders'), { caseId: null, isSample: false });
});

test('an unfinished scan for a sample checklist item becomes unassigned', async () => {
  const { repository, listCollection, getSampleId } = await seedSample();
  const draft = createDraft({
    id: 'draft-1',
    caseId: getSampleId('cases'),
    checklistItemId: getSampleId('checklistItems'),
  });
  await insertRecord(repository, 'drafts', draft);

  await repository.commit(removeSample);

  assertOnlyRecord(listCollection('drafts'), { caseId: null, checklistItemId: null });
});

test('a note added to a sample case is deleted with it', async () => {
  const { repository, listCollection, getSampleId } = await seedSample();
  const values = { date: '2027-01-07', type: 'general', text: 'Trying the notes' };
  await repository.commit(saveNote, { id: 'note-1', caseId: getSampleId('cases'), values });

  await repository.commit(removeSample);

  assert.deepEqual(listCollection('notes'), []);
});
