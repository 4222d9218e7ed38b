import { useTranslation } from 'react-i18next';
import { countDoneItems } from '../../lib/checklists/checklistLists.js';
import { Column } from '../ui/Layout.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { Text } from '../ui/Text.js';

export function ChecklistProgress({ items }) {
  const { t } = useTranslation();
  const doneCount = countDoneItems(items);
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
