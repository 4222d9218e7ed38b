import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useToast } from '../../hooks/useToast.js';
import { splitIntoLines } from '../../lib/backup/recoveryCode.js';
import { useServices } from '../../providers/ServicesContext.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Column, layoutStyles } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';

export function RecoveryCodeCard({ recoveryCode }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useToast();
  const lines = splitIntoLines(recoveryCode);

  const [copyCode] = useAsyncAction(async () => {
    await clipboard.copyText(lines.join('-'));
    showToast({ message: t('backup.code.copied') });
  });

  return (
    <Card>
      <Column>
        {lines.map((line, index) => (
          <Text
            key={index}
            variant="section"
            aria-label={t('backup.code.line', {
              number: index + 1,
              characters: [...line.replace('-', '')].join(', '),
            })}
            style={styles.line}
          >
            {line}
          </Text>
        ))}
      </Column>
      <Text variant="secondary" tone="muted" style={layoutStyles.centeredText}>
        {t('backup.code.readingHint')}
      </Text>
      <Button variant="secondary" icon="copy" title={t('backup.code.copy')} onPress={copyCode} />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    textAlign: 'center',
    letterSpacing: 3,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  },
});
