import { useTranslation } from 'react-i18next';
import { useAgenda } from '../../hooks/agenda/useAgenda.js';
import { useToggleEntry } from '../../hooks/agenda/useToggleEntry.js';
import { groupHomeEntries } from '../../lib/home/homeSections.js';
import { useToday } from '../../providers/ClockProvider.js';
import { AgendaSection } from '../agenda/AgendaSection.js';
import { BackupNotice } from '../backup/BackupNotice.js';
import { AddCaseButton } from '../cases/AddCaseButton.js';
import { OpenChecklistSection } from '../checklists/OpenChecklistSection.js';
import { Card } from '../ui/Card.js';
import { Section } from '../ui/Section.js';
import { Text } from '../ui/Text.js';
import { NextDateCard } from './NextDateCard.js';
import { QuickActions } from './QuickActions.js';

export function HomeContent({ hasCases }) {
  const { t } = useTranslation();
  const toggleEntry = useToggleEntry();
  const { overdue, nextEntry, reminders, milestones, documents } = groupHomeEntries(
    useAgenda(),
    useToday(),
  );

  return (
    <>
      {overdue.length > 0 && (
        <AgendaSection
          title={t('agenda.groups.overdue')}
          entries={overdue}
          listRoute="/agenda"
          onToggle={toggleEntry}
        />
      )}
      {nextEntry && (
        <Section title={t('home.next.title')}>
          <NextDateCard entry={nextEntry} onToggle={toggleEntry} />
        </Section>
      )}
      {!hasCases && (
        <Card title={t('home.empty.title')}>
          <Text tone="muted">{t('home.empty.message')}</Text>
          <AddCaseButton />
        </Card>
      )}
      <QuickActions />
      <BackupNotice />
      {hasCases && (
        <AgendaSection
          title={t('home.milestones.title')}
          entries={milestones}
          listRoute="/agenda"
          emptyIcon="calendar"
          emptyMessage={t(nextEntry ? 'home.milestones.noOthers' : 'home.milestones.empty')}
        />
      )}
      <AgendaSection
        title={t('home.reminders.title')}
        entries={reminders}
        listRoute="/reminders"
        emptyIcon="bell"
        emptyMessage={t('home.reminders.empty')}
        onToggle={toggleEntry}
      />
      {documents.length > 0 && (
        <AgendaSection title={t('home.documents.title')} entries={documents} listRoute="/agenda" />
      )}
      {hasCases && <OpenChecklistSection />}
    </>
  );
}
