/** The collections that an export can include, in the order of their sections. */
export const SECTION_COLLECTIONS = [
  'milestones',
  'checklistItems',
  'documents',
  'reminders',
  'prepCards',
  'notes',
];

export const DEFAULT_EXPORT_OPTIONS = {
  isMasked: true,
  attachesDocuments: true,
  collections: SECTION_COLLECTIONS.filter((collection) => collection !== 'notes'),
};

/** The pages of a document cannot be masked, so `attachesDocuments` has no effect with masking. */
export function canAttachDocuments({ isMasked, collections }) {
  return !isMasked && collections.includes('documents');
}
