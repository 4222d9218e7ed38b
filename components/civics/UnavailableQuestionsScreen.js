import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button.js';
import { EmptyView } from '../ui/EmptyView.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';
import { StackHeader } from '../ui/StackHeader.js';

/** For a route that names no question of the learner's test and tier. */
export function UnavailableQuestionsScreen({ title }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ScrollScreen header={<StackHeader title={title} />}>
      <EmptyView
        icon="book-open"
        title={t('civics.unavailable.title')}
        message={t('civics.unavailable.message')}
      >
        <Button
          title={t('civics.unavailable.action')}
          onPress={() => router.replace('/civics/study')}
        />
      </EmptyView>
    </ScrollScreen>
  );
}
