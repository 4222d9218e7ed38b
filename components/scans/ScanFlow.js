import { usePreventRemove } from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useOwnerState } from '../../hooks/documents/useOwnerState.js';
import { useCommit } from '../../hooks/useCommit.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { documentFormSchema, getDraftFormValues } from '../../lib/documents/documentForm.js';
import { hasUnsavedChanges } from '../../lib/scans/scanDrafts.js';
import { deleteDraft } from '../../lib/storage/deleteDraft.js';
import { useRecordsSelector } from '../../providers/RecordsProvider.js';
import { CropStep } from './CropStep.js';
import { DetailsStep } from './DetailsStep.js';
import { LeaveDraftDialog } from './LeaveDraftDialog.js';
import { ReviewStep } from './ReviewStep.js';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Takes `draft` through review, cropping and its details. `savedDocument` is the scan that the
 * draft edits, if any. The steps share one route, so saving returns to where the user started.
 */
export function ScanFlow({ draft, savedDocument }) {
  const navigation = useNavigation();
  const commit = useCommit();
  const form = useSchemaForm(documentFormSchema, getDraftFormValues(useOwnerState(), draft));
  const isChanged = useRecordsSelector((state) => hasUnsavedChanges(state, draft));
  const firstStep = draft.pdf ? 'details' : 'review';
  const [step, setStep] = useState(firstStep);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [blockedAction, setBlockedAction] = useState(null);
  const pageIndex = Math.min(selectedIndex, draft.pages.length - 1);

  function leaveAndDiscard(action) {
    navigation.dispatch(action);
    commit(deleteDraft, draft);
  }

  usePreventRemove(true, ({ data: { action } }) => {
    if (step !== firstStep && BACK_ACTION_TYPES.includes(action.type)) {
      setStep(firstStep);
    } else if (isChanged) {
      setBlockedAction(action);
    } else {
      leaveAndDiscard(action);
    }
  });

  return (
    <>
      {step === 'review' && (
        <ReviewStep
          draft={draft}
          savedDocument={savedDocument}
          pageIndex={pageIndex}
          onSelectPage={setSelectedIndex}
          onCrop={() => setStep('crop')}
          onNext={() => setStep('details')}
        />
      )}
      {step === 'crop' && (
        <CropStep draft={draft} page={draft.pages[pageIndex]} onDone={() => setStep('review')} />
      )}
      {step === 'details' && <DetailsStep draft={draft} form={form} />}
      {blockedAction && (
        <LeaveDraftDialog
          isEdit={savedDocument !== undefined}
          onKeep={() => navigation.dispatch(blockedAction)}
          onDiscard={() => leaveAndDiscard(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </>
  );
}
