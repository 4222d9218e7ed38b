// A line is one entry of a template: `{ id, collection, text, fields }`, where `fields` are the
// initial fields of its record. No two lines share an `id`, even across templates.
import { normalizeSearchText } from '../search/textMatching.js';

const TEMPLATE_COLLECTIONS = ['milestones', 'checklistItems'];

export function listTemplateLines(template) {
  const milestoneLines = template.milestones.map(({ name, type }) => ({
    collection: 'milestones',
    text: name,
    fields: { name, type, state: 'planned' },
  }));
  const itemLines = template.checklistItems.map((text) => ({
    collection: 'checklistItems',
    text,
    fields: { text },
  }));
  return [...milestoneLines, ...itemLines].map((line, index) => ({
    id: `${template.id}:${index}`,
    ...line,
  }));
}

/** Texts that differ only in letter case, accents, spacing or punctuation have the same key. */
function getComparisonKey(text) {
  return normalizeSearchText(text).replaceAll(' ', '');
}

/** Returns the `lines` that are not yet among the `milestones` and `checklistItems` of a case. */
export function listMissingLines(lines, { milestones, checklistItems }) {
  const keysByCollection = {
    milestones: new Set(milestones.map(({ name }) => getComparisonKey(name))),
    checklistItems: new Set(checklistItems.map(({ text }) => getComparisonKey(text))),
  };
  return lines.filter(
    (line) => !keysByCollection[line.collection].has(getComparisonKey(line.text)),
  );
}

/** Returns `{ collection, lines }` for each collection that has any of `lines`. */
export function groupLinesByCollection(lines) {
  return TEMPLATE_COLLECTIONS.map((collection) => ({
    collection,
    lines: lines.filter((line) => line.collection === collection),
  })).filter((group) => group.lines.length > 0);
}

/** Formats `lines` as "6 milestones, 9 checklist items". */
export function formatLineCounts(lines, t) {
  return groupLinesByCollection(lines)
    .map((group) => t(`counts.${group.collection}`, { count: group.lines.length }))
    .join(', ');
}
