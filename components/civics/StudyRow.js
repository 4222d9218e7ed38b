import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../lib/design/metrics.js';
import { Badge } from '../ui/Badge.js';
import { Column } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';
import { QuestionSummary } from './QuestionSummary.js';

const TONE_BY_STATUS = {
  known: 'accent',
  learning: 'warning',
  missed: 'warning',
  unseen: 'neutral',
};
const ICON_BY_STATUS = { known: 'check', missed: 'x' };

/** `questionIdsParameter`, a result of `formatQuestionIds`, lists the questions to page through. */
export const StudyRow = memo(function StudyRow({
  question,
  status,
  isFirstInCategory,
  questionIdsParameter,
}) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Column>
      {isFirstInCategory && (
        <Text role="heading" variant="section" style={styles.heading}>
          {t(`civics.categories.${question.category}`)}
        </Text>
      )}
      <QuestionSummary
        question={question}
        badge={
          <Badge
            tone={TONE_BY_STATUS[status]}
            icon={ICON_BY_STATUS[status]}
            text={t(`civics.statuses.${status}`)}
          />
        }
        onPress={() =>
          router.navigate(`/civics/study/${question.id}?questionIds=${questionIdsParameter}`)
        }
      />
    </Column>
  );
});

const styles = StyleSheet.create({ heading: { marginTop: SPACE.sm } });
