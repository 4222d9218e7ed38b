import assert from 'node:assert/strict';
import { deleteCase } from '../../../lib/cases/caseOperations.js';
import { toggleChecklistItem } from '../../../lib/checklists/checklistOperations.js';
import { captureIntoDraft } from '../../../lib/scans/capture.js';
import { saveDraftAsDocument } from '../../../lib/scans/draftEditing.js';
import { createDraft, listScanDrafts } from '../../../lib/scans/scanDrafts.js';
import { putRecord } from '../../../lib/storage/changeSet.js';
import { FAMILY_RECORDS } from '../../support/familyRecords.js';
import {
  launchProcess,
  seedProcess,
  testAtomicity,
  testEveryFault,
} from '../../support/faultSweep.js';
import { assertHealthyLaunch } from '../../support/integrity.js';
import { buildLongNotes } from '../../support/records.js';
import { createPhotos, createTryCommit } from '../../support/scans.js';

const seedFamily = (device) => seedProcess(device, FAMILY_RECORDS);

function captureTwoPages({ repository, services }) {
  const draft = createDraft({ id: 'scan-1', caseId: 'case-1', checklistItemId: 'item-1' });
  services.pickers.queueSelection(createPhotos(2));
  return captureIntoDraft(services, repository, { draft, source: 'photos' });
}

testAtomicity('toggling a checklist item', {
  setUp: seedFamily,
  run: ({ repository }) =>
    repository.commit(toggleChecklistItem, { id: 'item-1', caseId: 'case-1' }),
});

testAtomicity('deleting a case', {
  setUp: seedFamily,
  run: ({ repository }) => repository.commit(deleteCase, { id: 'case-1' }),
});

testAtomicity('saving a scan', {
  async setUp(device) {
    const context = await seedFamily(device);
    await captureTwoPages(context);
    return context;
  },

  async run({ repository, services }) {
    const [draft] = listScanDrafts(repository.store.getState());
    const details = { name: 'Birth certificate', type: 'certificate', caseId: 'case-2' };

    assert.ok(await saveDraftAsDocument(services, createTryCommit(repository), { draft, details }));
  },
});

testAtomicity('a commit whose journal is a file', {
  setUp: seedFamily,

  run({ repository }) {
    const notes = [...buildLongNotes(18, 'case-1'), ...buildLongNotes(18, 'case-2')];
    return repository.commit(() => notes.map((note) => putRecord('notes', note)));
  },
});

testEveryFault(
  'capturing two pages keeps both or neither',
  { setUp: seedFamily, run: captureTwoPages },
  async ({ device }) => {
    const { repository, services } = await launchProcess(device);

    await assertHealthyLaunch(repository, services);
    const pages = listScanDrafts(repository.store.getState()).flatMap((draft) => draft.pages);
    assert.ok([0, 2].includes(pages.length));
  },
);
