import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CaseOverdueBanner } from '../agenda/CaseOverdueBanner.js';
import { ClosedCasePrompt } from '../agenda/ClosedCasePrompt.js';
import { CaseChecklistSection } from '../checklists/CaseChecklistSection.js';
import { CaseDocumentsSection } from '../documents/CaseDocumentsSection.js';
import { CaseMilestonesSection } from '../milestones/CaseMilestonesSection.js';
import { CaseNotesSection } from '../notes/CaseNotesSection.js';
import { CaseRemindersSection } from '../reminders/CaseRemindersSection.js';
import { NotificationBanner } from '../reminders/NotificationBanner.js';
import { Button } from '../ui/Button.js';
import { RoundButton } from '../ui/RoundButton.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';
import { StackHeader } from '../ui/StackHeader.js';
import { CaseSummary } from './CaseSummary.js';
import { DeleteCaseDialog } from './DeleteCaseDialog.js';
import { OfficialSourcesButton } from './OfficialSourcesButton.js';

export function CaseDetail({ caseRecord }) {
  const { t } = useTranslation();
  const router = useRouter();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const caseId = caseRecord.id;

  return (
    <ScrollScreen
      header={
        <StackHeader title={caseRecord.title}>
          <RoundButton
            icon="edit-2"
            label={t('cases.edit')}
            onPress={() => router.push(`/cases/${caseId}/edit`)}
          />
        </StackHeader>
      }
    >
      <NotificationBanner />
      <CaseOverdueBanner caseId={caseId} />
      <CaseSummary caseRecord={caseRecord} />
      <OfficialSourcesButton formType={caseRecord.formType} />
      <CaseMilestonesSection caseId={caseId} />
      <CaseChecklistSection caseId={caseId} />
      <CaseDocumentsSection caseId={caseId} />
      <CaseRemindersSection caseId={caseId} />
      <CaseNotesSection caseId={caseId} summary={caseRecord.notes} />
      <Button
        variant="danger"
        icon="trash-2"
        title={t('cases.delete.action')}
        onPress={() => setIsConfirmingDelete(true)}
      />
      {isConfirmingDelete && (
        <DeleteCaseDialog caseRecord={caseRecord} onClose={() => setIsConfirmingDelete(false)} />
      )}
      <ClosedCasePrompt caseRecord={caseRecord} />
    </ScrollScreen>
  );
}
