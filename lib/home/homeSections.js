import { groupEntries } from '../agenda/agendaGroups.js';

const IMPORTANT_TYPES = ['deadline', 'interview', 'appointment', 'document'];

/** A step is important when it has a reminder, as the opening of a filing window does. */
function isImportant({ type, reminder }) {
  return type === 'step' ? reminder !== undefined : IMPORTANT_TYPES.includes(type);
}

/** Distributes agenda `entries` over the sections of Home, each to one section at most. */
export function groupHomeEntries(entries, today) {
  const { overdue, upcoming } = groupEntries(entries, today);
  const nextEntry = upcoming.find(isImportant) ?? upcoming.find(({ type }) => type === 'step');
  const listRemainingEntries = (collection) =>
    upcoming.filter((entry) => entry.collection === collection && entry !== nextEntry);

  return {
    // Home shows only the first rows, and old entries must not hide one that was just missed.
    overdue: overdue.toReversed(),
    nextEntry,
    reminders: listRemainingEntries('reminders'),
    milestones: listRemainingEntries('milestones'),
    documents: listRemainingEntries('documents'),
  };
}
