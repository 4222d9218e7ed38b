import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import logoImage from '../../assets/images/logo.png';
import { useCommit } from '../../hooks/useCommit.js';
import { SPACE } from '../../lib/design/metrics.js';
import { updateSettings } from '../../lib/settings/settings.js';
import { Button } from '../ui/Button.js';
import { Column } from '../ui/Layout.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';
import { Text } from '../ui/Text.js';
import { Disclaimer } from './Disclaimer.js';

export function FirstLaunchScreen() {
  const { t } = useTranslation();
  const commit = useCommit();
  const acceptDisclaimer = () => commit(updateSettings, { disclaimerAccepted: true });

  return (
    <ScrollScreen footer={<Button title={t('launch.accept')} onPress={acceptDisclaimer} />}>
      <Column gap="md" style={styles.introduction}>
        <Image source={logoImage} style={styles.logo} />
        <Text role="heading" variant="title">
          {t('launch.title')}
        </Text>
        <Text tone="muted">{t('launch.message')}</Text>
      </Column>
      <Disclaimer />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: SPACE.max },
  logo: { width: 72, height: 72 },
});
