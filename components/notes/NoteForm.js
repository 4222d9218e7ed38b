import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDeleteNote } from '../../hooks/notes/useDeleteNote.js';
import { useNoteForm } from '../../hooks/notes/useNoteForm.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { NOTE_TYPES } from '../../lib/notes/noteSchema.js';
import { useToday } from '../../providers/ClockProvider.js';
import { ChoiceField } from '../forms/ChoiceField.js';
import { DateField } from '../forms/DateTimeFields.js';
import { SubmitButton } from '../forms/SubmitButton.js';
import { TextField } from '../forms/TextField.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';
import { StackHeader } from '../ui/StackHeader.js';
import { SwitchRow } from '../ui/SwitchRow.js';
import { AutosaveGuard } from './AutosaveGuard.js';
import { ResumedDraftBanner } from './ResumedDraftBanner.js';

function PinField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'isPinned' });
  return (
    <ListGroup>
      <SwitchRow
        icon="bookmark"
        title={t('notes.pin')}
        value={field.value}
        onChange={field.onChange}
      />
    </ListGroup>
  );
}

/**
 * Edits `note`, or creates one in `caseRecord` when it is undefined. Unlike a `FormScreen`, it closes
 * without a question, because its edits stay in a draft.
 */
export function NoteForm({ caseRecord, note }) {
  const { t } = useTranslation();
  const today = useToday();
  const goBack = useGoBack();
  const deleteNote = useDeleteNote();
  const isSavedRef = useRef(false);
  const { form, autosave, isResumed, saveValues, discardDraft } = useNoteForm(caseRecord.id, note);
  const { control } = form;
  const typeOptions = NOTE_TYPES.map((type) => ({ value: type, label: t(`notes.types.${type}`) }));

  async function saveAndLeave(values) {
    if (!isSavedRef.current && (await saveValues(values))) {
      isSavedRef.current = true;
      goBack();
    }
  }

  return (
    <ScrollScreen
      header={
        <StackHeader title={t(note ? 'notes.edit' : 'notes.new')} subtitle={caseRecord.title} />
      }
      footer={<SubmitButton form={form} onSubmit={saveAndLeave} />}
    >
      {isResumed && <ResumedDraftBanner onDiscard={discardDraft} />}
      <Card>
        <TextField
          control={control}
          name="text"
          label={t('notes.fields.text')}
          placeholder={t('notes.fields.textPlaceholder')}
          autoFocus={note === undefined}
          multiline
        />
        <ChoiceField
          control={control}
          name="type"
          label={t('notes.fields.type')}
          options={typeOptions}
        />
        <DateField control={control} name="date" label={t('notes.fields.date')} maxDate={today} />
      </Card>
      <PinField control={control} />
      {note && (
        <Button
          variant="danger"
          icon="trash-2"
          title={t('notes.delete')}
          onPress={() => deleteNote(note)}
        />
      )}
      <AutosaveGuard autosave={autosave} />
    </ScrollScreen>
  );
}
