import { useTranslation } from 'react-i18next';
import { useCommit } from '../../hooks/useCommit.js';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo.js';
import { useRecordId } from '../../hooks/useRecordId.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { deletePrepCard, savePrepCard } from '../../lib/prepCards/prepCardOperations.js';
import { prepCardFormSchema } from '../../lib/prepCards/prepCardSchema.js';
import { FormScreen } from '../forms/FormScreen.js';
import { TextField } from '../forms/TextField.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';

/** `card` is undefined for a new card. */
export function PrepCardForm({ caseRecord, card }) {
  const { t } = useTranslation();
  const commit = useCommit();
  const deleteWithUndo = useDeleteWithUndo();
  const reference = { id: useRecordId(card), caseId: caseRecord.id };
  const form = useSchemaForm(prepCardFormSchema, card ?? { question: '', answer: '' });

  return (
    <FormScreen
      form={form}
      title={t(card ? 'prepCards.edit' : 'prepCards.new')}
      subtitle={caseRecord.title}
      onSave={(values) => commit(savePrepCard, { ...reference, values })}
    >
      <Card>
        <TextField
          control={form.control}
          name="question"
          label={t('prepCards.fields.question')}
          placeholder={t('prepCards.fields.questionPlaceholder')}
          autoFocus={!card}
          multiline
        />
        <TextField
          control={form.control}
          name="answer"
          label={t('prepCards.fields.answer')}
          hint={t('prepCards.fields.answerHint')}
          multiline
        />
      </Card>
      {card && (
        <Button
          variant="danger"
          icon="trash-2"
          title={t('prepCards.delete')}
          onPress={() => deleteWithUndo(deletePrepCard, reference, t('prepCards.deleted'))}
        />
      )}
    </FormScreen>
  );
}
