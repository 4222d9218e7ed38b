import { useState } from 'react';
import { invertChanges } from '../../lib/storage/undo.js';
import { useAsyncAction } from '../useAsyncAction.js';
import { useCommit } from '../useCommit.js';
import { useSelectionFeedback } from '../useSelectionFeedback.js';

/**
 * Returns `{ commitMark(operation, input, onStored), undoMark(onStored), canUndo, wasUndone }`. Both
 * functions ignore a call made while either is pending.
 */
export function useUndoableMark() {
  const commit = useCommit();
  const playSelectionFeedback = useSelectionFeedback();
  const [undoChanges, setUndoChanges] = useState(null);
  const [wasUndone, setWasUndone] = useState(false);
  const [commitUnlessPending] = useAsyncAction(async (operation, onStored) => {
    if (await commit(operation)) {
      onStored();
    }
  });

  function commitMark(operation, input, onStored) {
    let inverseChanges;
    const runOperation = (state, _, context) => {
      const changes = operation(state, input, context);
      inverseChanges = invertChanges(state, changes);
      return changes;
    };
    return commitUnlessPending(runOperation, () => {
      setUndoChanges(inverseChanges);
      setWasUndone(false);
      playSelectionFeedback();
      onStored();
    });
  }

  function undoMark(onStored) {
    const getUndoChanges = () => undoChanges;
    return commitUnlessPending(getUndoChanges, () => {
      setUndoChanges(null);
      setWasUndone(true);
      onStored();
    });
  }

  return { commitMark, undoMark, canUndo: undoChanges !== null, wasUndone };
}
