import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NAME_SUGGESTIONS } from '../../lib/documents/documentForm.js';
import { FilterChips } from '../ui/FilterChips.js';

const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

function SuggestionRow({ form, ownerType }) {
  const { t } = useTranslation();
  const name = useWatch({ control: form.control, name: 'name' });
  const options = NAME_SUGGESTIONS[ownerType].map(({ id, type }) => {
    const label = t(`documents.suggestions.${id}`);
    return { value: label, label, type };
  });

  function applySuggestion(suggestedName) {
    const { type } = options.find((option) => option.value === suggestedName);
    form.setValue('name', suggestedName, SET_VALUE_OPTIONS);
    form.setValue('type', type, SET_VALUE_OPTIONS);
    form.setValue('ownerType', ownerType, SET_VALUE_OPTIONS);
  }

  return (
    <FilterChips
      label={t(`documents.suggestionGroups.${ownerType}`)}
      options={options}
      value={name}
      onChange={applySuggestion}
    />
  );
}

/** Fills in the name, type and owner type of a common document with one tap. */
export function NameSuggestions({ form }) {
  return (
    <View>
      <SuggestionRow form={form} ownerType="profile" />
      <SuggestionRow form={form} ownerType="case" />
    </View>
  );
}
