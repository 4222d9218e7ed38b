import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addChecklistItems,
  toggleChecklistItem,
} from '../../../lib/checklists/checklistOperations.js';
import { saveNote } from '../../../lib/notes/noteOperations.js';
import { putRecord } from '../../../lib/storage/changeSet.js';
import { buildCase, buildChecklistItem, buildLongNotes, buildNote } from '../../support/records.js';
import { openRepository, seedRepository } from '../../support/repository.js';

const ITEM = buildChecklistItem();
const RECORDS = { cases: [buildCase(), buildCase({ id: 'case-2' })], checklistItems: [ITEM] };

test('a committed change survives a relaunch', async () => {
  const { repository, services } = await seedRepository(RECORDS);
  await repository.commit(toggleChecklistItem, ITEM);

  const relaunched = await openRepository(services);

  assert.deepEqual(relaunched.store.getState(), repository.store.getState());
});

test("a commit resolves to its operation's state and change set", async () => {
  const { repository } = await seedRepository(RECORDS);
  const previousState = repository.store.getState();
  const changes = [putRecord('notes', buildNote())];

  const result = await repository.commit(() => changes);

  assert.deepEqual(result, { previousState, changes });
});

test('an edit writes only the journal and the keys of its own case', async (context) => {
  const { repository, services } = await seedRepository(RECORDS);
  const multiSet = context.mock.method(services.keyValueStorage, 'multiSet');

  await repository.commit(toggleChecklistItem, ITEM);

  const writtenKeys = multiSet.mock.calls.flatMap((call) => call.arguments[0].map(([key]) => key));
  assert.deepEqual(writtenKeys, ['journal', 'checklistItems:case-1', 'cases:case-1', 'journal']);
});

test('every value except the metadata is longer than 1,024 characters', async () => {
  const { services } = await seedRepository(RECORDS);

  const shortEntries = [...services.keyValueStorage.valueByKey].filter(
    ([, value]) => value.length <= 1024,
  );

  assert.deepEqual(
    shortEntries.map(([key]) => key),
    ['metadata'],
  );
});

test("a change to a record sets its case's updatedAt", async () => {
  const { repository, services, listCollection } = await seedRepository(RECORDS);

  await repository.commit(toggleChecklistItem, ITEM);

  assert.equal(
    listCollection('cases')[0].updatedAt,
    services.clock.getCurrentInstant().toISOString(),
  );
});

test('concurrent commits each see the previous result', async () => {
  const { repository, listCollection } = await seedRepository(RECORDS);
  const addItem = (text) =>
    repository.commit(addChecklistItems, { caseId: 'case-1', texts: [text] });

  await Promise.all([addItem('Photos'), addItem('Passport')]);

  assert.deepEqual(
    listCollection('checklistItems').map(({ order }) => order),
    [0, 1, 2],
  );
});

test('a failed journal write leaves the state unchanged', async () => {
  const { repository, services, listCollection } = await seedRepository(RECORDS);
  services.keyValueStorage.setDiskFull(true);

  await assert.rejects(repository.commit(toggleChecklistItem, ITEM), {
    messageKey: 'errors.saveFailed',
  });

  assert.deepEqual(listCollection('checklistItems'), [ITEM]);
});

test('a record that fails its schema is rejected', async () => {
  const { repository } = await seedRepository(RECORDS);

  const result = repository.commit(addChecklistItems, { caseId: 'case-1', texts: [' '] });

  await assert.rejects(result, /Invalid fields in collection=checklistItems.*: text/);
});

test('a record of a missing case is rejected', async () => {
  const { repository } = await seedRepository();

  const result = repository.commit(() => [putRecord('notes', buildNote())]);

  await assert.rejects(result, { messageKey: 'errors.recordMissing' });
});

test('a value above 1 MB of UTF-8 is rejected', async () => {
  const [lastNote, ...notes] = buildLongNotes(35, 'case-1');
  const { repository } = await seedRepository({ ...RECORDS, notes });

  const result = repository.commit(saveNote, { ...lastNote, values: lastNote });

  await assert.rejects(result, { messageKey: 'errors.valueTooLarge' });
});

test('a change set above 1 MB survives a relaunch', async () => {
  const notes = [...buildLongNotes(30, 'case-1'), ...buildLongNotes(30, 'case-2')];
  const { repository, services } = await seedRepository({ ...RECORDS, notes });

  const relaunched = await openRepository(services);

  assert.deepEqual(relaunched.store.getState(), repository.store.getState());
});
