import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button.js';

function getAction({ type, isDone }) {
  if (isDone) {
    return { icon: 'rotate-ccw', titleKey: 'agenda.actions.reopen' };
  }
  return type === 'document'
    ? { icon: 'archive', titleKey: 'agenda.actions.archive' }
    : { icon: 'check', titleKey: 'common.done' };
}

/** `name` is the masked title of `entry`, for screen readers. */
export function ToggleEntryButton({ entry, name, variant = 'link', onToggle }) {
  const { t } = useTranslation();
  const { icon, titleKey } = getAction(entry);
  return (
    <Button
      variant={variant}
      icon={icon}
      title={t(titleKey)}
      label={t('common.actionNamed', { action: t(titleKey), name })}
      onPress={() => onToggle(entry)}
    />
  );
}
