import { useTranslation } from 'react-i18next';
import { Column } from '../ui/Layout.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { Text } from '../ui/Text.js';

export function ChecklistProgress({ items }) {
  const { t } = useTranslation();
  const doneCount = items.filter((item) => item.done).length;
  const label = t('checklists.progress', { doneCount, totalCount: items.length });
  return (
    <Column gap="xs">
      <Text aria-hidden variant="secondaryStrong" tone="muted">
        {label}
      </Text>
      <ProgressBar label={label} value={doneCount} max={items.length} />
    </Column>
  );
}
