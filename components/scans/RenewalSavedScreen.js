import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDocumentActions } from '../../hooks/documents/useDocumentActions.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { getRecordRoute } from '../../lib/navigation/recordRoutes.js';
import { DocumentRow } from '../documents/DocumentRow.js';
import { Button } from '../ui/Button.js';
import { Column } from '../ui/Layout.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';
import { Section } from '../ui/Section.js';
import { StackHeader } from '../ui/StackHeader.js';
import { Text } from '../ui/Text.js';

/** Offers to archive `previousDocument`. It asks, because a dual national holds two passports. */
export function RenewalSavedScreen({ previousDocument }) {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const { toggleArchived } = useDocumentActions(previousDocument);

  return (
    <ScrollScreen header={<StackHeader title={t('documents.renewal.title')} />}>
      <Section title={t('documents.renewal.question')}>
        <ListGroup>
          <DocumentRow
            documentRecord={previousDocument}
            trailingIcon="chevron-right"
            onPress={() => router.navigate(getRecordRoute('documents', previousDocument))}
          />
        </ListGroup>
        <Text tone="muted">{t('documents.renewal.message')}</Text>
      </Section>
      <Column>
        <Button icon="archive" title={t('documents.renewal.archive')} onPress={toggleArchived} />
        <Button variant="secondary" title={t('documents.renewal.keep')} onPress={goBack} />
      </Column>
    </ScrollScreen>
  );
}
