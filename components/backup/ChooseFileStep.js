import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';
import { Text } from '../ui/Text.js';
import { TaskScreen } from './TaskScreen.js';

export function ChooseFileStep({ header, task, onChoose }) {
  const { t } = useTranslation();
  return (
    <TaskScreen
      header={header}
      task={task}
      actions={
        <Button title={t('backup.choose.start')} isBusy={task.isRunning} onPress={onChoose} />
      }
    >
      <Section title={t('backup.choose.title')}>
        <ListGroup>
          <ListRow
            icon="file"
            title={t('backup.choose.fileTitle')}
            subtitle={t('backup.choose.fileMessage')}
          />
          <ListRow
            icon="key"
            title={t('backup.choose.codeTitle')}
            subtitle={t('backup.choose.codeMessage')}
          />
        </ListGroup>
      </Section>
      <Text tone="muted">{t('backup.choose.message')}</Text>
    </TaskScreen>
  );
}
