import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getEntryTone } from '../../lib/agenda/entryAppearance.js';
import { SPACE } from '../../lib/design/metrics.js';
import { layoutStyles, Row } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';
import { Dot } from './Dot.js';

const TONES = ['danger', 'warning', 'information', 'success', 'accent', 'neutral'];

/** Names the dot colors that `entries` use. */
export function CalendarLegend({ entries }) {
  const { t } = useTranslation();
  const usedTones = new Set(entries.map(getEntryTone));

  return (
    <Row wraps gap="md" style={styles.legend}>
      {TONES.filter((tone) => usedTones.has(tone)).map((tone) => (
        <Row key={tone} gap="xs" style={layoutStyles.shrink}>
          <Dot tone={tone} />
          <Text variant="badge" tone="muted" style={layoutStyles.shrink}>
            {t(`calendar.legend.${tone}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
