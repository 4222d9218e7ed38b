import { applyCaseToStep } from '../cases/filingSteps.js';
import { putRecord } from '../storage/changeSet.js';
import { getNextOrder, selectRecords } from '../storage/selectors.js';
import { groupLinesByCollection, listMissingLines } from './templateLines.js';

function getInitialFields({ collection, fields }, caseRecord) {
  return collection === 'milestones' ? applyCaseToStep(fields, caseRecord) : fields;
}

/**
 * Appends a record for each of `lines` that the case does not have yet. `caseRecord` is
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
    return group.lines.map((line, index) =>
      putRecord(line.collection, {
        ...getInitialFields(line, caseRecord),
        id: createId(),
        caseId,
        order: firstOrder + index,
        isSample,
      }),
    );
  });
}
