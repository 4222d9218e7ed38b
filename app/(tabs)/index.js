import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddCaseButton } from '../../components/cases/AddCaseButton.js';
import { AddDocumentSheet } from '../../components/documents/AddDocumentSheet.js';
import { UnfinishedScanBanner } from '../../components/documents/UnfinishedScanBanner.js';
import { HomeContent } from '../../components/home/HomeContent.js';
import { NotificationBanner } from '../../components/reminders/NotificationBanner.js';
import { ExploreSampleButton } from '../../components/sample/ExploreSampleButton.js';
import { Button } from '../../components/ui/Button.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { RoundButton } from '../../components/ui/RoundButton.js';
import { ScrollScreen } from '../../components/ui/ScrollScreen.js';
import { TabHeader } from '../../components/ui/TabHeader.js';
import { useHasRecords } from '../../hooks/home/useHasRecords.js';
import { formatWeekdayDate } from '../../lib/dates/dateText.js';
import { useToday } from '../../providers/ClockProvider.js';

export default function HomeRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useToday();
  const hasCases = useHasRecords(['cases']);
  const hasOtherRecords = useHasRecords(['profiles', 'documents', 'reminders']);
  const [isAddingDocument, setIsAddingDocument] = useState(false);

  return (
    <ScrollScreen
      header={
        <TabHeader overline={formatWeekdayDate(today)} title={t('common.appName')}>
          <RoundButton
            icon="search"
            label={t('search.title')}
            onPress={() => router.navigate('/search')}
          />
          <RoundButton
            icon="settings"
            label={t('settings.title')}
            onPress={() => router.navigate('/settings')}
          />
        </TabHeader>
      }
    >
      <NotificationBanner />
      <UnfinishedScanBanner />
      {hasCases || hasOtherRecords ? (
        <HomeContent hasCases={hasCases} />
      ) : (
        <EmptyView
          icon="folder-plus"
          title={t('home.empty.title')}
          message={t('home.empty.message')}
        >
          <AddCaseButton />
          <Button
            variant="secondary"
            icon="camera"
            title={t('documents.add')}
            onPress={() => setIsAddingDocument(true)}
          />
          <ExploreSampleButton />
        </EmptyView>
      )}
      {isAddingDocument && <AddDocumentSheet onClose={() => setIsAddingDocument(false)} />}
    </ScrollScreen>
  );
}
