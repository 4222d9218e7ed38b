import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useExportModel } from '../../hooks/export/useExportModel.js';
import { useMaskText } from '../../hooks/identifiers/useMaskText.js';
import { usePageStyle } from '../../hooks/usePageStyle.js';
import { SPACE } from '../../lib/design/metrics.js';
import { DEFAULT_EXPORT_OPTIONS } from '../../lib/export/exportOptions.js';
import { getSubjectName } from '../../lib/export/exportSubjects.js';
import { joinDetails } from '../../lib/text/joinDetails.js';
import { SelectField } from '../forms/SelectField.js';
import { EmptyRow } from '../ui/EmptyRow.js';
import { Column } from '../ui/Layout.js';
import { ListScreen } from '../ui/ListScreen.js';
import { Section } from '../ui/Section.js';
import { StackHeader } from '../ui/StackHeader.js';
import { Text } from '../ui/Text.js';
import { ExportOptions } from './ExportOptions.js';
import { PreviewBlock } from './PreviewBlock.js';
import { ShareExportButton } from './ShareExportButton.js';

function SubjectField({ control, subjects, selectedSubject }) {
  const { t } = useTranslation();
  const maskText = useMaskText();
  const options = subjects.map((subject) => {
    const typeText = t(`export.subject.types.${subject.collection}`);
    return {
      value: subject.record.id,
      label: maskText(getSubjectName(subject)),
      description: maskText(joinDetails([typeText, subject.record.formType])),
    };
  });

  return (
    <SelectField
      control={control}
      name="subjectId"
      label={t('export.subject.label')}
      placeholder={t('export.subject.placeholder')}
      hint={!selectedSubject && t('export.subject.hint')}
      icon={selectedSubject?.collection === 'profiles' ? 'user' : 'folder'}
      options={options}
    />
  );
}

/** No subject is selected at first if `initialSubjectId` names none of `subjects`. */
export function ExportForm({ subjects, initialSubjectId }) {
  const { t } = useTranslation();
  const pageStyle = usePageStyle();
  const { control } = useForm({ defaultValues: { subjectId: initialSubjectId } });
  const subjectId = useWatch({ control, name: 'subjectId' });
  const subject = subjects.find(({ record }) => record.id === subjectId);
  const [options, setOptions] = useState(DEFAULT_EXPORT_OPTIONS);
  const model = useExportModel(subject, options);
  const blocks = model?.blocks ?? [];

  return (
    <ListScreen
      header={<StackHeader title={t('export.title')} />}
      footer={<ShareExportButton model={model} />}
      contentContainerStyle={[pageStyle, styles.content]}
      data={blocks}
      renderItem={({ item, index }) => (
        <PreviewBlock block={item} isFirst={index === 0} isLast={index === blocks.length - 1} />
      )}
      ListHeaderComponent={
        <Column gap="lg" style={styles.controls}>
          <SubjectField control={control} subjects={subjects} selectedSubject={subject} />
          <ExportOptions options={options} onChange={setOptions} />
          <Section title={t('export.preview.title')}>
            <Text variant="secondary" tone="muted">
              {t('export.preview.hint')}
            </Text>
          </Section>
        </Column>
      }
      ListEmptyComponent={<EmptyRow icon="file-text" message={t('export.preview.empty')} />}
    />
  );
}

const styles = StyleSheet.create({
  // The blocks of the preview have no gap between them.
  content: { paddingBottom: SPACE.xxl },
  controls: { paddingBottom: SPACE.md },
});
