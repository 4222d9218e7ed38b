import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppLock, useAppLockState } from '../../providers/AppLockProvider.js';
import { Banner } from '../ui/Banner.js';
import { Button } from '../ui/Button.js';
import { Column, layoutStyles } from '../ui/Layout.js';
import { Logo } from '../ui/Logo.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';
import { Text } from '../ui/Text.js';

export function LockScreen() {
  const { t } = useTranslation();
  const { unlockApp } = useAppLock();
  const hasPromptFailed = useAppLockState((state) => state.hasPromptFailed);

  return (
    <ScrollScreen footer={<Button icon="unlock" title={t('appLock.unlock')} onPress={unlockApp} />}>
      <Column gap="md" style={styles.content}>
        <Logo />
        <Text role="heading" variant="title" style={layoutStyles.centeredText}>
          {t('appLock.locked.title')}
        </Text>
        <Text tone="muted" style={layoutStyles.centeredText}>
          {t('appLock.locked.message')}
        </Text>
      </Column>
      {hasPromptFailed && (
        <Banner tone="danger" icon="alert-triangle" message={t('appLock.promptFailed')} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
