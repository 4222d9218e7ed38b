import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeleteChecklistItem } from '../../hooks/checklists/useDeleteChecklistItem.js';
import { useCommitWithReminder } from '../../hooks/reminders/useCommitWithReminder.js';
import { useNotificationOffsetDays } from '../../hooks/reminders/useNotificationOffsetDays.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { checklistItemFormSchema } from '../../lib/checklists/checklistItemSchema.js';
import { updateChecklistItem } from '../../lib/checklists/checklistOperations.js';
import { MIN_TOUCH_SIZE } from '../../lib/design/metrics.js';
import { DateField } from '../forms/DateTimeFields.js';
import { FormScreen } from '../forms/FormScreen.js';
import { TextField } from '../forms/TextField.js';
import { RemindMeField } from '../reminders/RemindMeField.js';
import { SampleCaseBanner } from '../sample/SampleCaseBanner.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Checkbox } from '../ui/Checkbox.js';
import { Text } from '../ui/Text.js';
import { ItemDocumentField } from './ItemDocumentField.js';

const DEFAULT_OFFSET_DAYS = [1];

function DoneField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'done' });
  const label = t('checklists.fields.done');
  return (
    <Checkbox label={label} isChecked={field.value} onPress={() => field.onChange(!field.value)}>
      <Text variant="strong">{label}</Text>
    </Checkbox>
  );
}

export function ChecklistItemForm({ caseRecord, item }) {
  const { t } = useTranslation();
  const commitWithReminder = useCommitWithReminder();
  const deleteItem = useDeleteChecklistItem();
  const notificationOffsetDays = useNotificationOffsetDays(item);
  const form = useSchemaForm(checklistItemFormSchema, { ...item, notificationOffsetDays });
  const { control, resetField } = form;
  const { id, caseId, done, documentId } = item;

  // Adding a document links and completes the stored item while this form is open.
  useEffect(() => {
    resetField('done', { defaultValue: done });
    resetField('documentId', { defaultValue: documentId });
  }, [documentId, done, resetField]);

  return (
    <FormScreen
      form={form}
      title={t('checklists.edit')}
      subtitle={caseRecord.title}
      onSave={(values) => commitWithReminder(updateChecklistItem, { id, caseId, values })}
    >
      <SampleCaseBanner caseId={caseId} />
      <Card>
        <TextField
          control={control}
          name="text"
          label={t('checklists.fields.text')}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          style={styles.textInput}
        />
        <DoneField control={control} />
      </Card>
      <Card>
        <DateField
          control={control}
          name="dueDate"
          label={t('checklists.fields.dueDate')}
          isOptional
        />
        <RemindMeField
          control={control}
          dateName="dueDate"
          defaultOffsetDays={DEFAULT_OFFSET_DAYS}
        />
      </Card>
      <Card>
        <ItemDocumentField control={control} item={item} />
      </Card>
      <Button
        variant="danger"
        icon="trash-2"
        title={t('checklists.delete')}
        onPress={() => deleteItem(item)}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ textInput: { minHeight: MIN_TOUCH_SIZE } });
