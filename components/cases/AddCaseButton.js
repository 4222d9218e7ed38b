import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button.js';

export function AddCaseButton() {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Button icon="plus" title={t('cases.add')} onPress={() => router.navigate('/cases/new')} />
  );
}
