import mapValues from 'lodash/mapValues.js';
import * as v from 'valibot';
import { documentPathSchema } from '../documents/documentSchema.js';
import { applyChanges, putRecord } from '../storage/changeSet.js';
import { createEmptyState } from '../storage/collections.js';
import { listRecords } from '../storage/selectors.js';
import { readLatestSnapshot } from '../storage/snapshots.js';
import { mergeSources } from './mergeSources.js';
import { countIncompleteDocuments, repairFileReferences } from './repairFileReferences.js';
import { clearDanglingFields, recreateMissingCases } from './repairReferences.js';
import { repairLinkedReminders } from './repairReminders.js';
import { createDocumentsForFiles } from './unreferencedFiles.js';

// The order matters: a repair can remove a record, and the later ones resolve the references to it.
const REPAIRS = [
  repairFileReferences,
  repairLinkedReminders,
  recreateMissingCases,
  clearDanglingFields,
];

async function readDocumentFileSizes(files) {
  const paths = (await files.listPaths()).filter((path) => v.is(documentPathSchema, path));
  const readEntry = async (path) => [path, await files.getSize(files.getUri(path))];
  return new Map(await Promise.all(paths.map(readEntry)));
}

function getOutcome(hasLostRecords, snapshot) {
  if (!hasLostRecords) {
    return 'complete';
  }
  return snapshot ? 'fromSnapshot' : 'noSnapshot';
}

function countRecoveredRecords(partitions, snapshotIds) {
  const records = listRecords(partitions);
  return {
    recordCount: records.length,
    snapshotRecordCount: records.filter(({ id }) => snapshotIds.has(id)).length,
  };
}

/**
 * Returns `{ state, report }`: the most recent consistent state that the damaged `contents`, the
 * snapshots and the document files yield, and the facts that the user is told. Writes nothing.
 */
export async function rebuildState(contents, services, t) {
  const snapshot = await readLatestSnapshot(services);
  const { storedChanges, snapshotChanges, hasLostRecords } = mergeSources(contents, snapshot);
  const mergedState = applyChanges(createEmptyState(), [...snapshotChanges, ...storedChanges]);
  const context = {
    // A draft has the id of the record that it edits.
    snapshotIds: new Set(
      snapshotChanges.filter(({ collection }) => collection !== 'drafts').map(({ id }) => id),
    ),
    sizeByPath: await readDocumentFileSizes(services.files),
    timestamp: services.clock.getCurrentInstant().toISOString(),
    t,
  };

  let state = mergedState;
  for (const repair of REPAIRS) {
    state = applyChanges(state, repair(state, context));
  }
  const newDocuments = await createDocumentsForFiles(services, state, context);
  state = applyChanges(
    state,
    newDocuments.map((record) => putRecord('documents', record)),
  );

  const report = {
    outcome: getOutcome(hasLostRecords, snapshot),
    snapshotCreatedAt: snapshot?.createdAt ?? null,
    countsByCollection: mapValues(state, (partitions) =>
      countRecoveredRecords(partitions, context.snapshotIds),
    ),
    newCaseCount: listRecords(state.cases).length - listRecords(mergedState.cases).length,
    newDocumentCount: newDocuments.length,
    incompleteDocumentCount: countIncompleteDocuments(mergedState, context),
  };
  return { state, report };
}
