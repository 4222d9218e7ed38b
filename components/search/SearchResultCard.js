import { useRouter } from 'expo-router';
import { memo } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useMaskText } from '../../hooks/identifiers/useMaskText.js';
import { SPACE } from '../../lib/design/metrics.js';
import { getRecordRoute } from '../../lib/navigation/recordRoutes.js';
import { listExcerpts } from '../../lib/search/excerpts.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { Column, layoutStyles } from '../ui/Layout.js';
import { ExcerptText } from './ExcerptText.js';
import { SearchResultDetails } from './SearchResultDetails.js';

export const SearchResultCard = memo(function SearchResultCard({ entry, terms }) {
  const router = useRouter();
  const maskText = useMaskText();
  const { collection, record } = entry;
  const [mainExcerpt, ...otherExcerpts] = listExcerpts(entry, terms, maskText);

  function openRecord() {
    Keyboard.dismiss();
    router.navigate(getRecordRoute(collection, record));
  }

  return (
    <Card style={styles.card} onPress={openRecord}>
      <Column gap="xs" style={layoutStyles.fill}>
        <ExcerptText excerpt={mainExcerpt} variant={collection === 'notes' ? 'body' : 'strong'} />
        {otherExcerpts.map((excerpt, index) => (
          <ExcerptText key={index} excerpt={excerpt} variant="secondary" />
        ))}
        <SearchResultDetails collection={collection} record={record} />
      </Column>
      <Icon name="chevron-right" tone="muted" />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.md },
});
