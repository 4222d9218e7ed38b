import { useState } from 'react';
import { invertChanges } from '../../lib/storage/undo.js';
import { useAsyncAction } from '../useAsyncAction.js';
import { useCommitResult } from '../useCommit.js';
import { useSelectionFeedback } from '../useSelectionFeedback.js';

/**
 * Returns `{ commitMark(operation, input, onStored), undoMark(onStored), canUndo, wasUndone }`. Both
 * functions ignore a call made while either is pending.
 */
export function useUndoableMark() {
  const commit = useCommitResult();
  const playSelectionFeedback = useSelectionFeedback();
  const [undoChanges, setUndoChanges] = useState(null);
  const [wasUndone, setWasUndone] = useState(false);
  const [commitUnlessPending] = useAsyncAction(async (operation, input, onStored) => {
    const result = await commit(operation, input);
    if (result !== null) {
      onStored(result);
    }
  });

  function commitMark(operation, input, onStored) {
    return commitUnlessPending(operation, input, ({ previousState, changes }) => {
      setUndoChanges(invertChanges(previousState, changes));
      setWasUndone(false);
      playSelectionFeedback();
      onStored();
    });
  }

  function undoMark(onStored) {
    const getUndoChanges = () => undoChanges;
    return commitUnlessPending(getUndoChanges, undefined, () => {
      setUndoChanges(null);
      setWasUndone(true);
      onStored();
    });
  }

  return { commitMark, undoMark, canUndo: undoChanges !== null, wasUndone };
}
