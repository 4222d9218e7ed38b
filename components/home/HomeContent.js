import { useTranslation } from 'react-i18next';
import { useAllRecords } from '../../hooks/useRecords.js';
import { formatCalendarDate } from '../../lib/dates/dateText.js';
import { listUpcomingMilestones } from '../../lib/milestones/milestoneLists.js';
import { getRecordRoute } from '../../lib/navigation/recordRoutes.js';
import { listOpenReminders } from '../../lib/reminders/reminderLists.js';
import { useToday } from '../../providers/ClockProvider.js';
import { DatedCard } from '../agenda/DatedCard.js';
import { OpenChecklistSection } from '../checklists/OpenChecklistSection.js';
import { ReminderCard } from '../reminders/ReminderCard.js';
import { EmptyRow } from '../ui/EmptyRow.js';
import { Section } from '../ui/Section.js';

const MAX_ROW_COUNT = 5;

export function HomeContent() {
  const { t } = useTranslation();
  const reminders = listOpenReminders(useAllRecords('reminders'));
  const milestones = listUpcomingMilestones(useAllRecords('milestones'), useToday());

  return (
    <>
      <Section title={t('home.reminders.title')} count={reminders.length}>
        {reminders.length === 0 && <EmptyRow icon="bell" message={t('home.reminders.empty')} />}
        {reminders.slice(0, MAX_ROW_COUNT).map((reminder) => (
          <ReminderCard key={reminder.id} reminder={reminder} />
        ))}
      </Section>
      <OpenChecklistSection />
      <Section title={t('home.milestones.title')} count={milestones.length}>
        {milestones.length === 0 && (
          <EmptyRow icon="calendar" message={t('home.milestones.empty')} />
        )}
        {milestones.slice(0, MAX_ROW_COUNT).map((milestone) => (
          <DatedCard
            key={milestone.id}
            title={milestone.name}
            caseId={milestone.caseId}
            date={milestone.date}
            dateText={formatCalendarDate(milestone.date)}
            tone="information"
            route={getRecordRoute('milestones', milestone)}
          />
        ))}
      </Section>
    </>
  );
}
