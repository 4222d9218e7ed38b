import { useTranslation } from 'react-i18next';
import { CivicsOverview } from '../../components/civics/CivicsOverview.js';
import { InterviewPrepSection } from '../../components/prepCards/InterviewPrepSection.js';
import { ScrollScreen } from '../../components/ui/ScrollScreen.js';
import { TabHeader } from '../../components/ui/TabHeader.js';

export default function PrepRoute() {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<TabHeader title={t('navigation.tabs.prep')} />}>
      <InterviewPrepSection />
      <CivicsOverview />
    </ScrollScreen>
  );
}
