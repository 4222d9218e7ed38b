import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMaskText } from '../../hooks/identifiers/useMaskText.js';
import { useAllRecords } from '../../hooks/useRecords.js';
import { sortCases } from '../../lib/cases/caseLists.js';
import { DOCUMENT_TYPES } from '../../lib/documents/documentSchema.js';
import { ProfileFilter } from '../profiles/ProfileFilter.js';
import { FilterChips } from '../ui/FilterChips.js';
import { Column } from '../ui/Layout.js';
import { SearchInput } from '../ui/SearchInput.js';

function CaseFilter({ profileId, caseId, onChange }) {
  const { t } = useTranslation();
  const maskText = useMaskText();
  const caseOptions = sortCases(useAllRecords('cases'))
    .filter((caseRecord) => !profileId || caseRecord.profileId === profileId)
    .map(({ id, title }) => ({ value: id, label: maskText(title) }));

  if (caseOptions.length === 0) {
    return null;
  }
  return (
    <FilterChips
      label={t('documents.filters.case')}
      options={[{ value: null, label: t('documents.filters.allCases') }, ...caseOptions]}
      value={caseId}
      onChange={onChange}
    />
  );
}

/** Edits `filters`, which is `{ query, profileId, caseId, type }`. */
export function DocumentFilters({ filters, hasOwnerFilters, onChange }) {
  const { t } = useTranslation();
  const updateFilters = (changedFilters) => onChange({ ...filters, ...changedFilters });
  const typeOptions = DOCUMENT_TYPES.map((value) => ({
    value,
    label: t(`documents.types.${value}`),
  }));

  return (
    <Column gap="xs">
      <SearchInput
        label={t('documents.search')}
        value={filters.query}
        onChangeText={(query) => updateFilters({ query })}
      />
      <View>
        {hasOwnerFilters && (
          <>
            <ProfileFilter
              profileId={filters.profileId}
              onChange={(profileId) => updateFilters({ profileId, caseId: null })}
            />
            <CaseFilter
              profileId={filters.profileId}
              caseId={filters.caseId}
              onChange={(caseId) => updateFilters({ caseId })}
            />
          </>
        )}
        <FilterChips
          label={t('documents.filters.type')}
          options={[{ value: null, label: t('documents.filters.allTypes') }, ...typeOptions]}
          value={filters.type}
          onChange={(type) => updateFilters({ type })}
        />
      </View>
    </Column>
  );
}
