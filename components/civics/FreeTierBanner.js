import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCivicsTest } from '../../hooks/civics/useCivicsTest.js';
import { usePracticeQuestions } from '../../hooks/civics/usePracticeQuestions.js';
import { listTestQuestions } from '../../lib/civics/questionBanks.js';
import { Banner } from '../ui/Banner.js';

/** Renders nothing when the learner's tier includes their whole test. */
export function FreeTierBanner() {
  const { t } = useTranslation();
  const router = useRouter();
  const total = listTestQuestions(useCivicsTest()).length;
  const availableQuestionCount = usePracticeQuestions().length;

  if (availableQuestionCount === total) {
    return null;
  }
  return (
    <Banner
      title={t('civics.freeTier.title', { availableQuestionCount, total })}
      message={t('civics.freeTier.message', { total })}
      action={{
        title: t('civics.freeTier.action', { total }),
        onPress: () => router.navigate('/premium'),
      }}
    />
  );
}
