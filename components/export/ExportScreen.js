import { useTranslation } from 'react-i18next';
import { useRecordsState } from '../../hooks/useRecords.js';
import { listExportSubjects } from '../../lib/export/exportSubjects.js';
import { AddCaseButton } from '../cases/AddCaseButton.js';
import { EmptyView } from '../ui/EmptyView.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';
import { StackHeader } from '../ui/StackHeader.js';
import { ExportForm } from './ExportForm.js';

/** `subjectId` is the id of a case or a profile. It defaults to the most recently updated case. */
export function ExportScreen({ subjectId }) {
  const { t } = useTranslation();
  const subjects = listExportSubjects(useRecordsState());

  if (subjects.length > 0) {
    return <ExportForm subjects={subjects} initialSubjectId={subjectId ?? subjects[0].record.id} />;
  }
  return (
    <ScrollScreen header={<StackHeader title={t('export.title')} />}>
      <EmptyView icon="share" title={t('export.empty.title')} message={t('export.empty.message')}>
        <AddCaseButton />
      </EmptyView>
    </ScrollScreen>
  );
}
