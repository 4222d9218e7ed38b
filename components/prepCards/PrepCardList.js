import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/useRecords.js';
import { Button } from '../ui/Button.js';
import { EmptyView } from '../ui/EmptyView.js';
import { ListScreen } from '../ui/ListScreen.js';
import { StackHeader } from '../ui/StackHeader.js';
import { PrepCard } from './PrepCard.js';

export function PrepCardList({ caseRecord }) {
  const { t } = useTranslation();
  const router = useRouter();
  const cards = useRecords('prepCards', caseRecord.id);
  const openNewCard = () => router.navigate(`/cases/${caseRecord.id}/prep-cards/new`);

  return (
    <ListScreen
      header={<StackHeader title={t('prepCards.title')} subtitle={caseRecord.title} />}
      footer={<Button icon="plus" title={t('prepCards.add')} onPress={openNewCard} />}
      data={cards}
      renderItem={({ item }) => <PrepCard card={item} />}
      ListEmptyComponent={
        <EmptyView
          icon="message-square"
          title={t('prepCards.empty.title')}
          message={t('prepCards.empty.message')}
        />
      }
    />
  );
}
