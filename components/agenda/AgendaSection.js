import { SeeAllButton } from '../navigation/SeeAllButton.js';
import { EmptyRow } from '../ui/EmptyRow.js';
import { Section } from '../ui/Section.js';
import { AgendaCard } from './AgendaCard.js';

const MAX_ROW_COUNT = 5;

/** The first of `entries` under a heading, with a link to the whole list at `listRoute`. */
export function AgendaSection({ title, entries, listRoute, emptyIcon, emptyMessage, onToggle }) {
  const seeAllButton = entries.length > MAX_ROW_COUNT && (
    <SeeAllButton listTitle={title} listRoute={listRoute} />
  );

  return (
    <Section title={title} count={entries.length} action={seeAllButton}>
      {entries.length === 0 && <EmptyRow icon={emptyIcon} message={emptyMessage} />}
      {entries.slice(0, MAX_ROW_COUNT).map((entry) => (
        <AgendaCard key={entry.id} entry={entry} onToggle={onToggle} />
      ))}
    </Section>
  );
}
