import assert from 'node:assert/strict';
import { test } from 'node:test';
import { saveNoteDraft } from '../../../lib/notes/noteDrafts.js';
import { deleteNote, saveNote, setNotePinned } from '../../../lib/notes/noteOperations.js';
import { getNoteValues } from '../../../lib/notes/noteSchema.js';
import { buildCase, buildNote } from '../../support/records.js';
import { seedRepository } from '../../support/repository.js';

const reference = { id: 'note-1', caseId: 'case-1' };
const savedValues = getNoteValues(buildNote());

/** `writeDraft(text)` commits as a form does that opened on the first of `notes`, or on a new note. */
async function seedCase(notes = []) {
  const { repository, listCollection } = await seedRepository({ cases: [buildCase()], notes });
  const [baseNote] = listCollection('notes');
  const writeDraft = (text) =>
    repository.commit(saveNoteDraft, { ...reference, baseNote, values: { ...savedValues, text } });
  return { commit: repository.commit, listCollection, writeDraft };
}

test('a draft keeps text above the length limit, untrimmed', async () => {
  const { listCollection, writeDraft } = await seedCase();
  const text = 'word '.repeat(3000);

  await writeDraft(text);

  assert.equal(listCollection('drafts')[0].text, text);
});

test('a draft does not change when its case was last updated', async () => {
  const { listCollection, writeDraft } = await seedCase();

  await writeDraft('Half');

  assert.deepEqual(listCollection('cases'), [buildCase()]);
});

test('clearing the text of a new note deletes its draft', async () => {
  const { listCollection, writeDraft } = await seedCase();
  await writeDraft('Half');

  await writeDraft(' ');

  assert.deepEqual(listCollection('drafts'), []);
});

test('reverting an edit deletes its draft', async () => {
  const { listCollection, writeDraft } = await seedCase([buildNote()]);
  await writeDraft('Half');

  await writeDraft(savedValues.text);

  assert.deepEqual(listCollection('drafts'), []);
});

for (const [description, notes] of Object.entries({ new: [], edited: [buildNote()] })) {
  test(`a late draft write after saving the ${description} note stores nothing`, async () => {
    const { commit, listCollection, writeDraft } = await seedCase(notes);
    await writeDraft('Half');
    await commit(saveNote, { ...reference, values: savedValues });

    await writeDraft('Half a sentence');

    assert.deepEqual(listCollection('drafts'), []);
  });
}

test('a late draft write after deleting the note stores nothing', async () => {
  const { commit, listCollection, writeDraft } = await seedCase([buildNote()]);
  await writeDraft('Half');
  await commit(deleteNote, reference);

  await writeDraft('Half a sentence');

  assert.deepEqual(listCollection('drafts'), []);
});

test('pinning a note pins its draft', async () => {
  const { commit, listCollection, writeDraft } = await seedCase([buildNote()]);
  await writeDraft('Half');

  await commit(setNotePinned, { ...reference, isPinned: true });

  assert.equal(listCollection('drafts')[0].isPinned, true);
});
