import * as v from 'valibot';
import { caseSchema } from '../cases/caseSchema.js';
import { checklistItemSchema } from '../checklists/checklistItemSchema.js';
import {
  civicsSettingsSchema,
  memoryStateSchema,
  quizResultSchema,
} from '../civics/civicsSchemas.js';
import { documentSchema } from '../documents/documentSchema.js';
import { scanDraftSchema } from '../documents/scanDraftSchema.js';
import { milestoneSchema } from '../milestones/milestoneSchema.js';
import { noteDraftSchema } from '../notes/noteDraftSchema.js';
import { noteSchema } from '../notes/noteSchema.js';
import { prepCardSchema } from '../prepCards/prepCardSchema.js';
import { profileSchema } from '../profiles/profileSchema.js';
import { reminderSchema } from '../reminders/reminderSchema.js';
import { rulesFeedCacheSchema } from '../rulesFeed/rulesFeedSchemas.js';
import { settingsSchema } from '../settings/settingsSchema.js';

export const SCHEMA_BY_COLLECTION = {
  cases: caseSchema,
  profiles: profileSchema,
  milestones: milestoneSchema,
  checklistItems: checklistItemSchema,
  documents: documentSchema,
  reminders: reminderSchema,
  notes: noteSchema,
  prepCards: prepCardSchema,
  drafts: v.variant('draftType', [scanDraftSchema, noteDraftSchema]),
  settings: settingsSchema,
  civicsSettings: civicsSettingsSchema,
  memoryStates: memoryStateSchema,
  quizResults: quizResultSchema,
  rulesFeedCache: rulesFeedCacheSchema,
};

export const COLLECTION_NAMES = Object.keys(SCHEMA_BY_COLLECTION);

/** The collections that the user sees as the content of a case. */
export const CASE_CONTENT_COLLECTIONS = [
  'milestones',
  'checklistItems',
  'documents',
  'reminders',
  'notes',
  'prepCards',
];

export function createEmptyState() {
  return Object.fromEntries(COLLECTION_NAMES.map((collection) => [collection, {}]));
}
