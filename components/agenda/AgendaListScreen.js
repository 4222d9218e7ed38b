import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToggleEntry } from '../../hooks/agenda/useToggleEntry.js';
import { SPACE } from '../../lib/design/metrics.js';
import { NotificationBanner } from '../reminders/NotificationBanner.js';
import { ListScreen } from '../ui/ListScreen.js';
import { Section } from '../ui/Section.js';
import { AgendaCard } from './AgendaCard.js';

function listRows(entriesByGroup) {
  return Object.entries(entriesByGroup)
    .filter(([, entries]) => entries.length > 0)
    .flatMap(([group, entries]) => [
      { key: group, group, count: entries.length },
      ...entries.map((entry) => ({ key: entry.id, entry })),
    ]);
}

function GroupHeading({ group, count }) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <Section title={t(`agenda.groups.${group}`)} count={count} />
    </View>
  );
}

/** A virtualized list of the groups from `groupEntries`, with Done and Snooze on each entry. */
export function AgendaListScreen({ header, footer, entriesByGroup, emptyView }) {
  const toggleEntry = useToggleEntry();
  const renderRow = ({ item }) =>
    item.entry ? (
      <AgendaCard entry={item.entry} onToggle={toggleEntry} />
    ) : (
      <GroupHeading group={item.group} count={item.count} />
    );

  return (
    <ListScreen
      header={header}
      footer={footer}
      data={listRows(entriesByGroup)}
      renderItem={renderRow}
      ListHeaderComponent={NotificationBanner}
      ListEmptyComponent={emptyView}
    />
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACE.sm } });
