import { useTranslation } from 'react-i18next';
import { ShowCodeRow } from '../backup/ShowCodeRow.js';
import { ListGroup } from '../ui/ListGroup.js';
import { Section } from '../ui/Section.js';
import { Text } from '../ui/Text.js';

/**
 * Explains reinstalling, for storage that a restore cannot write to. It offers the recovery code
 * first, since an uninstall can delete it.
 */
export function ReinstallSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('storage.reinstall.title')}>
      <Text tone="muted">{t('storage.reinstall.message')}</Text>
      <ListGroup>
        <ShowCodeRow />
      </ListGroup>
    </Section>
  );
}
