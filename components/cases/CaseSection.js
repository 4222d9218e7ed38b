import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button.js';
import { EmptyRow } from '../ui/EmptyRow.js';
import { Row } from '../ui/Layout.js';
import { Section } from '../ui/Section.js';

export const PREVIEW_ROW_COUNT = 3;

/** One section of Case detail: its first rows, `addButton`, and a link to `listRoute`. */
export function CaseSection({
  title,
  count,
  emptyIcon,
  emptyMessage,
  listRoute,
  addButton,
  children,
}) {
  const { t } = useTranslation();
  const router = useRouter();
  const buttons = (
    <Row gap="xs">
      {count > 0 && (
        <Button
          variant="link"
          title={t('common.seeAll')}
          label={t('common.seeAllNamed', { name: title })}
          onPress={() => router.navigate(listRoute)}
        />
      )}
      {addButton}
    </Row>
  );

  return (
    <Section title={title} count={count} action={buttons}>
      {count > 0 ? children : <EmptyRow icon={emptyIcon} message={emptyMessage} />}
    </Section>
  );
}
