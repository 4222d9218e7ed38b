import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getRecordRoute } from '../../lib/navigation/recordRoutes.js';
import { Button } from '../ui/Button.js';

/** Opens the document `documentId`. `name` is that of the milestone that links to it. */
export function OpenNoticeButton({ documentId, name, variant = 'link' }) {
  const { t } = useTranslation();
  const router = useRouter();
  const title = t('agenda.actions.openNotice');
  return (
    <Button
      variant={variant}
      icon="file-text"
      title={title}
      label={t('common.actionNamed', { action: title, name })}
      onPress={() => router.navigate(getRecordRoute('documents', { id: documentId }))}
    />
  );
}
