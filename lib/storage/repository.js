import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { toLocalDateTime } from '../dates/calendarDates.js';
import { UserFacingError } from '../errors/UserFacingError.js';
import { applyChanges } from './changeSet.js';
import { createEmptyState } from './collections.js';
import { applyJournal, writeJournal } from './journal.js';
import { prepareChanges } from './prepareChanges.js';
import { getLoadFailureStatus, resolveStoredState } from './resolveStoredState.js';
import { readStoredContents } from './storedContents.js';
import { planCommit } from './writePlan.js';

function createOperationContext({ clock, crypto }) {
  const instant = clock.getCurrentInstant();
  return {
    timestamp: instant.toISOString(),
    currentDateTime: toLocalDateTime(instant),
    createId: crypto.createId,
  };
}

/** Creates the only reader and writer of stored records. */
export function createRepository(services) {
  const store = createStore(createEmptyState);
  const statusStore = createStore(() => 'loading');
  const commitListeners = new Set();
  const enqueueTask = pLimit(1);
  let keyCount = 0;
  let pendingPlan = null;
  let unresolvedContents = null;

  async function applyPendingPlan() {
    if (pendingPlan !== null) {
      await applyJournal(services, pendingPlan);
      pendingPlan = null;
    }
  }

  // The journal already holds the changes, so after a failure the next commit or launch retries.
  function applyPendingPlanOrDefer() {
    return applyPendingPlan().catch(services.logger.logError);
  }

  async function loadRecords() {
    // `prepareStorage` can fail on a full disk, where the records must still load.
    await services.files.prepareStorage().catch(services.logger.logError);
    try {
      unresolvedContents = await readStoredContents(services);
      const stored = await resolveStoredState(unresolvedContents, services.files);
      unresolvedContents = null;
      ({ keyCount, pendingPlan } = stored);
      store.setState(stored.state, true);
    } catch (error) {
      services.logger.logError(error);
      statusStore.setState(getLoadFailureStatus(error));
      return;
    }
    await applyPendingPlanOrDefer();
    statusStore.setState('ready');
  }

  async function writeCommitPoint(changes, plan) {
    try {
      await applyPendingPlan();
      const journalPath = await writeJournal(services, { changes, keyCount: plan.keyCount });
      pendingPlan = { ...plan, journalPath };
      keyCount = plan.keyCount;
    } catch (cause) {
      throw new UserFacingError(`Failed to write a change set of length=${changes.length}`, {
        messageKey: 'errors.saveFailed',
        cause,
      });
    }
  }

  // A caller deletes its new files when a commit rejects, so nothing may throw once it is stored.
  async function runAfterCommitPoint(step) {
    try {
      await step();
    } catch (error) {
      services.logger.logError(error);
    }
  }

  async function commitOperation(operation, input) {
    if (statusStore.getState() !== 'ready') {
      throw new Error(`Cannot commit while status=${statusStore.getState()}`);
    }
    const previousState = store.getState();
    const context = createOperationContext(services);
    const requestedChanges = operation(previousState, input, context);
    if (requestedChanges.length === 0) {
      return { previousState, changes: requestedChanges };
    }
    const changes = prepareChanges(previousState, requestedChanges, context.timestamp);
    const state = applyChanges(previousState, changes);
    const plan = planCommit({ previousState, previousKeyCount: keyCount, state, changes });

    await writeCommitPoint(changes, plan);
    await runAfterCommitPoint(() => store.setState(state, true));
    await applyPendingPlanOrDefer();
    for (const listener of commitListeners) {
      await runAfterCommitPoint(() => listener({ previousState, state, changes }));
    }
    return { previousState, changes: requestedChanges };
  }

  return {
    /** A zustand store of the records; see selectors.js. */
    store,

    /** A zustand store of `loading`, `ready`, `readFailed`, `newerFormat` or `damaged`. */
    statusStore,

    /** Never call it after `readFailed`: iOS has by then dropped the key from its manifest. */
    loadRecords: () => enqueueTask(loadRecords),

    /**
     * Calls `operation(state, input, context)` on the latest state and stores the change set that
     * it returns. `context` is `{ timestamp, currentDateTime, createId }`. Resolves to
     * `{ previousState, changes }`, the operation's `state` and result. If the promise rejects,
     * nothing was stored.
     */
    commit: (operation, input) => enqueueTask(commitOperation, operation, input),

    /**
     * Runs `task({ commit, flushJournal })` with no other commit or task between its steps. The task
     * must use the `commit` that it receives: the repository's own would wait for the task to end.
     */
    runExclusiveTask: (task) =>
      enqueueTask(task, { commit: commitOperation, flushJournal: applyPendingPlan }),

    /** The async `listener` runs inside the commit queue, so it must not await a commit. */
    subscribeToCommits(listener) {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },

    /** Returns the contents that `loadRecords` read. On iOS a second read omits `valuelessKeys`. */
    requireDamagedContents() {
      if (statusStore.getState() !== 'damaged') {
        throw new Error(`Cannot recover while status=${statusStore.getState()}`);
      }
      return unresolvedContents;
    },

    getPendingJournalPath: () => pendingPlan?.journalPath ?? null,
  };
}
