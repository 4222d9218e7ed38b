import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useCaseChoice } from '../../hooks/cases/useCaseChoice.js';
import { useFontScale } from '../../hooks/useFontScale.js';
import { SPACE } from '../../lib/design/metrics.js';
import { CaseChoiceSheet } from '../cases/CaseChoiceSheet.js';
import { AddDocumentSheet } from '../documents/AddDocumentSheet.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { layoutStyles, Row } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';

// The window width, at the default text size, from which three titles fit in a row.
const THREE_COLUMN_MIN_WIDTH = 350;
// Above this scale, "documents" is wider than a tile at 320 pt.
const MAX_TILE_FONT_SCALE = 1.7;

function ActionTile({ icon, title, onPress }) {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const flexBasis = width / fontScale >= THREE_COLUMN_MIN_WIDTH ? '30%' : '45%';
  return (
    <Card aria-label={title} style={[styles.tile, { flexBasis }]} onPress={onPress}>
      <Icon name={icon} tone="accent" />
      <Text
        variant="secondaryStrong"
        style={layoutStyles.centeredText}
        maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
      >
        {title}
      </Text>
    </Card>
  );
}

export function QuickActions() {
  const { t } = useTranslation();
  const router = useRouter();
  const { openInCase, sheetProps } = useCaseChoice();
  const [isAddingDocument, setIsAddingDocument] = useState(false);

  return (
    <Row wraps style={styles.grid}>
      <ActionTile
        icon="bell"
        title={t('reminders.add')}
        onPress={() => router.navigate('/reminders/new')}
      />
      <ActionTile
        icon="edit-3"
        title={t('notes.add')}
        onPress={() => openInCase((caseId) => `/cases/${caseId}/notes/new`)}
      />
      <ActionTile
        icon="camera"
        title={t('documents.add')}
        onPress={() => setIsAddingDocument(true)}
      />
      <ActionTile
        icon="list"
        title={t('home.actions.reminders')}
        onPress={() => router.navigate('/reminders')}
      />
      <ActionTile
        icon="hash"
        title={t('calculator.title')}
        onPress={() => router.navigate('/calculator')}
      />
      <ActionTile
        icon="file-text"
        title={t('home.actions.documents')}
        onPress={() => router.navigate('/documents')}
      />
      {sheetProps && <CaseChoiceSheet {...sheetProps} />}
      {isAddingDocument && <AddDocumentSheet onClose={() => setIsAddingDocument(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 0,
    paddingVertical: SPACE.md,
  },
});
