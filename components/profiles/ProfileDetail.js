import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCommit } from '../../hooks/useCommit.js';
import { useFocusedRecords } from '../../hooks/useFocusedRecords.js';
import { sortCases } from '../../lib/cases/caseLists.js';
import { deleteProfile } from '../../lib/profiles/profileOperations.js';
import { CaseCard } from '../cases/CaseCard.js';
import { ProfileDocumentsSection } from '../documents/ProfileDocumentsSection.js';
import { ExportButton } from '../export/ExportButton.js';
import { DeleteButton } from '../ui/DeleteButton.js';
import { EmptyRow } from '../ui/EmptyRow.js';
import { RoundButton } from '../ui/RoundButton.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';
import { Section } from '../ui/Section.js';
import { StackHeader } from '../ui/StackHeader.js';
import { ProfileSummary } from './ProfileSummary.js';

export function ProfileDetail({ profile }) {
  const { t } = useTranslation();
  const router = useRouter();
  const commit = useCommit();
  const cases = sortCases(
    useFocusedRecords('cases').filter(({ profileId }) => profileId === profile.id),
  );
  const openNewCase = () => router.navigate(`/cases/new?profileId=${profile.id}`);

  return (
    <ScrollScreen
      header={
        <StackHeader title={t('profiles.detailTitle')}>
          <RoundButton
            icon="edit-2"
            label={t('profiles.edit')}
            onPress={() => router.navigate(`/profiles/${profile.id}/edit`)}
          />
        </StackHeader>
      }
    >
      <ProfileSummary profile={profile} />
      <Section
        title={t('cases.title')}
        count={cases.length}
        action={<RoundButton icon="plus" label={t('cases.add')} onPress={openNewCase} />}
      >
        {cases.length === 0 && <EmptyRow icon="folder" message={t('profiles.noCases')} />}
        {cases.map((caseRecord) => (
          <CaseCard key={caseRecord.id} caseRecord={caseRecord} />
        ))}
      </Section>
      <ProfileDocumentsSection profileId={profile.id} />
      <ExportButton profileId={profile.id} />
      <DeleteButton
        title={t('profiles.delete.action')}
        question={t('profiles.delete.question', { name: profile.name })}
        message={t('profiles.delete.message')}
        onDelete={() => commit(deleteProfile, { id: profile.id })}
      />
    </ScrollScreen>
  );
}
