import { useRouter } from 'expo-router';
import max from 'lodash/max.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAgenda } from '../../hooks/agenda/useAgenda.js';
import { useProfileFilter } from '../../hooks/profiles/useProfileFilter.js';
import { filterEntriesByProfile } from '../../lib/agenda/agendaGroups.js';
import { listEntriesAfter, listMonthEntries } from '../../lib/calendar/calendarEntries.js';
import { getStartOfMonth } from '../../lib/dates/calendarDates.js';
import { formatWeekdayDate } from '../../lib/dates/dateText.js';
import { SPACE } from '../../lib/design/metrics.js';
import { useToday } from '../../providers/ClockProvider.js';
import { AgendaCard } from '../agenda/AgendaCard.js';
import { AgendaSection } from '../agenda/AgendaSection.js';
import { ProfileFilter } from '../profiles/ProfileFilter.js';
import { Button } from '../ui/Button.js';
import { EmptyRow } from '../ui/EmptyRow.js';
import { Column } from '../ui/Layout.js';
import { ListScreen } from '../ui/ListScreen.js';
import { Section } from '../ui/Section.js';
import { TabHeader } from '../ui/TabHeader.js';
import { AddEntryButton } from './AddEntryButton.js';
import { MonthGrid } from './MonthGrid.js';

export function CalendarScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useToday();
  const [profileId, setProfileId] = useProfileFilter();
  // While this is null, the selection follows the current date past midnight.
  const [chosenDate, setChosenDate] = useState(null);
  const selectedDate = chosenDate ?? today;
  const entries = filterEntriesByProfile(useAgenda(), profileId);
  const monthEntries = listMonthEntries(entries, getStartOfMonth(selectedDate));
  const dayEntries = monthEntries.filter(({ date }) => date === selectedDate);

  return (
    <ListScreen
      header={
        <TabHeader title={t('navigation.tabs.calendar')}>
          <Button variant="link" title={t('dates.today')} onPress={() => setChosenDate(null)} />
        </TabHeader>
      }
      ListHeaderComponent={
        <Column gap="md">
          <ProfileFilter profileId={profileId} onChange={setProfileId} />
          <MonthGrid
            monthEntries={monthEntries}
            selectedDate={selectedDate}
            onSelect={setChosenDate}
          />
          <Section
            title={formatWeekdayDate(selectedDate)}
            action={<AddEntryButton date={selectedDate} />}
          />
        </Column>
      }
      data={dayEntries}
      renderItem={({ item }) => <AgendaCard entry={item} />}
      ListEmptyComponent={<EmptyRow icon="calendar" message={t('calendar.emptyDay')} />}
      ListFooterComponent={
        <Column gap="xl" style={styles.footer}>
          <AgendaSection
            title={t('calendar.next.title')}
            entries={listEntriesAfter(entries, max([selectedDate, today]))}
            listRoute={profileId ? `/agenda?profileId=${profileId}` : '/agenda'}
            emptyIcon="sunrise"
            emptyMessage={t('calendar.next.empty')}
          />
          <Button
            variant="secondary"
            icon="hash"
            title={t('calculator.title')}
            onPress={() => router.navigate('/calculator')}
          />
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ footer: { marginTop: SPACE.md } });
