import { EmptyRow } from '../ui/EmptyRow.js';
import { Row } from '../ui/Layout.js';
import { Section } from '../ui/Section.js';
import { SeeAllButton } from './SeeAllButton.js';

export const PREVIEW_ROW_COUNT = 3;

/** The first rows of a list of `count` records, with `addButton` and a link to `listRoute`. */
export function PreviewSection({
  title,
  count,
  emptyIcon,
  emptyMessage,
  listRoute,
  addButton,
  children,
}) {
  const buttons = (
    <Row gap="xs">
      {count > 0 && <SeeAllButton listTitle={title} listRoute={listRoute} />}
      {addButton}
    </Row>
  );

  return (
    <Section title={title} count={count} action={buttons}>
      {count > 0 ? children : <EmptyRow icon={emptyIcon} message={emptyMessage} />}
    </Section>
  );
}
