import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useShareExport } from '../../hooks/export/useShareExport.js';
import { canExportPdf } from '../../lib/premium/tierLimits.js';
import { usePremium } from '../../providers/PremiumProvider.js';
import { Button } from '../ui/Button.js';
import { ProgressDialog } from '../ui/ProgressDialog.js';

/** `model` is undefined until a subject is chosen. The free tier opens the Purchase screen. */
export function ShareExportButton({ model }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { isPremium } = usePremium();
  const { isSharing, progress, shareExport } = useShareExport(model);

  if (!canExportPdf(isPremium)) {
    return (
      <Button
        icon="lock"
        title={t('export.shareWithPremium')}
        isDisabled={!model}
        onPress={() => router.navigate('/premium')}
      />
    );
  }
  return (
    <>
      <Button
        icon="share"
        title={t('export.share')}
        isDisabled={!model}
        isBusy={isSharing}
        onPress={shareExport}
      />
      {progress && <ProgressDialog {...progress} />}
    </>
  );
}
