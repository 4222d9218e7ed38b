import { usePreventRemove } from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { DiscardDialog } from './DiscardDialog.js';

/**
 * While `isActive`, leaving the screen asks whether to discard the edits, unless the optional
 * `canLeave()` returns true at that moment.
 */
export function DiscardGuard({ isActive, canLeave }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isActive, ({ data }) => {
    if (canLeave?.()) {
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
