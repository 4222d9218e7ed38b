import { useRouter } from 'expo-router';
import { memo } from 'react';
import { formatCalendarDate } from '../../lib/dates/dateText.js';
import { getRecordRoute } from '../../lib/navigation/recordRoutes.js';
import { Card } from '../ui/Card.js';
import { Column } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';

export const NoteCard = memo(function NoteCard({ note }) {
  const router = useRouter();
  return (
    <Card onPress={() => router.push(getRecordRoute('notes', note))}>
      <Column gap="xs">
        <Text variant="label" tone="muted">
          {formatCalendarDate(note.date)}
        </Text>
        <Text numberOfLines={4}>{note.text}</Text>
      </Column>
    </Card>
  );
});
