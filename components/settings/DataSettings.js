import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SampleDataRow } from '../sample/SampleDataRow.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';
import { DeleteAllDataRow } from './DeleteAllDataRow.js';

export function DataSettings() {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Section title={t('settings.data')}>
      <ListGroup>
        <ListRow
          icon="share"
          title={t('settings.export.title')}
          subtitle={t('settings.export.hint')}
          onPress={() => router.navigate('/export')}
        />
        <SampleDataRow />
        <DeleteAllDataRow />
      </ListGroup>
    </Section>
  );
}
