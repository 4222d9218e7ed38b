import { useLocalSearchParams } from 'expo-router';
import { MissingRouteScreen } from '../../../../components/navigation/MissingRouteScreen.js';
import { RecordGuard } from '../../../../components/navigation/RecordGuard.js';
import { TemplatePreview } from '../../../../components/templates/TemplatePreview.js';
import { useRouteCase } from '../../../../hooks/cases/useRouteCase.js';
import { findTemplate } from '../../../../lib/templates/templates.js';

export default function TemplateRoute() {
  const { templateId } = useLocalSearchParams();
  const caseRecord = useRouteCase();
  const template = findTemplate(templateId);

  if (template === undefined) {
    return <MissingRouteScreen />;
  }
  return (
    <RecordGuard record={caseRecord}>
      <TemplatePreview caseRecord={caseRecord} template={template} />
    </RecordGuard>
  );
}
