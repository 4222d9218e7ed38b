import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button.js';

/** Opens the Export screen for either `caseId` or `profileId`. */
export function ExportButton({ caseId, profileId }) {
  const { t } = useTranslation();
  const router = useRouter();
  const params = caseId ? { caseId } : { profileId };
  return (
    <Button
      variant="secondary"
      icon="share"
      title={t('export.title')}
      onPress={() => router.navigate({ pathname: '/export', params })}
    />
  );
}
