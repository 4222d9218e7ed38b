import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card.js';
import { Column } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';

/** Shows the `notes` field of a case, and opens the case form that edits it. */
export function CaseNotesCard({ caseId, caseNotes, maxLineCount }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Card onPress={() => router.navigate(`/cases/${caseId}/edit`)}>
      <Column gap="xs">
        <Text variant="label" tone="muted">
          {t('cases.fields.notes')}
        </Text>
        <Text numberOfLines={maxLineCount}>{caseNotes}</Text>
      </Column>
    </Card>
  );
}
