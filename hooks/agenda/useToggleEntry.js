import { useTranslation } from 'react-i18next';
import { completeEntry, reopenEntry } from '../../lib/agenda/agendaOperations.js';
import { useMaskText } from '../identifiers/useMaskText.js';
import { useCommitWithReminder } from '../reminders/useCommitWithReminder.js';
import { useCommit } from '../useCommit.js';
import { useDoubleTapGuard } from '../useDoubleTapGuard.js';
import { useToast } from '../useToast.js';

// Done on a linked reminder can be mistaken for dismissing one of its notifications.
function getCompletionMessageKey({ type, reminder, isOverdue }) {
  if (type === 'document') {
    return 'agenda.archived';
  }
  return reminder?.linkedRecord && !isOverdue ? 'agenda.completedWithReminder' : 'agenda.completed';
}

/** Returns `toggleEntry(entry)`, which completes an entry with Undo, or reopens a done one. */
export function useToggleEntry() {
  const { t } = useTranslation();
  const commit = useCommit();
  const commitWithReminder = useCommitWithReminder();
  const showToast = useToast();
  const maskText = useMaskText();
  const runThrottledTask = useDoubleTapGuard();

  async function completeWithUndo(entry) {
    if (await commit(completeEntry, entry)) {
      showToast({
        message: t(getCompletionMessageKey(entry), { title: maskText(entry.title) }),
        action: { title: t('common.undo'), onPress: () => commit(reopenEntry, entry) },
      });
    }
  }

  return (entry) =>
    runThrottledTask(() =>
      entry.isDone ? commitWithReminder(reopenEntry, entry) : completeWithUndo(entry),
    );
}
