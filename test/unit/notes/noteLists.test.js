import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sortNotes } from '../../../lib/notes/noteLists.js';
import { buildNote } from '../../support/records.js';

const note = buildNote({ date: '2027-01-05' });

test('a backdated note sorts after a later one', () => {
  const backdatedNote = buildNote({ id: 'note-2', date: '2026-11-20' });

  assert.deepEqual(sortNotes([note, backdatedNote]), [note, backdatedNote]);
});

test('a pinned note sorts before a later one', () => {
  const pinnedNote = buildNote({ id: 'note-2', date: '2026-11-20', isPinned: true });

  assert.deepEqual(sortNotes([note, pinnedNote]), [pinnedNote, note]);
});

test('the last note added sorts first within its date', () => {
  const addedNote = buildNote({ id: 'note-2', date: note.date });

  assert.deepEqual(sortNotes([note, addedNote]), [addedNote, note]);
});
