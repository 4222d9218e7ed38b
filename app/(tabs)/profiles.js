import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ProfileCard } from '../../components/profiles/ProfileCard.js';
import { Button } from '../../components/ui/Button.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { ListScreen } from '../../components/ui/ListScreen.js';
import { RoundButton } from '../../components/ui/RoundButton.js';
import { TabHeader } from '../../components/ui/TabHeader.js';
import { useRecords } from '../../hooks/useRecords.js';

export default function ProfilesRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const profiles = useRecords('profiles');
  const openNewProfile = () => router.navigate('/profiles/new');

  return (
    <ListScreen
      header={
        <TabHeader title={t('profiles.title')}>
          {profiles.length > 0 && (
            <RoundButton
              variant="primary"
              icon="plus"
              label={t('profiles.add')}
              onPress={openNewProfile}
            />
          )}
        </TabHeader>
      }
      data={profiles}
      renderItem={({ item }) => <ProfileCard profile={item} />}
      ListEmptyComponent={
        <EmptyView
          icon="users"
          title={t('profiles.empty.title')}
          message={t('profiles.empty.message')}
        >
          <Button icon="plus" title={t('profiles.add')} onPress={openNewProfile} />
        </EmptyView>
      }
    />
  );
}
