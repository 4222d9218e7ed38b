import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCapture } from '../../hooks/scans/useCapture.js';
import { useRecordId } from '../../hooks/useRecordId.js';
import { createDraft } from '../../lib/scans/scanDrafts.js';
import { ProgressDialog } from '../ui/ProgressDialog.js';
import { SourceSheet } from './SourceSheet.js';

/**
 * Captures the first content of a new document, then opens its draft. With `checklistItemId`,
 * saving the document also completes that item of the case `caseId`.
 */
export function AddDocumentSheet({ caseId, profileId, checklistItemId, onClose }) {
  const { t } = useTranslation();
  const router = useRouter();
  const id = useRecordId();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  function closeAndOpenDraft(draft) {
    onClose();
    if (draft) {
      router.navigate(`/scans/${id}`);
    }
  }

  const { progress, captureFrom } = useCapture({
    draft: createDraft({ id, caseId, profileId, checklistItemId }),
    onCameraDenied: () => setIsCameraDenied(true),
    onEnd: closeAndOpenDraft,
  });

  if (progress) {
    return <ProgressDialog {...progress} />;
  }
  return (
    <SourceSheet
      title={t('documents.add')}
      isCameraDenied={isCameraDenied}
      onSelect={captureFrom}
      onClose={onClose}
    />
  );
}
