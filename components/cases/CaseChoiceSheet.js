import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMaskText } from '../../hooks/identifiers/useMaskText.js';
import { useAllRecords } from '../../hooks/useRecords.js';
import { sortCases } from '../../lib/cases/caseLists.js';
import { SampleBadge } from '../sample/SampleBadge.js';
import { ActionSheet } from '../ui/ActionSheet.js';
import { Text } from '../ui/Text.js';

/** Asks which case a new record belongs to. Without any case, it offers to add one. */
export function CaseChoiceSheet({ onSelect, onClose }) {
  const { t } = useTranslation();
  const router = useRouter();
  const maskText = useMaskText();
  const cases = sortCases(useAllRecords('cases'));

  if (cases.length === 0) {
    const addAction = {
      icon: 'plus',
      title: t('cases.add'),
      onPress: () => router.navigate('/cases/new'),
    };
    return (
      <ActionSheet title={t('cases.empty.title')} actions={[addAction]} onClose={onClose}>
        <Text tone="muted">{t('agenda.caseRequired')}</Text>
      </ActionSheet>
    );
  }
  const actions = cases.map((caseRecord) => ({
    icon: 'folder',
    title: maskText(caseRecord.title),
    subtitle: maskText(caseRecord.formType),
    badge: <SampleBadge record={caseRecord} />,
    onPress: () => onSelect(caseRecord.id),
  }));
  return <ActionSheet title={t('cases.select.placeholder')} actions={actions} onClose={onClose} />;
}
