import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CASE_STATUS_FILTERS } from '../../lib/cases/caseLists.js';
import { ProfileFilter } from '../profiles/ProfileFilter.js';
import { FilterChips } from '../ui/FilterChips.js';

export function CaseFilters({ statusFilter, profileId, onChangeStatusFilter, onChangeProfileId }) {
  const { t } = useTranslation();
  const statusOptions = CASE_STATUS_FILTERS.map((value) => ({
    value,
    label: t(`cases.filter.statuses.${value}`),
  }));

  return (
    <View>
      <FilterChips
        label={t('cases.filter.label')}
        options={statusOptions}
        value={statusFilter}
        onChange={onChangeStatusFilter}
      />
      <ProfileFilter profileId={profileId} onChange={onChangeProfileId} />
    </View>
  );
}
