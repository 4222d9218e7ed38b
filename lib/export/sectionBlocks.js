import sortBy from 'lodash/sortBy.js';
import { sortChecklistItems } from '../checklists/checklistLists.js';
import { splitDateTime } from '../dates/calendarDates.js';
import { formatCalendarDate, formatClockTime } from '../dates/dateText.js';
import { sortDocuments } from '../documents/documentLists.js';
import { listTimelineRows } from '../milestones/milestoneLists.js';
import { sortNotes } from '../notes/noteLists.js';
import { getCurrentOccurrence } from '../reminders/recurrence.js';
import { joinDetails } from '../text/joinDetails.js';
import { canAttachDocuments, SECTION_COLLECTIONS } from './exportOptions.js';
import { excludeSamples } from './exportSubjects.js';

function listMilestoneRows(milestones, { t, today }) {
  return listTimelineRows(milestones, today).map(({ milestone }) => ({
    label: milestone.date ? formatCalendarDate(milestone.date) : t('milestones.noDate'),
    text: milestone.name,
    details: joinDetails([
      milestone.type !== 'step' && t(`agenda.types.${milestone.type}`),
      milestone.startTime && formatClockTime(milestone.startTime),
      milestone.location,
    ]),
    status: t(`milestones.states.${milestone.state}`),
  }));
}

function listChecklistRows(items, { t }) {
  return sortChecklistItems(items).map(({ text, done, dueDate }) => ({
    label: t(done ? 'common.done' : 'export.rows.open'),
    text,
    status: dueDate && t('checklists.due.scheduled', { date: formatCalendarDate(dueDate) }),
  }));
}

function getAttachmentFields(documentRecord, { t, options }) {
  if (!canAttachDocuments(options) || !options.attachesDocuments) {
    return {};
  }
  const isLocked = documentRecord.pages === null;
  return isLocked ? { status: t('export.rows.locked') } : { attachment: documentRecord };
}

function listDocumentRows(documents, context) {
  const { t } = context;
  return sortDocuments(documents).map((documentRecord) => {
    const { type, name, pages, expiryDate, isArchived } = documentRecord;
    return {
      label: t(`documents.types.${type}`),
      text: name,
      details: joinDetails([
        pages && t('documents.pageCount', { count: pages }),
        expiryDate && t('export.rows.expiryDate', { date: formatCalendarDate(expiryDate) }),
        isArchived && t('documents.expiry.archived'),
      ]),
      ...getAttachmentFields(documentRecord, context),
    };
  });
}

/** A linked reminder is omitted, since it repeats the title and date of its record. */
function listReminderRows(reminders, { t, currentDateTime }) {
  const entries = reminders
    .filter((reminder) => reminder.linkedRecord === null)
    .map((reminder) => ({ reminder, occurrence: getCurrentOccurrence(reminder, currentDateTime) }));
  return sortBy(entries, 'occurrence').map(({ reminder, occurrence }) => {
    const { date, time } = splitDateTime(occurrence);
    const repeatText = reminder.repeat !== 'none' && t(`reminders.repeats.${reminder.repeat}`);
    return {
      label: formatCalendarDate(date),
      text: reminder.title,
      details: joinDetails([formatClockTime(time), repeatText]),
      status: reminder.done ? t('common.done') : null,
    };
  });
}

function listPrepCardRows(cards, { t }) {
  return cards.map(({ question, answer }, index) => ({
    label: t('export.rows.question', { number: index + 1 }),
    text: question,
    details: answer,
  }));
}

function listNoteRows(notes, { t, summary }) {
  const summaryRows = summary === '' ? [] : [{ label: t('export.rows.summary'), text: summary }];
  const noteRows = sortNotes(notes).map(({ date, text, type }) => ({
    label: formatCalendarDate(date),
    text,
    status: t(`notes.types.${type}`),
  }));
  return [...summaryRows, ...noteRows];
}

const ROW_LISTER_BY_COLLECTION = {
  milestones: listMilestoneRows,
  checklistItems: listChecklistRows,
  documents: listDocumentRows,
  reminders: listReminderRows,
  prepCards: listPrepCardRows,
  notes: listNoteRows,
};

/**
 * Returns a heading and rows for each included section that is not empty. `owner` is a case or a
 * profile, and `listOwnRecords(collection)` returns its records.
 */
export function listSectionBlocks(owner, listOwnRecords, context) {
  const { t, options } = context;
  const collections = SECTION_COLLECTIONS.filter((name) => options.collections.includes(name));
  return collections.flatMap((collection) => {
    const listRows = ROW_LISTER_BY_COLLECTION[collection];
    const records = excludeSamples(listOwnRecords(collection));
    const rows = listRows(records, { ...context, summary: owner.notes });
    const heading = { type: 'heading', text: t(`export.sections.${collection}`) };
    return rows.length === 0 ? [] : [heading, ...rows.map((row) => ({ type: 'row', ...row }))];
  });
}
