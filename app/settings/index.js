import { useTranslation } from 'react-i18next';
import { BackupSettings } from '../../components/backup/BackupSettings.js';
import { PremiumSettings } from '../../components/premium/PremiumSettings.js';
import { NotificationSettings } from '../../components/reminders/NotificationSettings.js';
import { AboutSettings } from '../../components/settings/AboutSettings.js';
import { AppearanceSettings } from '../../components/settings/AppearanceSettings.js';
import { DataSettings } from '../../components/settings/DataSettings.js';
import { PrivacySettings } from '../../components/settings/PrivacySettings.js';
import { ScrollScreen } from '../../components/ui/ScrollScreen.js';
import { StackHeader } from '../../components/ui/StackHeader.js';

export default function SettingsRoute() {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<StackHeader title={t('settings.title')} />}>
      <NotificationSettings />
      <PrivacySettings />
      <BackupSettings />
      <AppearanceSettings />
      <PremiumSettings />
      <DataSettings />
      <AboutSettings />
    </ScrollScreen>
  );
}
