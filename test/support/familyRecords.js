import { buildLinkedReminder } from './notifications.js';
import {
  buildCase,
  buildChecklistItem,
  buildDocument,
  buildMilestone,
  buildNote,
  buildProfile,
  buildReminder,
} from './records.js';
import { buildScan } from './scans.js';

const MILESTONE = buildMilestone({ documentId: 'document-1' });

/** Two cases and a profile, with one reference of each kind between their records. */
export const FAMILY_RECORDS = {
  settings: [{ id: 'settings', disclaimerAccepted: true }],
  profiles: [buildProfile()],
  cases: [buildCase({ profileId: 'profile-1' }), buildCase({ id: 'case-2', title: 'Work permit' })],
  milestones: [MILESTONE],
  checklistItems: [
    buildChecklistItem({ dueDate: '2027-02-10' }),
    buildChecklistItem({ id: 'item-2', caseId: 'case-2', documentId: 'document-1' }),
  ],
  documents: [
    buildScan(2),
    buildDocument({ id: 'passport', name: 'Passport', caseId: null, profileId: 'profile-1' }),
  ],
  notes: [buildNote()],
  reminders: [
    buildLinkedReminder(MILESTONE),
    buildReminder({
      id: 'reminder-item-1',
      title: 'Birth certificate',
      fireAt: '2027-02-10T09:00',
      linkedRecord: { type: 'checklistItem', id: 'item-1' },
    }),
    buildReminder({ caseId: 'case-2' }),
  ],
};
