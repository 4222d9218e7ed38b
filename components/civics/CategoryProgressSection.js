import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCivicsProgress } from '../../hooks/civics/useCivicsProgress.js';
import { SPACE } from '../../lib/design/metrics.js';
import { Icon } from '../ui/Icon.js';
import { Column, layoutStyles } from '../ui/Layout.js';
import { ListGroup } from '../ui/ListGroup.js';
import { Section } from '../ui/Section.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { SegmentedBar } from './SegmentedBar.js';

function CategoryRow({ category, progress }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Touchable
      style={styles.row}
      onPress={() => router.navigate(`/civics/study?category=${category}`)}
    >
      <Column gap="xs" style={layoutStyles.fill}>
        <Text variant="strong">{t(`civics.categories.${category}`)}</Text>
        <SegmentedBar progress={progress} />
        <Text variant="secondary" tone="muted">
          {t('civics.progress.summary', progress)}
        </Text>
      </Column>
      <Icon name="chevron-right" tone="muted" />
    </Touchable>
  );
}

export function CategoryProgressSection() {
  const { t } = useTranslation();
  const { overall, categories } = useCivicsProgress();

  if (overall.unseen === overall.total) {
    return null;
  }
  return (
    <Section title={t('civics.progress.byCategory')}>
      <ListGroup>
        {categories.map(({ category, progress }) => (
          <CategoryRow key={category} category={category} progress={progress} />
        ))}
      </ListGroup>
      <Text variant="secondary" tone="muted">
        {t('civics.progress.explanation')}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
});
