import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button.js';

export function RulesFeedButton({ style }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Button
      variant="secondary"
      icon="rss"
      title={t('rulesFeed.title')}
      style={style}
      onPress={() => router.navigate('/rules-feed')}
    />
  );
}
