import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../hooks/useGoBack.js';
import { getRecordRoute } from '../../lib/navigation/recordRoutes.js';
import { DocumentRow } from '../documents/DocumentRow.js';
import { NoticeDateOptions } from '../documents/NoticeDateOptions.js';
import { Button } from '../ui/Button.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';
import { Section } from '../ui/Section.js';
import { StackHeader } from '../ui/StackHeader.js';
import { Text } from '../ui/Text.js';

/** Offers to add the date of a notice that was just saved. */
export function NoticeSavedScreen({ documentRecord }) {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();

  return (
    <ScrollScreen header={<StackHeader title={t('documents.noticeDates.title')} />}>
      <ListGroup>
        <DocumentRow
          documentRecord={documentRecord}
          trailingIcon="chevron-right"
          onPress={() => router.navigate(getRecordRoute('documents', documentRecord))}
        />
      </ListGroup>
      <Section title={t('documents.noticeDates.question')}>
        <Text tone="muted">
          {t(
            documentRecord.caseId
              ? 'documents.noticeDates.message'
              : 'documents.noticeDates.noCaseMessage',
          )}
        </Text>
        <NoticeDateOptions
          documentRecord={documentRecord}
          onSelect={(route) => router.replace(route)}
        />
      </Section>
      <Button variant="secondary" title={t('documents.noticeDates.skip')} onPress={goBack} />
    </ScrollScreen>
  );
}
