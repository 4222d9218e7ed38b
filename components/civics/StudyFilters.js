import { useTranslation } from 'react-i18next';
import { STATUS_FILTERS } from '../../lib/civics/studyList.js';
import { FilterChips } from '../ui/FilterChips.js';
import { Column } from '../ui/Layout.js';
import { OptionPicker } from '../ui/OptionPicker.js';
import { SearchInput } from '../ui/SearchInput.js';

/** Edits `filters`, which is `{ query, category, statusFilter }`. */
export function StudyFilters({ categories, filters, onChange }) {
  const { t } = useTranslation();
  const categoryOptions = categories.map((value) => ({
    value,
    label: t(`civics.categories.${value}`),
  }));
  const statusOptions = STATUS_FILTERS.map((value) => ({
    value,
    label: t(`civics.study.statusFilters.${value}`),
  }));

  return (
    <Column>
      <SearchInput
        label={t('civics.study.search')}
        value={filters.query}
        onChangeText={(query) => onChange({ ...filters, query })}
      />
      <OptionPicker
        label={t('civics.study.categoryFilter')}
        icon="list"
        options={[{ value: null, label: t('civics.study.allCategories') }, ...categoryOptions]}
        value={filters.category}
        onChange={(category) => onChange({ ...filters, category })}
      />
      <FilterChips
        label={t('civics.study.statusFilter')}
        options={statusOptions}
        value={filters.statusFilter}
        onChange={(statusFilter) => onChange({ ...filters, statusFilter })}
      />
    </Column>
  );
}
