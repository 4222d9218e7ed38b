import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button.js';

/** Opens `listRoute`. `listTitle` distinguishes the buttons of one screen for screen readers. */
export function SeeAllButton({ listTitle, listRoute }) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Button
      variant="link"
      title={t('common.seeAll')}
      label={t('common.seeAllNamed', { name: listTitle })}
      onPress={() => router.navigate(listRoute)}
    />
  );
}
