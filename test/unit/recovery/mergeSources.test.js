import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteCase } from '../../../lib/cases/caseOperations.js';
import { saveDocument } from '../../../lib/documents/documentOperations.js';
import { deleteNote, saveNote } from '../../../lib/notes/noteOperations.js';
import { serializeValue } from '../../../lib/storage/storageFormat.js';
import { buildNote } from '../../support/records.js';
import { corruptValues, recoverDevice, seedDevice } from '../../support/recovery.js';
import { enterBackground } from '../../support/repository.js';
import { CRASH_AFTER_JOURNAL_WRITE } from '../../support/simulatedDevice.js';

const NOTE = buildNote();

const editNote = (repository, text) => repository.commit(saveNote, { ...NOTE, values: { text } });

const DAMAGE_BY_DESCRIPTION = {
  'an emptied store': (textByName) => textByName.clear(),
  'an unparsable manifest': (textByName) => textByName.set('manifest.json', '{'),
  'an unparsable partition': (textByName) => textByName.set('documents:case-1', '[{'),
  'a partition that holds no records': (textByName) => textByName.set('cases:case-1', '[null]'),
  'the loss of a value file': (textByName) => textByName.delete('reminders:case-1'),
  'an unparsable journal': (textByName) => textByName.set('journal', '{"changes":['),
  'a journal of the wrong shape': (textByName) => textByName.set('journal', '{"changes":7}'),
  'the loss of the journal key': (textByName) => textByName.delete('journal'),
  'the loss of a journal file': (textByName) =>
    textByName.set('journal', serializeValue({ keyCount: 1, journalPath: 'journals/lost.json' })),
};

for (const [description, applyDamage] of Object.entries(DAMAGE_BY_DESCRIPTION)) {
  test(`with a current snapshot, every record is recovered after ${description}`, async () => {
    const { device, repository } = await seedDevice();
    applyDamage(device.storedTextByName);

    const { state } = await recoverDevice(device);

    assert.deepEqual(state, repository.store.getState());
  });

  test(`with no snapshot, every document file is kept after ${description}`, async () => {
    const { device, services } = await seedDevice({ hasSnapshot: false });
    const expectedPaths = await services.files.listPaths();
    applyDamage(device.storedTextByName);

    await recoverDevice(device);

    assert.deepEqual(await services.files.listPaths(), expectedPaths);
  });
}

test('a readable partition takes precedence over the snapshot', async () => {
  const { device, repository } = await seedDevice();
  await editNote(repository, 'Newer text');
  corruptValues(device, ['milestones:case-1']);

  const { findRecord } = await recoverDevice(device);

  assert.equal(findRecord('notes', NOTE.id).text, 'Newer text');
});

test('a pending journal takes precedence over the snapshot', async () => {
  const { device, repository, setFault } = await seedDevice();
  setFault(CRASH_AFTER_JOURNAL_WRITE);
  await editNote(repository, 'Journaled text');
  corruptValues(device, ['notes:case-1']);

  const { findRecord } = await recoverDevice(device);

  assert.equal(findRecord('notes', NOTE.id).text, 'Journaled text');
});

test('a record that the pending journal removes stays removed', async () => {
  const { device, repository, setFault } = await seedDevice();
  setFault(CRASH_AFTER_JOURNAL_WRITE);
  await repository.commit(deleteNote, NOTE);
  corruptValues(device, ['notes:case-1']);

  const { listCollection } = await recoverDevice(device);

  assert.deepEqual(listCollection('notes'), []);
});

test('a pending journal does not hide the loss of the partition that it adds to', async () => {
  const { device, repository, setFault } = await seedDevice();
  setFault(CRASH_AFTER_JOURNAL_WRITE);
  const newNote = buildNote({ id: 'note-2' });
  await repository.commit(saveNote, { ...newNote, values: newNote });
  device.storedTextByName.delete('notes:case-1');

  const { listCollection } = await recoverDevice(device);

  assert.deepEqual(listCollection('notes'), [NOTE, newNote]);
});

test('a case deleted after the snapshot stays deleted when every key is accounted for', async () => {
  const { device, repository } = await seedDevice();
  await repository.commit(deleteCase, { id: 'case-2' });
  corruptValues(device, ['notes:case-1']);

  const { state } = await recoverDevice(device);

  assert.deepEqual(state, repository.store.getState());
});

test('a document moved after the snapshot is recovered once, in its new case', async () => {
  const { device, repository } = await seedDevice();
  const values = { caseId: 'case-2', profileId: null };
  await repository.commit(saveDocument, { id: 'passport', caseId: null, values });
  const { services } = device.startProcess();
  await services.keyValueStorage.multiRemove(['metadata']);

  const { state } = await recoverDevice(device);

  assert.deepEqual(state.documents, repository.store.getState().documents);
});

test('a stored record that fails its schema is replaced from the snapshot', async () => {
  const { device } = await seedDevice();
  device.storedTextByName.set('notes:case-1', serializeValue([{ ...NOTE, date: '20x7-01-05' }]));
  corruptValues(device, ['journal']);

  const { listCollection } = await recoverDevice(device);

  assert.deepEqual(listCollection('notes'), [NOTE]);
});

test('the older snapshot is used when the newer one is unparsable', async () => {
  const { device, repository, services } = await seedDevice();
  await editNote(repository, 'Newer text');
  await enterBackground(repository, services);
  const path = (await services.files.listPaths()).at(-1);
  await services.files.deleteFile(path);
  await services.files.writeFile(path, '{"formatVersion":1,');
  device.storedTextByName.clear();

  const { listCollection } = await recoverDevice(device);

  assert.deepEqual(listCollection('notes'), [NOTE]);
});

test('the report counts the records that come from the snapshot', async () => {
  const { device } = await seedDevice();
  corruptValues(device, ['checklistItems:case-2']);

  const { report } = await recoverDevice(device);

  assert.deepEqual(report.countsByCollection.checklistItems, {
    recordCount: 2,
    snapshotRecordCount: 1,
  });
});
