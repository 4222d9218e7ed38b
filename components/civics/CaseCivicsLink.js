import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listLearnerCases } from '../../lib/civics/testSelection.js';
import { SPACE } from '../../lib/design/metrics.js';
import { useRecordsSelector } from '../../providers/RecordsProvider.js';
import { Card } from '../ui/Card.js';
import { ListRow } from '../ui/ListRow.js';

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
    <Card style={styles.card}>
      <ListRow
        icon="book-open"
        title={t('civics.title')}
        subtitle={t('civics.caseHint')}
        onPress={() => router.dismissTo('/prep')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACE.xs } });
