import { useRouter } from 'expo-router';
import { deleteDocument, saveDocument } from '../../lib/documents/documentOperations.js';
import { openScanAsDraft } from '../../lib/scans/draftEditing.js';
import { useRepository } from '../../providers/RecordsProvider.js';
import { useServices } from '../../providers/ServicesContext.js';
import { useAsyncAction } from '../useAsyncAction.js';
import { useCommit } from '../useCommit.js';

export function useDocumentActions(documentRecord) {
  const router = useRouter();
  const services = useServices();
  const repository = useRepository();
  const commit = useCommit();
  const { id, caseId, isArchived } = documentRecord;

  const [editPages] = useAsyncAction(async () => {
    await openScanAsDraft(services, repository, documentRecord);
    router.navigate(`/scans/${id}`);
  });

  return {
    editDetails: () => router.navigate(`/documents/${id}/edit`),
    editPages,
    toggleArchived: () => commit(saveDocument, { id, caseId, values: { isArchived: !isArchived } }),
    deleteRecord: () => commit(deleteDocument, { id, caseId }),
  };
}
