import * as v from 'valibot';
import { flagSchema, timestampSchema } from '../storage/fieldSchemas.js';

export const SETTINGS_ID = 'settings';
export const THEME_PREFERENCES = ['system', 'light', 'dark'];

export const settingsSchema = v.object({
  id: v.literal(SETTINGS_ID),
  disclaimerAccepted: flagSchema,
  theme: v.optional(v.picklist(THEME_PREFERENCES), 'system'),
  crashReports: flagSchema,
  sampleLoaded: flagSchema,
  lastBackupAt: v.nullish(timestampSchema, null),
  isBackupNoticeDismissed: flagSchema,
});
