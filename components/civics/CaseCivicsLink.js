import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { listLearnerCases } from '../../lib/civics/testSelection.js';
import { useRecordsSelector } from '../../providers/RecordsProvider.js';
import { LinkCard } from '../ui/LinkCard.js';

/** Links the learner's N-400 to the Prep tab. A relative's N-400 can have another test version. */
export function CaseCivicsLink({ caseId }) {
  const { t } = useTranslation();
  const router = useRouter();
  const isLearnerCase = useRecordsSelector((state) =>
    listLearnerCases(state).some(({ id }) => id === caseId),
  );

  if (!isLearnerCase) {
    return null;
  }
  return (
    <LinkCard
      icon="book-open"
      title={t('civics.title')}
      subtitle={t('civics.caseHint')}
      onPress={() => router.dismissTo('/prep')}
    />
  );
}
