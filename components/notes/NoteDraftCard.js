import { useTranslation } from 'react-i18next';
import { StripeCard } from '../ui/StripeCard.js';
import { Text } from '../ui/Text.js';

/** Shows the `draft` of a note that was never saved. */
export function NoteDraftCard({ draft, onPress }) {
  const { t } = useTranslation();
  return (
    <StripeCard tone="information" onPress={onPress}>
      <Text variant="label" tone="information">
        {t('notes.draft.title')}
      </Text>
      <Text numberOfLines={2}>{draft.text.trim()}</Text>
      <Text variant="secondaryStrong" tone="accent">
        {t('notes.draft.continue')}
      </Text>
    </StripeCard>
  );
}
