import { useTranslation } from 'react-i18next';
import { completeMilestone, reopenMilestone } from '../../lib/milestones/milestoneOperations.js';
import { useCommitWithReminder } from '../reminders/useCommitWithReminder.js';
import { useDoubleTapGuard } from '../useDoubleTapGuard.js';
import { useToast } from '../useToast.js';

/** Returns `toggleMilestone(milestone)`, which completes one with Undo, or reopens a done one. */
export function useToggleMilestone() {
  const { t } = useTranslation();
  const commitWithReminder = useCommitWithReminder();
  const showToast = useToast();
  const runThrottledTask = useDoubleTapGuard();

  async function completeWithUndo(milestone) {
    if (await commitWithReminder(completeMilestone, milestone)) {
      showToast({
        message: t('agenda.completed', { title: milestone.name }),
        action: {
          title: t('common.undo'),
          onPress: () => commitWithReminder(reopenMilestone, milestone),
        },
      });
    }
  }

  return (milestone) =>
    runThrottledTask(() =>
      milestone.state === 'done'
        ? commitWithReminder(reopenMilestone, milestone)
        : completeWithUndo(milestone),
    );
}
