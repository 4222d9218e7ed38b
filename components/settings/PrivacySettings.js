import { useTranslation } from 'react-i18next';
import { useCommit } from '../../hooks/useCommit.js';
import { useSettings } from '../../hooks/useRecords.js';
import { updateSettings } from '../../lib/settings/settings.js';
import { AppLockRow } from '../appLock/AppLockRow.js';
import { ListGroup } from '../ui/ListGroup.js';
import { Section } from '../ui/Section.js';
import { SwitchRow } from '../ui/SwitchRow.js';

export function PrivacySettings() {
  const { t } = useTranslation();
  const commit = useCommit();
  const settings = useSettings();

  return (
    <Section title={t('settings.privacy')}>
      <ListGroup>
        <AppLockRow />
        <SwitchRow
          icon="activity"
          title={t('settings.crashReports.title')}
          subtitle={t('settings.crashReports.hint')}
          value={settings.crashReports}
          onChange={(crashReports) => commit(updateSettings, { crashReports })}
        />
      </ListGroup>
    </Section>
  );
}
