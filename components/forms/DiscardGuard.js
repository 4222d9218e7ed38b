import { usePreventRemove } from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { DiscardDialog } from './DiscardDialog.js';

/** While `isActive`, leaving the screen asks whether to discard the typed text. */
export function DiscardGuard({ isActive }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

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
