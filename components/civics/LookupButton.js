import { useTranslation } from 'react-i18next';
import { useOpenUrl } from '../../hooks/useOpenUrl.js';
import { getLookupPage } from '../../lib/civics/variableAnswers.js';
import { Button } from '../ui/Button.js';

/** Opens the official page that has the current answer of `answerType`. */
export function LookupButton({ answerType, style }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { url, site } = getLookupPage(answerType);
  return (
    <Button
      variant="link"
      icon="external-link"
      title={t('civics.variableAnswers.lookUp', { site })}
      style={style}
      onPress={() => openUrl(url)}
    />
  );
}
