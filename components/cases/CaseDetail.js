import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CaseOverdueBanner } from '../agenda/CaseOverdueBanner.js';
import { ClosedCasePrompt } from '../agenda/ClosedCasePrompt.js';
import { CaseChecklistSection } from '../checklists/CaseChecklistSection.js';
import { CaseCivicsLink } from '../civics/CaseCivicsLink.js';
import { CaseDocumentsSection } from '../documents/CaseDocumentsSection.js';
import { ExportButton } from '../export/ExportButton.js';
import { CaseMilestonesSection } from '../milestones/CaseMilestonesSection.js';
import { CaseNotesSection } from '../notes/CaseNotesSection.js';
import { CasePrepCardsLink } from '../prepCards/CasePrepCardsLink.js';
import { CaseRemindersSection } from '../reminders/CaseRemindersSection.js';
import { NotificationBanner } from '../reminders/NotificationBanner.js';
import { RulesFeedButton } from '../rulesFeed/RulesFeedButton.js';
import { Button } from '../ui/Button.js';
import { Row } from '../ui/Layout.js';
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
            onPress={() => router.navigate(`/cases/${caseId}/edit`)}
          />
        </StackHeader>
      }
    >
      <NotificationBanner />
      <CaseOverdueBanner caseId={caseId} />
      <CaseSummary caseRecord={caseRecord} />
      <Row wraps>
        <OfficialSourcesButton formType={caseRecord.formType} style={styles.sourceButton} />
        <RulesFeedButton style={styles.sourceButton} />
      </Row>
      <CaseMilestonesSection caseId={caseId} />
      <CaseChecklistSection caseId={caseId} />
      <CaseDocumentsSection caseId={caseId} />
      <CaseRemindersSection caseId={caseId} />
      <CaseNotesSection caseId={caseId} caseNotes={caseRecord.notes} />
      <CaseCivicsLink caseId={caseId} />
      <CasePrepCardsLink caseId={caseId} title={t('prepCards.title')} />
      <ExportButton caseId={caseId} />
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

const styles = StyleSheet.create({ sourceButton: { flexGrow: 1 } });
