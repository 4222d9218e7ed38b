import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { findForm, listFormSuggestions } from '../../lib/cases/forms.js';
import { REDUCED_MAX_FONT_SCALE, SPACE } from '../../lib/design/metrics.js';
import { TextField } from '../forms/TextField.js';
import { Card } from '../ui/Card.js';
import { Column } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';

const MAX_SUGGESTION_COUNT = 10;

export function FormTypeField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'formType' });
  const selectedForm = findForm(field.value);
  const suggestions = listFormSuggestions(field.value)
    .filter((form) => form !== selectedForm)
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <Column>
      <TextField
        control={control}
        name="formType"
        label={t('cases.fields.formType')}
        placeholder={t('cases.fields.formTypePlaceholder')}
        hint={selectedForm?.title}
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.row}
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map((form) => (
            <Card
              key={form.number}
              style={styles.suggestion}
              onPress={() => field.onChange(form.number)}
            >
              <Text variant="strong" tone="accent">
                {form.number}
              </Text>
              <Text
                variant="secondary"
                tone="muted"
                numberOfLines={2}
                maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
              >
                {form.title}
              </Text>
            </Card>
          ))}
        </ScrollView>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACE.lg },
  suggestions: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  suggestion: { maxWidth: 240, gap: 0, padding: SPACE.md },
});
