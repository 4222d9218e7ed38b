import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/useRecords.js';
import { EmptyRow } from '../ui/EmptyRow.js';
import { Section } from '../ui/Section.js';
import { AddDocumentButton } from './AddDocumentButton.js';
import { DocumentGrid } from './DocumentGrid.js';

export function ProfileDocumentsSection({ profileId }) {
  const { t } = useTranslation();
  const documents = useRecords('documents').filter((record) => record.profileId === profileId);

  return (
    <Section
      title={t('documents.title')}
      count={documents.length}
      action={<AddDocumentButton profileId={profileId} />}
    >
      {documents.length === 0 ? (
        <EmptyRow icon="file-text" message={t('documents.empty.profileMessage')} />
      ) : (
        <DocumentGrid documents={documents} />
      )}
    </Section>
  );
}
