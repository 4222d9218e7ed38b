import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { selectNextInterview } from '../../lib/civics/testSelection.js';
import { useToday } from '../../providers/ClockProvider.js';
import { useRecordsSelector } from '../../providers/RecordsProvider.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';
import { CategoryProgressSection } from './CategoryProgressSection.js';
import { FreeTierBanner } from './FreeTierBanner.js';
import { NextInterviewCard } from './NextInterviewCard.js';
import { ProgressCard } from './ProgressCard.js';
import { RecentScoresSection } from './RecentScoresSection.js';
import { SourceCredit } from './SourceCredit.js';
import { TestSetupRows } from './TestSetupRows.js';

function PracticeModeRows() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ListGroup>
      <ListRow
        icon="shuffle"
        title={t('civics.modes.quiz')}
        subtitle={t('civics.menu.quizHint')}
        onPress={() => router.navigate('/civics/quiz')}
      />
      <ListRow
        icon="message-circle"
        title={t('civics.modes.interview')}
        subtitle={t('civics.menu.interviewHint')}
        onPress={() => router.navigate('/civics/interview')}
      />
      <ListRow
        icon="book-open"
        title={t('civics.modes.study')}
        subtitle={t('civics.menu.studyHint')}
        onPress={() => router.navigate('/civics/study')}
      />
    </ListGroup>
  );
}

/** The civics sections of the Prep tab. */
export function CivicsOverview() {
  const { t } = useTranslation();
  const today = useToday();
  const nextInterview = useRecordsSelector((state) => selectNextInterview(state, today));

  return (
    <>
      <Section title={t('civics.title')}>
        {nextInterview && <NextInterviewCard milestone={nextInterview} />}
        <ProgressCard />
        <PracticeModeRows />
        <TestSetupRows />
        <FreeTierBanner />
      </Section>
      <RecentScoresSection />
      <CategoryProgressSection />
      <SourceCredit />
    </>
  );
}
