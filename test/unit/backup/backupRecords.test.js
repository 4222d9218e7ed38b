import assert from 'node:assert/strict';
import { test } from 'node:test';
import difference from 'lodash/difference.js';
import { BACKUP_COLLECTIONS } from '../../../lib/backup/backupRecords.js';
import { COLLECTION_NAMES } from '../../../lib/storage/collections.js';
import { backUpDevice, createBackupBytes, restoreOnNewDevice } from '../../support/backups.js';
import {
  buildCase,
  buildChecklistItem,
  buildDocument,
  buildProfile,
} from '../../support/records.js';
import { seedSample } from '../../support/sample.js';

const SAMPLE_CASE = buildCase({ id: 'sample-case', isSample: true });

async function restoreRecords(records) {
  return restoreOnNewDevice(await createBackupBytes(records));
}

test('every collection but the rules feed cache is backed up', () => {
  assert.deepEqual(difference(COLLECTION_NAMES, BACKUP_COLLECTIONS), ['rulesFeedCache']);
});

test('no record or file of the sample is backed up', async () => {
  const source = await seedSample();

  const { services, listCollection } = await restoreOnNewDevice(await backUpDevice(source));

  assert.deepEqual(
    COLLECTION_NAMES.filter((name) => listCollection(name).length > 0),
    ['settings'],
  );
  assert.deepEqual(await services.files.listPaths(), []);
});

test('a backup made with the sample loaded has sampleLoaded=false', async () => {
  const bytes = await backUpDevice(await seedSample());

  const { listCollection } = await restoreOnNewDevice(bytes);

  assert.equal(listCollection('settings')[0].sampleLoaded, false);
});

test('a document that the user added to a sample case is backed up without a case', async () => {
  const documents = [buildDocument({ caseId: SAMPLE_CASE.id })];

  const { services, listCollection } = await restoreRecords({ cases: [SAMPLE_CASE], documents });

  const [{ caseId, isSample, filePath }] = listCollection('documents');
  assert.deepEqual({ caseId, isSample }, { caseId: null, isSample: false });
  assert.deepEqual(await services.files.listPaths(), [filePath]);
});

test('a real case of a sample profile is backed up without the profile', async () => {
  const profile = buildProfile({ id: 'sample-profile', isSample: true });

  const { listCollection } = await restoreRecords({
    profiles: [profile],
    cases: [buildCase({ profileId: profile.id })],
  });

  assert.deepEqual(listCollection('cases'), [buildCase({ profileId: null })]);
});

test('a real item that links to a sample document is backed up without the link', async () => {
  const sampleDocument = buildDocument({ id: 'sample-document', caseId: null, isSample: true });

  const { listCollection } = await restoreRecords({
    cases: [buildCase()],
    documents: [sampleDocument],
    checklistItems: [buildChecklistItem({ documentId: sampleDocument.id })],
  });

  assert.deepEqual(listCollection('checklistItems'), [buildChecklistItem({ documentId: null })]);
});
