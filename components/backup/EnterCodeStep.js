import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { recoveryCodeFormSchema } from '../../lib/backup/recoveryCode.js';
import { SubmitButton } from '../forms/SubmitButton.js';
import { TextField } from '../forms/TextField.js';
import { Card } from '../ui/Card.js';
import { LabeledValue } from '../ui/LabeledValue.js';
import { TaskScreen } from './TaskScreen.js';

export function EnterCodeStep({ header, task, fileName, onSubmit, children }) {
  const { t } = useTranslation();
  // Unlike `useSchemaForm`, it validates on submit: a partly typed code is not an error.
  const form = useForm({
    resolver: valibotResolver(recoveryCodeFormSchema),
    defaultValues: { recoveryCode: '' },
  });

  function submitCode({ recoveryCode }) {
    Keyboard.dismiss();
    return onSubmit(recoveryCode);
  }

  return (
    <TaskScreen
      header={header}
      task={task}
      progressLabel={t('backup.verify.progress')}
      actions={<SubmitButton form={form} title={t('backup.verify.start')} onSubmit={submitCode} />}
    >
      <Card>
        <LabeledValue label={t('backup.contents.file')} value={fileName} />
      </Card>
      <TextField
        multiline
        control={form.control}
        name="recoveryCode"
        label={t('backup.code.label')}
        hint={t('backup.code.typingHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType="ascii-capable"
      />
      {children}
    </TaskScreen>
  );
}
