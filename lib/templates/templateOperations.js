import { putRecord } from '../storage/changeSet.js';
import { getNextOrder, selectRecords } from '../storage/selectors.js';
import { groupLinesByCollection, listMissingLines } from './templateLines.js';

/**
 * Appends an undated record for each of `lines` that the case does not have yet. `caseRecord` is
 * stored already, or in the same change set.
 */
export function addTemplateLines(state, { caseRecord, lines }, { createId }) {
  const { id: caseId, isSample } = caseRecord;
  const recordsByCollection = {
    milestones: selectRecords(state, 'milestones', caseId),
    checklistItems: selectRecords(state, 'checklistItems', caseId),
  };
  const missingLines = listMissingLines(lines, recordsByCollection);

  return groupLinesByCollection(missingLines).flatMap((group) => {
    const firstOrder = getNextOrder(recordsByCollection[group.collection]);
    return group.lines.map(({ collection, fields }, index) =>
      putRecord(collection, {
        ...fields,
        id: createId(),
        caseId,
        order: firstOrder + index,
        isSample,
      }),
    );
  });
}
