// In family.json, a `...Key` field names another entry by its `key`. An `...Offset` field counts
// business days from today, so that no appointment falls on a weekend.
import { addBusinessDays } from 'date-fns/addBusinessDays';
import { parseISO } from 'date-fns/parseISO';
import family from '../../assets/sample/family.json' with { type: 'json' };
import { joinDateTime, toLocalDate } from '../dates/calendarDates.js';
import { EXPIRY_OFFSET_DAYS } from '../documents/expiry.js';
import { getPdfFields, getScanFields } from '../documents/fileFields.js';
import { getDefaultOffsetDays } from '../milestones/milestoneDefaults.js';
import { putDatedRecord } from '../reminders/linkedReminders.js';
import { updateSettings } from '../settings/settings.js';
import { putRecord } from '../storage/changeSet.js';

export const SAMPLE_FILE_NAMES = family.documents.flatMap((entry) => entry.fileNames);

/** Returns the functions that turn keys and offsets into the values of one load. */
function createResolver({ createId, currentDateTime }) {
  // Keeps the ids apart from those of records that the user kept from an earlier load.
  const loadId = createId();
  const getId = (key) => (key === undefined ? null : `${key}-${loadId}`);
  const getInstant = (offset) => addBusinessDays(parseISO(currentDateTime), offset);

  return {
    getDate: (offset) => (offset === undefined ? null : toLocalDate(getInstant(offset))),
    getTimestamp: (offset) => getInstant(offset).toISOString(),
    // The schema of each collection drops the fields that it does not have.
    createRecord: (entry, fields) => ({
      ...entry,
      id: getId(entry.key ?? createId()),
      caseId: getId(entry.caseKey),
      profileId: getId(entry.profileKey),
      documentId: getId(entry.documentKey),
      isSample: true,
      ...fields,
    }),
  };
}

function getFileFields({ fileNames, pages: pageCount }, storedFileByName) {
  const storedFiles = fileNames.map((fileName) => storedFileByName[fileName]);
  const [firstFile] = storedFiles;
  return firstFile.path.endsWith('.pdf')
    ? getPdfFields({ ...firstFile, pageCount })
    : getScanFields(storedFiles, firstFile.path);
}

function putDocument(state, { entry, resolver, storedFileByName }, context) {
  const record = resolver.createRecord(entry, {
    ...getFileFields(entry, storedFileByName),
    expiryDate: resolver.getDate(entry.expiryOffset),
    createdAt: resolver.getTimestamp(entry.createdOffset),
  });
  const notificationOffsetDays = EXPIRY_OFFSET_DAYS;
  return putDatedRecord(state, { type: 'document', record, notificationOffsetDays }, context);
}

function putCase(state, { entry: caseEntry, resolver }, context) {
  const { createRecord, getDate, getTimestamp } = resolver;
  const caseRecord = createRecord(caseEntry, {
    notes: caseEntry.summary,
    priorityDate: getDate(caseEntry.priorityOffset),
    filedDate: getDate(caseEntry.filedOffset),
    createdAt: getTimestamp(caseEntry.filedOffset),
    updatedAt: getTimestamp(caseEntry.updatedOffset),
  });
  const caseId = caseRecord.id;

  function putMilestone(entry, order) {
    const record = createRecord(entry, { caseId, order, date: getDate(entry.dateOffset) });
    const notificationOffsetDays = getDefaultOffsetDays(entry.type);
    return putDatedRecord(state, { type: 'milestone', record, notificationOffsetDays }, context);
  }

  function putContent(collection, getFields) {
    return caseEntry[collection].map((entry, index) =>
      putRecord(collection, createRecord(entry, { caseId, ...getFields?.(entry, index) })),
    );
  }

  return [
    putRecord('cases', caseRecord),
    ...caseEntry.milestones.flatMap(putMilestone),
    ...putContent('checklistItems', ({ dueOffset }, order) => ({
      order,
      dueDate: getDate(dueOffset),
    })),
    ...putContent('reminders', ({ dateOffset, time }) => ({
      fireAt: joinDateTime(getDate(dateOffset), time),
    })),
    ...putContent('notes', ({ dateOffset }) => ({ date: getDate(dateOffset) })),
    ...putContent('prepCards'),
  ];
}

/**
 * Adds the sample family. `storedFileByName` has `{ path, sizeBytes }` for each of
 * `SAMPLE_FILE_NAMES`, and the optional `settings` values are stored in the same change set.
 */
export function addSample(state, { storedFileByName, settings }, context) {
  const resolver = createResolver(context);
  return [
    ...family.profiles.map((entry) => putRecord('profiles', resolver.createRecord(entry))),
    ...family.cases.flatMap((entry) => putCase(state, { entry, resolver }, context)),
    ...family.documents.flatMap((entry) =>
      putDocument(state, { entry, resolver, storedFileByName }, context),
    ),
    ...updateSettings(state, { ...settings, sampleLoaded: true }),
  ];
}
