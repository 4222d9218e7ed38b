import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button.js';
import { EmptyView } from '../ui/EmptyView.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';

export function MissingRouteScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ScrollScreen>
      <EmptyView
        icon="search"
        title={t('navigation.missing.title')}
        message={t('navigation.missing.message')}
      >
        <Button title={t('navigation.missing.goHome')} onPress={() => router.dismissTo('/')} />
      </EmptyView>
    </ScrollScreen>
  );
}
