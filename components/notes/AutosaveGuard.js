import { usePreventRemove } from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import { DiscardDialog } from '../forms/DiscardDialog.js';

/** Flushes `autosave`, a result of `useAutosave`, before the screen closes. Asks if that fails. */
export function AutosaveGuard({ autosave }) {
  const navigation = useNavigation();
  const isFlushingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(autosave.hasPendingChanges, async ({ data }) => {
    // A second tap on Back during the write would close the previous screen too.
    if (isFlushingRef.current) {
      return;
    }
    isFlushingRef.current = true;
    const isStored = await autosave.flushChanges();
    isFlushingRef.current = false;
    if (isStored) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  if (blockedAction === null) {
    return null;
  }
  return (
    <DiscardDialog
      onDiscard={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
