export const ICON_BY_ENTRY_TYPE = {
  step: 'arrow-right-circle',
  appointment: 'calendar',
  interview: 'users',
  deadline: 'clock',
  checklistItem: 'check-square',
  document: 'credit-card',
  reminder: 'bell',
};

const TONE_BY_ENTRY_TYPE = {
  step: 'success',
  appointment: 'information',
  interview: 'information',
  deadline: 'warning',
  checklistItem: 'success',
  document: 'warning',
  reminder: 'accent',
};

export function getEntryTone({ type, isDone, isOverdue }) {
  if (isOverdue) {
    return 'danger';
  }
  return isDone ? 'neutral' : TONE_BY_ENTRY_TYPE[type];
}
