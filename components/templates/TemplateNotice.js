import { useTranslation } from 'react-i18next';
import { useOpenUrl } from '../../hooks/useOpenUrl.js';
import { Banner } from '../ui/Banner.js';

/** Labels `template` as a starting point, and links to its official page. */
export function TemplateNotice({ template }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Banner
      tone="neutral"
      title={t('templates.notice.title')}
      message={t('templates.notice.message', { description: template.description })}
      action={{ title: t('officialSources.openPage'), onPress: () => openUrl(template.url) }}
    />
  );
}
