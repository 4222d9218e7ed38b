import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSaveDraft } from '../../hooks/scans/useSaveDraft.js';
import { useToast } from '../../hooks/useToast.js';
import { formatPageCount } from '../../lib/documents/pageCount.js';
import { selectPreviousDocument } from '../../lib/documents/previousDocument.js';
import { getRecordRoute } from '../../lib/navigation/recordRoutes.js';
import { shouldOfferDate } from '../../lib/scans/scanDrafts.js';
import { joinDetails } from '../../lib/text/joinDetails.js';
import { useOverlayStore } from '../../providers/OverlayProvider.js';
import { useRepository } from '../../providers/RecordsProvider.js';
import { DocumentFields } from '../documents/DocumentFields.js';
import { SubmitButton } from '../forms/SubmitButton.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';
import { StackHeader } from '../ui/StackHeader.js';

const WARNING_TONES = ['warning', 'danger'];

/** Saves `draft` as a new document with the details in `form`. */
export function DetailsStep({ draft, form }) {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useToast();
  const overlayStore = useOverlayStore();
  const { store } = useRepository();
  const saveAsDocument = useSaveDraft(draft);
  const pageCount = draft.pdf ? draft.pdf.pageCount : draft.pages.length;
  const subtitle = joinDetails([draft.pdf && t('documents.pdf'), formatPageCount(pageCount, t)]);

  async function saveAndConfirm(details) {
    const isSaved = await saveAsDocument(details);
    // The confirmation must not replace a toast that says a notification was not scheduled.
    const hasWarning = WARNING_TONES.includes(overlayStore.getState().toast?.tone);
    const hasNextStep =
      shouldOfferDate(draft, details) ||
      selectPreviousDocument(store.getState(), details) !== undefined;
    if (isSaved && !hasWarning && !hasNextStep) {
      const openDocument = () => router.navigate(getRecordRoute('documents', draft));
      showToast({
        message: t('documents.saved.message'),
        action: { title: t('documents.saved.view'), onPress: openDocument },
      });
    }
  }

  return (
    <ScrollScreen
      header={<StackHeader title={t('documents.new')} subtitle={subtitle} />}
      footer={<SubmitButton form={form} onSubmit={saveAndConfirm} />}
    >
      <DocumentFields form={form} />
    </ScrollScreen>
  );
}
