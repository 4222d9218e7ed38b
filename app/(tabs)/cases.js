import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CaseCard } from '../../components/cases/CaseCard.js';
import { CaseFilters } from '../../components/cases/CaseFilters.js';
import { Button } from '../../components/ui/Button.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { ListScreen } from '../../components/ui/ListScreen.js';
import { RoundButton } from '../../components/ui/RoundButton.js';
import { TabHeader } from '../../components/ui/TabHeader.js';
import { useProfileFilter } from '../../hooks/profiles/useProfileFilter.js';
import { useFocusedRecords } from '../../hooks/useFocusedRecords.js';
import { filterCases, sortCases } from '../../lib/cases/caseLists.js';

export default function CasesRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const cases = sortCases(useFocusedRecords('cases'));
  const [statusFilter, setStatusFilter] = useState('all');
  const [profileId, setProfileId] = useProfileFilter();
  const hasCases = cases.length > 0;

  function clearFilters() {
    setStatusFilter('all');
    setProfileId(null);
  }

  // An active filter could hide the new case, as if it had not been saved.
  function openNewCase() {
    clearFilters();
    router.navigate('/cases/new');
  }

  const headerButtons = (
    <>
      <RoundButton
        icon="search"
        label={t('search.title')}
        onPress={() => router.navigate('/search')}
      />
      <RoundButton variant="primary" icon="plus" label={t('cases.add')} onPress={openNewCase} />
    </>
  );
  const filters = (
    <CaseFilters
      statusFilter={statusFilter}
      profileId={profileId}
      onChangeStatusFilter={setStatusFilter}
      onChangeProfileId={setProfileId}
    />
  );
  const noMatchesView = (
    <EmptyView
      icon="filter"
      title={t('cases.noMatches.title')}
      message={t('cases.noMatches.message')}
    >
      <Button variant="secondary" title={t('cases.noMatches.action')} onPress={clearFilters} />
    </EmptyView>
  );
  const noCasesView = (
    <EmptyView icon="folder" title={t('cases.empty.title')} message={t('cases.empty.message')}>
      <Button icon="plus" title={t('cases.add')} onPress={openNewCase} />
    </EmptyView>
  );

  return (
    <ListScreen
      header={<TabHeader title={t('cases.title')}>{hasCases && headerButtons}</TabHeader>}
      data={filterCases(cases, { statusFilter, profileId })}
      renderItem={({ item }) => <CaseCard caseRecord={item} />}
      ListHeaderComponent={hasCases ? filters : null}
      ListEmptyComponent={hasCases ? noMatchesView : noCasesView}
    />
  );
}
