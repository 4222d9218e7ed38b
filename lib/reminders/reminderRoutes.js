import { getRecordRoute } from '../navigation/recordRoutes.js';
import { COLLECTION_BY_TYPE } from './linkedReminders.js';

/** A linked reminder has no screen of its own, so its route is that of its record. */
export function getReminderRoute({ id, caseId, linkedRecord }) {
  return linkedRecord
    ? getRecordRoute(COLLECTION_BY_TYPE[linkedRecord.type], { id: linkedRecord.id, caseId })
    : getRecordRoute('reminders', { id });
}
