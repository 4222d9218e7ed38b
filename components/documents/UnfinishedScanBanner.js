import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { selectUnfinishedDraft } from '../../lib/scans/scanDrafts.js';
import { useRecordsSelector } from '../../providers/RecordsProvider.js';
import { Banner } from '../ui/Banner.js';

function DraftBanner({ draft }) {
  const { t } = useTranslation();
  const router = useRouter();
  const title = t(draft.pdf ? 'documents.unfinished.pdfTitle' : 'documents.unfinished.scanTitle');
  const message = draft.pdf
    ? t('documents.unfinished.pdfMessage')
    : t('documents.unfinished.scanMessage', { count: draft.pages.length });
  const action = {
    title: t('documents.unfinished.continue'),
    onPress: () => router.navigate(`/scans/${draft.id}`),
  };
  return <Banner icon="file-plus" title={title} message={message} action={action} />;
}

/** Offers to continue a scan that was not saved, and renders nothing without one. */
export function UnfinishedScanBanner() {
  const draft = useRecordsSelector(selectUnfinishedDraft);
  return draft ? <DraftBanner draft={draft} /> : null;
}
