import partition from 'lodash/partition.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import civicsLinks from '../../assets/data/civics-links.json';
import jurisdictions from '../../assets/data/jurisdictions.json';
import { useCivicsSettings } from '../../hooks/civics/useCivicsSettings.js';
import { useCivicsTest } from '../../hooks/civics/useCivicsTest.js';
import { useCommit } from '../../hooks/useCommit.js';
import { useOpenUrl } from '../../hooks/useOpenUrl.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { variableAnswersFormSchema } from '../../lib/civics/civicsSchemas.js';
import { saveVariableAnswers } from '../../lib/civics/civicsSettings.js';
import {
  findBundledAnswer,
  isLocalOffice,
  listTypedAnswerTypes,
} from '../../lib/civics/variableAnswers.js';
import { FormScreen } from '../forms/FormScreen.js';
import { SelectField } from '../forms/SelectField.js';
import { TextField } from '../forms/TextField.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';
import { LookupButton } from './LookupButton.js';

const JURISDICTION_OPTIONS = jurisdictions.map(({ code, name }) => ({ value: code, label: name }));

function TypedAnswerField({ control, answerType }) {
  const { t } = useTranslation();
  return (
    <TextField
      control={control}
      name={`typedAnswers.${answerType}`}
      label={t(`civics.variableAnswers.fields.${answerType}`)}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}

export function VariableAnswersForm() {
  const { t } = useTranslation();
  const commit = useCommit();
  const openUrl = useOpenUrl();
  const civicsTest = useCivicsTest();
  const form = useSchemaForm(variableAnswersFormSchema, useCivicsSettings());
  const { control } = form;
  const jurisdictionCode = useWatch({ control, name: 'jurisdictionCode' });
  const capital = findBundledAnswer('stateCapital', jurisdictionCode);
  const answerTypes = listTypedAnswerTypes(civicsTest, jurisdictionCode);
  const [localTypes, nationalTypes] = partition(answerTypes, isLocalOffice);

  return (
    <FormScreen
      form={form}
      title={t('civics.variableAnswers.title')}
      onSave={(values) => commit(saveVariableAnswers, values)}
    >
      <Text tone="muted">{t('civics.variableAnswers.explanation')}</Text>
      <Card title={t('civics.variableAnswers.local')}>
        <SelectField
          control={control}
          name="jurisdictionCode"
          icon="map-pin"
          label={t('civics.variableAnswers.jurisdiction')}
          placeholder={t('civics.variableAnswers.jurisdictionPlaceholder')}
          hint={capital && t('civics.variableAnswers.capital', { capital })}
          options={JURISDICTION_OPTIONS}
        />
        {localTypes.map((answerType) => (
          <View key={answerType}>
            <TypedAnswerField control={control} answerType={answerType} />
            <LookupButton answerType={answerType} style={styles.lookupButton} />
          </View>
        ))}
      </Card>
      <Card title={t('civics.variableAnswers.national')}>
        <Button
          variant="secondary"
          icon="external-link"
          title={t('civics.variableAnswers.openUpdates')}
          onPress={() => openUrl(civicsLinks.testUpdates)}
        />
        {nationalTypes.map((answerType) => (
          <TypedAnswerField key={answerType} control={control} answerType={answerType} />
        ))}
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ lookupButton: { alignSelf: 'flex-start' } });
