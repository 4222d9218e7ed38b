// The agenda has one entry for a repeating reminder. The calendar shows its other occurrences too.
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import { sortEntries } from '../agenda/agendaEntries.js';
import { getEntryTone } from '../agenda/entryAppearance.js';
import {
  addCalendarDays,
  getEndOfDay,
  getStartOfMonth,
  splitDateTime,
} from '../dates/calendarDates.js';
import { listOccurrences } from '../reminders/recurrence.js';

const MAX_MONTH_OCCURRENCE_COUNTS = { weekly: 5, monthly: 1 };

function isRepeating({ type, isDone, reminder }) {
  return type === 'reminder' && !isDone && reminder.repeat !== 'none';
}

function createOccurrenceEntry(entry, occurrence) {
  const { completedThrough } = entry.reminder;
  return {
    ...entry,
    ...splitDateTime(occurrence),
    occurrence,
    isDone: completedThrough !== null && occurrence <= completedThrough,
    isOverdue: false,
    snoozedUntil: null,
  };
}

/** Returns the entries and occurrences of the month that starts on `monthStartDate`. */
export function listMonthEntries(entries, monthStartDate) {
  const afterDateTime = getEndOfDay(addCalendarDays(monthStartDate, -1));
  const occurrenceEntries = entries.filter(isRepeating).flatMap((entry) => {
    const maxCount = MAX_MONTH_OCCURRENCE_COUNTS[entry.reminder.repeat];
    return listOccurrences(entry.reminder, { afterDateTime, maxCount })
      .map((occurrence) => createOccurrenceEntry(entry, occurrence))
      .filter(({ occurrence, date }) => occurrence !== entry.occurrence && date !== entry.date);
  });
  const isInMonth = ({ date }) => getStartOfMonth(date) === monthStartDate;
  return sortEntries([...entries, ...occurrenceEntries].filter(isInMonth));
}

/** Returns the open entries later than `date`, with one occurrence of each repeating reminder. */
export function listEntriesAfter(entries, date) {
  const range = { afterDateTime: getEndOfDay(date), maxCount: 1 };
  const nextEntries = entries.map((entry) =>
    isRepeating(entry) && entry.date <= date
      ? createOccurrenceEntry(entry, listOccurrences(entry.reminder, range)[0])
      : entry,
  );
  return sortEntries(nextEntries.filter((entry) => !entry.isDone && entry.date > date));
}

/** Returns `{ entryCount, tones }` by date, with each tone once. */
export function summarizeDays(entries) {
  return mapValues(groupBy(entries, 'date'), (dayEntries) => ({
    entryCount: dayEntries.length,
    tones: [...new Set(dayEntries.map(getEntryTone))],
  }));
}
