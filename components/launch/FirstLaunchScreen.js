import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLoadSample } from '../../hooks/sample/useLoadSample.js';
import { useCommit } from '../../hooks/useCommit.js';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { SPACE } from '../../lib/design/metrics.js';
import { updateSettings } from '../../lib/settings/settings.js';
import { RestoreScreen } from '../backup/RestoreScreen.js';
import { Button } from '../ui/Button.js';
import { Column, layoutStyles } from '../ui/Layout.js';
import { Logo } from '../ui/Logo.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';
import { Text } from '../ui/Text.js';
import { Disclaimer } from './Disclaimer.js';

const ACCEPTED_SETTINGS = { disclaimerAccepted: true };

export function FirstLaunchScreen() {
  const { t } = useTranslation();
  const commit = useCommit();
  const [startLoadingSample, isLoadingSample] = useLoadSample(ACCEPTED_SETTINGS);
  const [isRestoring, setIsRestoring] = useState(false);
  const acceptDisclaimer = () => commit(updateSettings, ACCEPTED_SETTINGS);
  const closeRestore = () => setIsRestoring(false);

  useHardwareBack(isRestoring, closeRestore);

  if (isRestoring) {
    return <RestoreScreen onClose={closeRestore} />;
  }
  return (
    <ScrollScreen footer={<Button title={t('launch.accept')} onPress={acceptDisclaimer} />}>
      <Column gap="md" style={styles.introduction}>
        <Logo />
        <Text role="heading" variant="title">
          {t('launch.title')}
        </Text>
        <Text tone="muted">{t('launch.message')}</Text>
      </Column>
      <Disclaimer />
      <Column>
        <Button
          variant="secondary"
          icon="compass"
          title={t('launch.explore')}
          isBusy={isLoadingSample}
          onPress={startLoadingSample}
        />
        <Text variant="secondary" tone="muted" style={layoutStyles.centeredText}>
          {t('launch.exploreHint')}
        </Text>
        <Button
          variant="link"
          title={t('backup.restore.title')}
          isDisabled={isLoadingSample}
          onPress={() => setIsRestoring(true)}
        />
      </Column>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ introduction: { paddingTop: SPACE.lg } });
