import { Stack, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { RecordGuard } from '../../components/navigation/RecordGuard.js';
import { NoticeSavedScreen } from '../../components/scans/NoticeSavedScreen.js';
import { RenewalSavedScreen } from '../../components/scans/RenewalSavedScreen.js';
import { ScanFlow } from '../../components/scans/ScanFlow.js';
import { useRecordById } from '../../hooks/useRecords.js';
import { selectPreviousDocument } from '../../lib/documents/previousDocument.js';
import { selectReviewableDraft, shouldOfferDate } from '../../lib/scans/scanDrafts.js';
import { useRecordsSelector } from '../../providers/RecordsProvider.js';

// From iOS 26, a swipe anywhere goes back by default. Here it drags a crop handle.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export default function ScanRoute() {
  const { draftId } = useLocalSearchParams();
  const draft = useRecordsSelector((state) => selectReviewableDraft(state, draftId));
  const documentRecord = useRecordById('documents', draftId);
  // Saving replaces the draft with a document of the same id.
  const [newDraft] = useState(documentRecord ? undefined : draft);
  const newDocument = newDraft && documentRecord;
  const newNotice = newDocument && shouldOfferDate(newDraft, newDocument) ? newDocument : undefined;
  const previousDocument = useRecordsSelector((state) =>
    newDocument && !newNotice ? selectPreviousDocument(state, newDocument) : undefined,
  );

  return (
    <RecordGuard record={newNotice ?? previousDocument ?? draft}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {newNotice && <NoticeSavedScreen documentRecord={newNotice} />}
      {previousDocument && <RenewalSavedScreen previousDocument={previousDocument} />}
      {!newDocument && <ScanFlow draft={draft} savedDocument={documentRecord} />}
    </RecordGuard>
  );
}
