import { useRef, useState } from 'react';
import { invertChanges } from '../../lib/civics/markOperations.js';
import { useServices } from '../../providers/ServicesContext.js';
import { useCommit } from '../useCommit.js';

/**
 * Returns `{ commitMark(operation, input), undoMark(), canUndo, wasUndone }`. Both functions resolve
 * to whether the change was stored, and ignore a call made while another is pending.
 */
export function useUndoableMark() {
  const commit = useCommit();
  const { haptics, logger } = useServices();
  const isPendingRef = useRef(false);
  const [undoChanges, setUndoChanges] = useState(null);
  const [wasUndone, setWasUndone] = useState(false);

  async function commitUnlessPending(operation) {
    if (isPendingRef.current) {
      return false;
    }
    isPendingRef.current = true;
    const isStored = await commit(operation);
    isPendingRef.current = false;
    return isStored;
  }

  async function commitMark(operation, input) {
    let inverseChanges;
    const isStored = await commitUnlessPending((state, _, context) => {
      const changes = operation(state, input, context);
      inverseChanges = invertChanges(state, changes);
      return changes;
    });
    if (isStored) {
      setUndoChanges(inverseChanges);
      setWasUndone(false);
      haptics.playSelectionFeedback().catch(logger.logError);
    }
    return isStored;
  }

  async function undoMark() {
    const isStored = await commitUnlessPending(() => undoChanges);
    if (isStored) {
      setUndoChanges(null);
      setWasUndone(true);
    }
    return isStored;
  }

  return { commitMark, undoMark, canUndo: undoChanges !== null, wasUndone };
}
