import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useToast } from '../../hooks/useToast.js';
import { splitIntoGroups } from '../../lib/backup/recoveryCode.js';
import { useServices } from '../../providers/ServicesContext.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { layoutStyles, Row } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';

export function RecoveryCodeCard({ recoveryCode }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useToast();
  const groups = splitIntoGroups(recoveryCode);

  const [copyCode] = useAsyncAction(async () => {
    await clipboard.copyText(groups.join('-'));
    showToast({ message: t('backup.code.copied') });
  });

  return (
    <Card>
      <Row wraps>
        {groups.map((group, index) => (
          <Text
            key={index}
            variant="section"
            aria-label={t('backup.code.group', {
              number: index + 1,
              characters: [...group].join(', '),
            })}
            style={styles.group}
          >
            {group}
          </Text>
        ))}
      </Row>
      <Text variant="secondary" tone="muted" style={layoutStyles.centeredText}>
        {t('backup.code.readingHint')}
      </Text>
      <Button variant="secondary" icon="copy" title={t('backup.code.copy')} onPress={copyCode} />
    </Card>
  );
}

const styles = StyleSheet.create({
  group: {
    flexGrow: 1,
    minWidth: '40%',
    textAlign: 'center',
    letterSpacing: 4,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  },
});
