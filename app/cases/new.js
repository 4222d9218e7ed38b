import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CaseForm } from '../../components/cases/CaseForm.js';
import { PurchaseScreen } from '../../components/premium/PurchaseScreen.js';
import { useCanAddCase } from '../../hooks/premium/useCanAddCase.js';
import { useRouteProfile } from '../../hooks/profiles/useRouteProfile.js';
import { findForm } from '../../lib/cases/forms.js';
import { FREE_CASE_LIMIT } from '../../lib/premium/tierLimits.js';

export default function NewCaseRoute() {
  const { t } = useTranslation();
  const { formType, origin } = useLocalSearchParams();
  const profile = useRouteProfile();
  const canAddCase = useCanAddCase();

  if (!canAddCase) {
    return <PurchaseScreen reason={t('premium.caseLimit', { limit: FREE_CASE_LIMIT })} />;
  }
  const presetValues = {
    profileId: profile?.id ?? null,
    formType: findForm(String(formType ?? ''))?.number ?? '',
  };
  return <CaseForm presetValues={presetValues} opensSavedCase={origin !== 'calculator'} />;
}
