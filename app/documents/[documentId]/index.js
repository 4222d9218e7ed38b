import { Stack } from 'expo-router';
import { DocumentViewer } from '../../../components/documents/DocumentViewer.js';
import { RecordGuard } from '../../../components/navigation/RecordGuard.js';
import { useRouteDocument } from '../../../hooks/documents/useRouteDocument.js';

// From iOS 26, a swipe anywhere goes back by default. Here it turns or pans a page.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export default function DocumentRoute() {
  const documentRecord = useRouteDocument();
  return (
    <RecordGuard record={documentRecord}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <DocumentViewer documentRecord={documentRecord} />
    </RecordGuard>
  );
}
