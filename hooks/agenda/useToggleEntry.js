import { useTranslation } from 'react-i18next';
import { completeEntry, reopenEntry } from '../../lib/agenda/agendaOperations.js';
import { useMaskText } from '../identifiers/useMaskText.js';
import { useCommitWithReminder } from '../reminders/useCommitWithReminder.js';
import { useCommit } from '../useCommit.js';
import { useToast } from '../useToast.js';
import { useDoubleTapGuard } from './useDoubleTapGuard.js';

/** Returns `toggleEntry(entry)`, which completes an entry with Undo, or reopens a done one. */
export function useToggleEntry() {
  const { t } = useTranslation();
  const commit = useCommit();
  const commitWithReminder = useCommitWithReminder();
  const showToast = useToast();
  const maskText = useMaskText();
  const runOnce = useDoubleTapGuard();

  async function completeWithUndo(entry) {
    if (await commit(completeEntry, entry)) {
      const messageKey = entry.type === 'document' ? 'agenda.archived' : 'agenda.completed';
      showToast({
        message: t(messageKey, { title: maskText(entry.title) }),
        action: { title: t('common.undo'), onPress: () => commit(reopenEntry, entry) },
      });
    }
  }

  return (entry) =>
    runOnce(() =>
      entry.isDone ? commitWithReminder(reopenEntry, entry) : completeWithUndo(entry),
    );
}
