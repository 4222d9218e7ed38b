import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';

/** The section of the Prep tab that leads to the cards of every case. */
export function InterviewPrepSection() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Section title={t('prepCards.section.title')}>
      <ListGroup>
        <ListRow
          icon="message-square"
          title={t('prepCards.title')}
          subtitle={t('prepCards.section.hint')}
          onPress={() => router.navigate('/prep-cards')}
        />
      </ListGroup>
    </Section>
  );
}
