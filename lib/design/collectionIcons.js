export const ICON_BY_COLLECTION = {
  cases: 'folder',
  profiles: 'users',
  milestones: 'calendar',
  checklistItems: 'check-square',
  documents: 'file-text',
  reminders: 'bell',
  notes: 'edit-3',
  prepCards: 'message-square',
  quizResults: 'award',
};
