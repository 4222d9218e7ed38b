import { makeStyles } from '@rneui/themed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommit } from '../../hooks/useCommit.js';
import { saveMissingPageCount } from '../../lib/documents/documentOperations.js';
import { useServices } from '../../providers/ServicesContext.js';
import { FieldLayout } from '../forms/FieldLayout.js';
import { Button } from '../ui/Button.js';
import { TextInput } from '../ui/TextInput.js';
import { ViewerMessage } from './ViewerMessage.js';

const INCORRECT_PASSWORD_ERROR = { message: 'documents.password.incorrect' };

function PasswordPrompt({ isRetry, onSubmit }) {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const label = t('documents.password.label');
  const submitPassword = () => onSubmit(password);

  return (
    <ViewerMessage
      icon="lock"
      title={t('documents.password.title')}
      message={t('documents.password.message')}
    >
      <FieldLayout label={label} error={isRetry ? INCORRECT_PASSWORD_ERROR : undefined}>
        <TextInput
          secureTextEntry
          label={label}
          value={password}
          isInvalid={isRetry}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onChangeText={setPassword}
          onSubmitEditing={submitPassword}
        />
      </FieldLayout>
      <Button
        title={t('documents.password.open')}
        isDisabled={password === ''}
        onPress={submitPassword}
      />
    </ViewerMessage>
  );
}

/** Shows a PDF document. The password of a locked PDF is held only in this component. */
export function PdfContent({ documentRecord }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const commit = useCommit();
  const { files, logger, PdfView } = useServices();
  const [status, setStatus] = useState('open');
  const [password, setPassword] = useState('');
  const { id, caseId, filePath } = documentRecord;

  function retryWithPassword(enteredPassword) {
    setPassword(enteredPassword);
    setStatus('open');
  }

  function handleError(error) {
    logger.logError(error);
    setStatus('failed');
  }

  if (status === 'locked') {
    return <PasswordPrompt isRetry={password !== ''} onSubmit={retryWithPassword} />;
  }
  if (status === 'failed') {
    return (
      <ViewerMessage
        icon="alert-triangle"
        tone="warning"
        title={t('documents.pdfFailed.title')}
        message={t('documents.pdfFailed.message')}
      >
        <Button title={t('common.tryAgain')} onPress={() => setStatus('open')} />
      </ViewerMessage>
    );
  }
  return (
    <PdfView
      uri={files.getUri(filePath)}
      password={password}
      style={styles.pdf}
      onLoad={(pageCount) => commit(saveMissingPageCount, { id, caseId, pageCount })}
      onPasswordError={() => setStatus('locked')}
      onError={handleError}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({ pdf: { flex: 1, backgroundColor: colors.fill } }));
