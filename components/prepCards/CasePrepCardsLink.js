import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/useRecords.js';
import { LinkCard } from '../ui/LinkCard.js';

/** A row that shows how many cards of the case `caseId` were practiced, and opens them. */
export function CasePrepCardsLink({ caseId, title, badge }) {
  const { t } = useTranslation();
  const router = useRouter();
  const cards = useRecords('prepCards', caseId);
  const practisedCardCount = cards.filter((card) => card.practisedCount > 0).length;

  return (
    <LinkCard
      icon="message-square"
      title={title}
      subtitle={t('prepCards.progress', { count: cards.length, practisedCardCount })}
      badge={badge}
      onPress={() => router.navigate(`/cases/${caseId}/prep-cards`)}
    />
  );
}
