import { useTranslation } from 'react-i18next';
import { useLoadSample } from '../../hooks/sample/useLoadSample.js';
import { Button } from '../ui/Button.js';

export function ExploreSampleButton() {
  const { t } = useTranslation();
  const [startLoading, isLoading] = useLoadSample();
  return (
    <Button
      variant="secondary"
      icon="compass"
      title={t('sample.explore')}
      isBusy={isLoading}
      onPress={startLoading}
    />
  );
}
