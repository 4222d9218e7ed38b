import { sortChecklistItems } from '../../lib/checklists/checklistLists.js';
import { buildCase, buildChecklistItem } from './records.js';
import { renderApp } from './renderApp.js';
import { readStoredRecords } from './repository.js';

/** Builds the items `item-1`, `item-2` and so on. Each of `entries` is a text or an object of fields. */
export function buildChecklist(entries) {
  return entries.map((entry, order) =>
    buildChecklistItem({
      id: `item-${order + 1}`,
      order,
      ...(typeof entry === 'string' ? { text: entry } : entry),
    }),
  );
}

/** Opens the checklist of `case-1`. See `buildChecklist` for `entries`. */
export function renderChecklist(entries = [], otherRecords = {}) {
  return renderApp({
    url: '/cases/case-1/checklist',
    records: { cases: [buildCase()], checklistItems: buildChecklist(entries), ...otherRecords },
  });
}

export function readStoredItemTexts(services) {
  return sortChecklistItems(readStoredRecords(services, 'checklistItems')).map(({ text }) => text);
}
