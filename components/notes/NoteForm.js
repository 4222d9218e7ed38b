import { useTranslation } from 'react-i18next';
import { useCommit } from '../../hooks/useCommit.js';
import { useRecordId } from '../../hooks/useRecordId.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { deleteNote, saveNote } from '../../lib/notes/noteOperations.js';
import { noteFormSchema } from '../../lib/notes/noteSchema.js';
import { useToday } from '../../providers/ClockProvider.js';
import { DateField } from '../forms/DateTimeFields.js';
import { FormScreen } from '../forms/FormScreen.js';
import { TextField } from '../forms/TextField.js';
import { Card } from '../ui/Card.js';
import { DeleteButton } from '../ui/DeleteButton.js';

/** Edits `note`, or creates one in `caseRecord` when it is undefined. */
export function NoteForm({ caseRecord, note }) {
  const { t } = useTranslation();
  const today = useToday();
  const commit = useCommit();
  const reference = { id: useRecordId(note), caseId: caseRecord.id };
  const form = useSchemaForm(noteFormSchema, note ?? { text: '', date: today, type: 'general' });

  return (
    <FormScreen
      form={form}
      title={t(note ? 'notes.edit' : 'notes.new')}
      subtitle={caseRecord.title}
      onSave={(values) => commit(saveNote, { ...reference, values })}
    >
      <Card>
        <TextField control={form.control} name="text" label={t('notes.fields.text')} multiline />
        <DateField control={form.control} name="date" label={t('notes.fields.date')} />
      </Card>
      {note && (
        <DeleteButton
          title={t('notes.delete.action')}
          question={t('notes.delete.question')}
          onDelete={() => commit(deleteNote, reference)}
        />
      )}
    </FormScreen>
  );
}
