import { useTranslation } from 'react-i18next';
import civicsLinks from '../../assets/data/civics-links.json';
import { useOpenUrl } from '../../hooks/useOpenUrl.js';
import { Button } from '../ui/Button.js';
import { Column } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';

export function SourceCredit() {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Column>
      <Text variant="secondary" tone="muted">
        {t('civics.source.message')}
      </Text>
      <Button
        variant="secondary"
        icon="external-link"
        title={t('civics.source.link')}
        onPress={() => openUrl(civicsLinks.studyMaterials)}
      />
    </Column>
  );
}
