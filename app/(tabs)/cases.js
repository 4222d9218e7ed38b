import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CaseCard } from '../../components/cases/CaseCard.js';
import { Button } from '../../components/ui/Button.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { ListScreen } from '../../components/ui/ListScreen.js';
import { RoundButton } from '../../components/ui/RoundButton.js';
import { TabHeader } from '../../components/ui/TabHeader.js';
import { useAllRecords } from '../../hooks/useRecords.js';
import { sortCases } from '../../lib/cases/caseLists.js';

export default function CasesRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const cases = sortCases(useAllRecords('cases'));
  const openNewCase = () => router.push('/cases/new');

  return (
    <ListScreen
      header={
        <TabHeader title={t('cases.title')}>
          {cases.length > 0 && (
            <RoundButton
              variant="primary"
              icon="plus"
              label={t('cases.add')}
              onPress={openNewCase}
            />
          )}
        </TabHeader>
      }
      data={cases}
      renderItem={({ item }) => <CaseCard caseRecord={item} />}
      ListEmptyComponent={
        <EmptyView icon="folder" title={t('cases.empty.title')} message={t('cases.empty.message')}>
          <Button icon="plus" title={t('cases.add')} onPress={openNewCase} />
        </EmptyView>
      }
    />
  );
}
