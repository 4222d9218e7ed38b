// A snapshot is a copy of the whole state in the app's files, which are independent of AsyncStorage.
import isEqual from 'lodash/isEqual.js';
import orderBy from 'lodash/orderBy.js';
import * as v from 'valibot';
import { timestampSchema } from './fieldSchemas.js';
import { isStateEmpty } from './selectors.js';
import { FORMAT_VERSION, stateSchema } from './storageFormat.js';
import { readJsonFile } from './storedJson.js';

const SNAPSHOT_PATH_PREFIX = 'snapshots/';
const MAX_SNAPSHOT_COUNT = 2;

const snapshotSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  createdAt: timestampSchema,
  state: stateSchema,
});

// File names start with a sequence number, not a time, because the clock can be set back.
function getSequenceNumber(path) {
  return Number.parseInt(path.slice(SNAPSHOT_PATH_PREFIX.length), 10);
}

/** Returns the newest path first. */
async function listSnapshotPaths(files) {
  const paths = (await files.listPaths()).filter((path) => path.startsWith(SNAPSHOT_PATH_PREFIX));
  return orderBy(paths, getSequenceNumber, 'desc');
}

/** Returns the newest usable snapshot as `{ createdAt, state }`, or null. */
export async function readLatestSnapshot({ files, logger }) {
  for (const path of await listSnapshotPaths(files)) {
    const readSnapshot = () => readJsonFile(files, path, snapshotSchema);
    // Skipping a snapshot loses records, so a file counts as unreadable only after two failures.
    const snapshot = await readSnapshot().catch(readSnapshot).catch(logger.logError);
    if (snapshot) {
      return snapshot;
    }
  }
  return null;
}

export async function deleteSnapshots(files, { keptCount = 0 } = {}) {
  for (const path of (await listSnapshotPaths(files)).slice(keptCount)) {
    await files.deleteFile(path);
  }
}

async function writeSnapshot({ clock, crypto, files }, state) {
  const [latestPath] = await listSnapshotPaths(files);
  const sequenceNumber = latestPath ? getSequenceNumber(latestPath) + 1 : 1;
  const createdAt = clock.getCurrentInstant().toISOString();
  await files.writeFile(
    `${SNAPSHOT_PATH_PREFIX}${sequenceNumber}-${crypto.createId()}.json`,
    JSON.stringify({ formatVersion: FORMAT_VERSION, createdAt, state }),
  );
  await deleteSnapshots(files, { keptCount: MAX_SNAPSHOT_COUNT });
}

/** Writes a snapshot whenever the app is in the background with changes that no snapshot holds. */
export function startSnapshots(repository, services) {
  const { appState, logger } = services;
  let snapshotState;

  async function writeSnapshotIfChanged() {
    const state = repository.store.getState();
    // The previous process may have ended before it could write its changes to a snapshot.
    snapshotState ??= (await readLatestSnapshot(services))?.state;
    // A failed `deleteAllData` can remove the snapshots and leave the records.
    const hasSnapshot = (await listSnapshotPaths(services.files)).length > 0;
    const isSnapshotCurrent = hasSnapshot && isEqual(state, snapshotState);
    if (!isSnapshotCurrent && !isStateEmpty(state)) {
      await writeSnapshot(services, state);
    }
    snapshotState = state;
  }

  function enqueueSnapshot() {
    if (appState.getStatus() === 'background') {
      repository.runExclusiveTask(writeSnapshotIfChanged).catch(logger.logError);
    }
  }

  appState.subscribeToStatus(enqueueSnapshot);
  // An open note is saved just after the app enters the background.
  repository.subscribeToCommits(enqueueSnapshot);
}
