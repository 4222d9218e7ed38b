import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCaseChoice } from '../../hooks/cases/useCaseChoice.js';
import { getEntryTone, ICON_BY_ENTRY_TYPE } from '../../lib/agenda/entryAppearance.js';
import { formatCalendarDate } from '../../lib/dates/dateText.js';
import { MILESTONE_TYPES } from '../../lib/milestones/milestoneSchema.js';
import { useToday } from '../../providers/ClockProvider.js';
import { CaseChoiceSheet } from '../cases/CaseChoiceSheet.js';
import { ActionSheet } from '../ui/ActionSheet.js';
import { RoundButton } from '../ui/RoundButton.js';

/** Adds a milestone of any type, or a reminder, on `date`. */
export function AddEntryButton({ date }) {
  const { t } = useTranslation();
  const router = useRouter();
  const isPast = date < useToday();
  const { openInCase, sheetProps } = useCaseChoice();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('calendar.addOn', { date: formatCalendarDate(date) });

  const createAction = (type, onPress) => ({
    icon: ICON_BY_ENTRY_TYPE[type],
    tone: getEntryTone({ type }),
    title: t(`agenda.types.${type}`),
    onPress,
  });
  const milestoneActions = MILESTONE_TYPES.map((type) =>
    createAction(type, () =>
      openInCase((caseId) => `/cases/${caseId}/milestones/new?type=${type}&date=${date}`),
    ),
  );
  const reminderAction = createAction('reminder', () =>
    router.navigate(`/reminders/new?date=${date}`),
  );
  const actions = isPast ? milestoneActions : [reminderAction, ...milestoneActions];

  return (
    <>
      <RoundButton variant="primary" icon="plus" label={title} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
      {sheetProps && <CaseChoiceSheet {...sheetProps} />}
    </>
  );
}
