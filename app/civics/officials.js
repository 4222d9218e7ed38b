import { VariableAnswersForm } from '../../components/civics/VariableAnswersForm.js';

export default function OfficialsRoute() {
  return <VariableAnswersForm />;
}
