import assert from 'node:assert/strict';
import { test } from 'node:test';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import { getMeta } from 'unpdf';
import * as v from 'valibot';
import { SECTION_COLLECTIONS } from '../../../lib/export/exportOptions.js';
import {
  CASE_CONTENT_COLLECTIONS,
  SCHEMA_BY_COLLECTION,
} from '../../../lib/storage/collections.js';
import { exportPdf, seedModel } from '../../support/exports.js';
import {
  buildCase,
  buildChecklistItem,
  buildDocument,
  buildMilestone,
  buildNote,
  buildPrepCard,
  buildProfile,
  buildReminder,
} from '../../support/records.js';
import { seedRepository } from '../../support/repository.js';

const IDENTIFIERS_TEXT = 'IOE0912345678 A208765432 536-90-4399 03/04/1952';
// The part of each identifier that masking removes.
const HIDDEN_PARTS = ['091234', '208765', '536-90', '03/04', '03-04-1952', 'Mar 4, 1952'];

const RECORD_BY_COLLECTION = {
  profiles: buildProfile({ aNumber: 'A208765432', dob: '1952-03-04' }),
  cases: buildCase({
    profileId: 'profile-1',
    receiptNumber: 'IOE0912345678',
    referenceNumber: 'CDJ2027123456',
  }),
  milestones: buildMilestone({ type: 'appointment' }),
  checklistItems: buildChecklistItem(),
  documents: buildDocument(),
  reminders: buildReminder(),
  notes: buildNote(),
  prepCards: buildPrepCard(),
};

/** Sets every field of `record` whose schema accepts free text to `IDENTIFIERS_TEXT`. */
function fillTextFields(record, collection) {
  return mapValues(record, (value, fieldName) => {
    const isTextField = v.is(SCHEMA_BY_COLLECTION[collection], {
      ...record,
      [fieldName]: IDENTIFIERS_TEXT,
    });
    return isTextField ? IDENTIFIERS_TEXT : value;
  });
}

/** Returns the printed HTML and the PDF's text, metadata and file name as one string. */
async function exportIdentifiers(options) {
  const records = mapValues(RECORD_BY_COLLECTION, (record, collection) => [
    fillTextFields(record, collection),
  ]);
  // A stored reference number is masked wherever it occurs, so it must differ from the other fields.
  records.cases[0].referenceNumber += ' CDJ2027123456';
  const seeded = await seedRepository(records);
  const { fileName, bytes, pageTexts } = await exportPdf(seeded, {
    collections: SECTION_COLLECTIONS,
    ...options,
  });
  const { info } = await getMeta(bytes);
  return JSON.stringify([
    seeded.services.printing.printedDocuments,
    pageTexts,
    omit(info, ['CreationDate', 'ModDate']),
    fileName,
  ]);
}

function listVisibleParts(output) {
  return HIDDEN_PARTS.filter((part) => output.includes(part));
}

test('the fixture has a record of every collection that a profile or a case can hold', () => {
  assert.deepEqual(Object.keys(RECORD_BY_COLLECTION), [
    'profiles',
    'cases',
    ...CASE_CONTENT_COLLECTIONS,
  ]);
});

for (const subjectId of ['case-1', 'profile-1']) {
  test(`a masked export of ${subjectId} has no identifier from any text field`, async () => {
    assert.deepEqual(listVisibleParts(await exportIdentifiers({ subjectId })), []);
  });
}

test('an unmasked export has every identifier', async () => {
  assert.deepEqual(listVisibleParts(await exportIdentifiers({ isMasked: false })), HIDDEN_PARTS);
});

test('masked fields keep their last digits and the year of birth', async () => {
  const { blocks } = await seedModel(mapValues(RECORD_BY_COLLECTION, (record) => [record]));

  assert.deepEqual(
    blocks.filter(({ type }) => type === 'field').map(({ text }) => text),
    ['Filed', 'IOE******5678', '*********3456', 'Ana Silva', 'A******432', '1952'],
  );
});

test('the date of birth of a relative outside the export is masked', async () => {
  const { title } = await seedModel({
    profiles: [buildProfile({ dob: '2019-08-21' })],
    cases: [buildCase({ title: 'Leo, born 8/21/2019' })],
  });

  assert.equal(title, 'Case summary - Leo, born 2019');
});
