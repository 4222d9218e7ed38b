import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';
import { listAgendaEntries } from '../../../lib/agenda/agendaEntries.js';
import { selectTestVersion } from '../../../lib/civics/testSelection.js';
import { readStoredFile } from '../../../lib/documents/documentFiles.js';
import { listDocumentPaths } from '../../../lib/documents/documentPaths.js';
import { countPdfPages } from '../../../lib/documents/pdfParsing.js';
import { loadSample } from '../../../lib/sample/loadSample.js';
import { removeRecord } from '../../../lib/storage/changeSet.js';
import { assertNoDanglingReference } from '../../support/integrity.js';
import { seedRepository } from '../../support/repository.js';
import { listDocumentFiles, SAMPLE_COLLECTIONS, seedSample } from '../../support/sample.js';

// A Friday night, a Saturday, a Sunday, a Monday at midnight and a leap day.
const LOAD_DATE_TIMES = [
  '2027-01-08T23:59',
  '2027-03-13T02:30',
  '2027-11-07T12:00',
  '2027-12-27T00:00',
  '2028-02-29T09:00',
];

async function listEntriesAfterLoad(currentDateTime) {
  const { repository, services } = await seedRepository();
  services.clock.setDateTime(currentDateTime);
  await loadSample(repository, services);
  return listAgendaEntries(repository.store.getState(), { currentDateTime });
}

for (const collection of SAMPLE_COLLECTIONS) {
  test(`the sample has ${collection}, all marked as sample`, async () => {
    const { listCollection } = await seedSample();

    const flags = new Set(listCollection(collection).map((record) => record.isSample));

    assert.deepEqual([...flags], [true]);
  });
}

for (const dateTime of LOAD_DATE_TIMES) {
  test(`one entry is overdue after a load at ${dateTime}`, async () => {
    const entries = await listEntriesAfterLoad(dateTime);

    const overdueTitles = entries.filter((entry) => entry.isOverdue).map((entry) => entry.title);

    assert.deepEqual(overdueTitles, ['Pick up the translation']);
  });

  test(`no milestone falls on a weekend after a load at ${dateTime}`, async () => {
    const entries = await listEntriesAfterLoad(dateTime);

    assert.deepEqual(
      entries.filter(
        ({ collection, date }) => collection === 'milestones' && isWeekend(parseISO(date)),
      ),
      [],
    );
  });
}

test('every reference names a record of the sample', async () => {
  const { repository } = await seedSample();

  assertNoDanglingReference(repository.store.getState());
});

test('the stored files are those of the sample documents', async () => {
  const { services, listCollection } = await seedSample();

  const expectedPaths = listCollection('documents').flatMap(listDocumentPaths);

  assert.deepEqual(await listDocumentFiles(services), expectedPaths.sort());
});

test('the sample PDF has the page count of its record', async () => {
  const { services, listCollection } = await seedSample();
  const { filePath, pages } = listCollection('documents').find(
    ({ mime }) => mime === 'application/pdf',
  );

  assert.equal(await countPdfPages(await readStoredFile(services.files, filePath)), pages);
});

test('two concurrent loads store the sample once', async () => {
  const { repository, services, listCollection } = await seedRepository();

  await Promise.all([loadSample(repository, services), loadSample(repository, services)]);

  assert.equal(listCollection('cases').length, 3);
  assert.equal((await listDocumentFiles(services)).length, 7);
});

test('the sample loads again after the user deleted its records', async () => {
  const { repository, services, listCollection } = await seedSample();
  await repository.commit(() =>
    SAMPLE_COLLECTIONS.flatMap((collection) =>
      listCollection(collection).map((record) => removeRecord(collection, record)),
    ),
  );

  await loadSample(repository, services);

  assert.equal(listCollection('cases').length, 3);
});

test('a failed commit leaves no sample file', async () => {
  const { repository, services } = await seedRepository();
  services.keyValueStorage.setDiskFull(true);

  await assert.rejects(loadSample(repository, services), { messageKey: 'errors.saveFailed' });

  assert.deepEqual(await listDocumentFiles(services), []);
});

test('a failed file write leaves no record or file', async (context) => {
  const { repository, services, listCollection } = await seedRepository();
  const failingCallIndex = 3;
  const { mock } = context.mock.method(services.files, 'writeFile');
  mock.mockImplementationOnce(() => Promise.reject(new Error('EIO')), failingCallIndex);

  await assert.rejects(loadSample(repository, services), { messageKey: 'errors.saveFailed' });

  assert.deepEqual(SAMPLE_COLLECTIONS.flatMap(listCollection), []);
  assert.deepEqual(await listDocumentFiles(services), []);
});

test('low storage is named as the cause', async () => {
  const { repository, services } = await seedRepository();
  services.files.setFreeBytes(1_000_000);

  await assert.rejects(loadSample(repository, services), { messageKey: 'errors.lowStorage' });
});

test('the sample adds no civics progress', async () => {
  const { listCollection } = await seedSample();

  assert.deepEqual(['civicsSettings', 'memoryStates', 'quizResults'].flatMap(listCollection), []);
});

test('the sample keeps the civics test version of a learner without a case', async () => {
  const { repository, services } = await seedRepository();
  const expectedVersion = selectTestVersion(repository.store.getState());

  await loadSample(repository, services);

  assert.equal(selectTestVersion(repository.store.getState()), expectedVersion);
});
