import { useRouter } from 'expo-router';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNoteDraft } from '../../hooks/notes/useNoteDraft.js';
import { formatCalendarDate } from '../../lib/dates/dateText.js';
import { SPACE } from '../../lib/design/metrics.js';
import { getRecordRoute } from '../../lib/navigation/recordRoutes.js';
import { joinDetails } from '../../lib/text/joinDetails.js';
import { SampleBadge } from '../sample/SampleBadge.js';
import { Badge } from '../ui/Badge.js';
import { Card } from '../ui/Card.js';
import { Column, Row } from '../ui/Layout.js';
import { RoundButton } from '../ui/RoundButton.js';
import { Text } from '../ui/Text.js';
import { NoteActionSheet } from './NoteActionSheet.js';

const ICON_BY_TYPE = { general: 'edit-3', call: 'phone', letter: 'mail', lawyer: 'briefcase' };

export const NoteCard = memo(function NoteCard({ note, maxLineCount }) {
  const { t } = useTranslation();
  const router = useRouter();
  const draft = useNoteDraft(note.caseId, note);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const dateText = formatCalendarDate(note.date);
  const typeText = t(`notes.types.${note.type}`);

  return (
    <View>
      <Card onPress={() => router.navigate(getRecordRoute('notes', note))}>
        <Column>
          <Row wraps style={styles.heading}>
            <Text variant="secondaryStrong">{dateText}</Text>
            <Badge icon={ICON_BY_TYPE[note.type]} text={typeText} />
            {note.isPinned && <Badge icon="bookmark" tone="accent" text={t('notes.pinned')} />}
            {draft && <Badge tone="information" text={t('notes.draft.unsavedChanges')} />}
            <SampleBadge record={note} />
          </Row>
          <Text numberOfLines={maxLineCount}>{note.text}</Text>
        </Column>
      </Card>
      <View style={styles.optionsButton}>
        <RoundButton
          variant="plain"
          icon="more-horizontal"
          label={t('notes.options', { date: dateText })}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {isSheetOpen && (
        <NoteActionSheet
          note={note}
          title={joinDetails([dateText, typeText])}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { paddingRight: SPACE.xxxl },
  optionsButton: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
});
