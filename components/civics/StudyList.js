import { parseISO } from 'date-fns/parseISO';
import uniq from 'lodash/uniq.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCivicsTest } from '../../hooks/civics/useCivicsTest.js';
import { useStudyEntries } from '../../hooks/civics/useStudyEntries.js';
import { getQuestionStatus } from '../../lib/civics/progress.js';
import { formatQuestionIds } from '../../lib/civics/questionIds.js';
import { filterStudyEntries } from '../../lib/civics/studyList.js';
import { SPACE } from '../../lib/design/metrics.js';
import { useCurrentDateTime } from '../../providers/ClockProvider.js';
import { Button } from '../ui/Button.js';
import { EmptyView } from '../ui/EmptyView.js';
import { Column } from '../ui/Layout.js';
import { ListScreen } from '../ui/ListScreen.js';
import { StackHeader } from '../ui/StackHeader.js';
import { FreeTierBanner } from './FreeTierBanner.js';
import { SourceCredit } from './SourceCredit.js';
import { StudyFilters } from './StudyFilters.js';
import { StudyRow } from './StudyRow.js';

const NO_FILTERS = { query: '', category: null, statusFilter: 'all' };

export function StudyList({ initialCategory }) {
  const { t } = useTranslation();
  const civicsTest = useCivicsTest();
  const instant = parseISO(useCurrentDateTime());
  const entries = useStudyEntries();
  const categories = uniq(entries.map(({ question }) => question.category));
  const [filters, setFilters] = useState({
    ...NO_FILTERS,
    category: categories.includes(initialCategory) ? initialCategory : null,
  });
  const matches = filterStudyEntries(entries, filters);
  const questionIdsParameter = formatQuestionIds(matches.map(({ question }) => question.id));

  return (
    <ListScreen
      header={
        <StackHeader title={t('civics.modes.study')} subtitle={t('civics.test.name', civicsTest)} />
      }
      data={matches}
      keyExtractor={({ question }) => String(question.id)}
      renderItem={({ item: { question, memoryState }, index }) => (
        <StudyRow
          question={question}
          status={getQuestionStatus(memoryState, instant)}
          isFirstInCategory={question.category !== matches[index - 1]?.question.category}
          questionIdsParameter={questionIdsParameter}
        />
      )}
      ListHeaderComponent={
        <StudyFilters categories={categories} filters={filters} onChange={setFilters} />
      }
      ListEmptyComponent={
        <EmptyView
          icon="search"
          title={t('civics.study.noMatches.title')}
          message={t('civics.study.noMatches.message')}
        >
          <Button
            title={t('civics.study.noMatches.action')}
            onPress={() => setFilters(NO_FILTERS)}
          />
        </EmptyView>
      }
      ListFooterComponent={
        <Column gap="lg" style={styles.footer}>
          <FreeTierBanner />
          <SourceCredit />
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ footer: { marginTop: SPACE.sm } });
