import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { STATUS_FILTERS } from '../../lib/civics/studyList.js';
import { ActionSheet } from '../ui/ActionSheet.js';
import { FilterChips } from '../ui/FilterChips.js';
import { Column } from '../ui/Layout.js';
import { PickerButton } from '../ui/PickerButton.js';
import { SearchInput } from '../ui/SearchInput.js';

function CategoryPicker({ categories, value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('civics.study.categoryFilter');
  const formatCategory = (category) =>
    category === null ? t('civics.study.allCategories') : t(`civics.categories.${category}`);
  const actions = [null, ...categories].map((category) => ({
    role: 'radio',
    'aria-checked': category === value,
    title: formatCategory(category),
    trailingIcon: category === value ? 'check' : null,
    onPress: () => onChange(category),
  }));

  return (
    <View>
      <PickerButton
        label={label}
        icon="list"
        valueText={formatCategory(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet title={label} actions={actions} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

/** Edits `filters`, which is `{ query, category, statusFilter }`. */
export function StudyFilters({ categories, filters, onChange }) {
  const { t } = useTranslation();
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
      <CategoryPicker
        categories={categories}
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
