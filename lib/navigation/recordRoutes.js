/** Returns the route of the screen that shows the record `{ id, caseId }` of `collection`. */
export function getRecordRoute(collection, { id, caseId }) {
  switch (collection) {
    case 'cases':
    case 'profiles':
    case 'documents':
    case 'reminders':
      return `/${collection}/${id}`;
    case 'milestones':
    case 'notes':
      return `/cases/${caseId}/${collection}/${id}`;
    case 'checklistItems':
      return `/cases/${caseId}/checklist/${id}`;
    default:
      throw new Error(`No route for collection=${collection}`);
  }
}
