import { useTranslation } from 'react-i18next';
import { useCommit } from '../../hooks/useCommit.js';
import { useSettings } from '../../hooks/useRecords.js';
import { updateSettings } from '../../lib/settings/settings.js';
import { THEME_PREFERENCES } from '../../lib/settings/settingsSchema.js';
import { ChipGroup } from '../ui/ChipGroup.js';
import { Section } from '../ui/Section.js';

export function AppearanceSettings() {
  const { t } = useTranslation();
  const commit = useCommit();
  const settings = useSettings();
  const options = THEME_PREFERENCES.map((value) => ({
    value,
    label: t(`settings.themes.${value}`),
  }));

  return (
    <Section title={t('settings.theme')}>
      <ChipGroup
        label={t('settings.theme')}
        options={options}
        value={settings.theme}
        onChange={(theme) => commit(updateSettings, { theme })}
      />
    </Section>
  );
}
