import * as v from 'valibot';
import { putRecord } from '../storage/changeSet.js';
import { selectRecord } from '../storage/selectors.js';
import { SETTINGS_ID, settingsSchema } from './settingsSchema.js';

const INITIAL_SETTINGS = v.parse(settingsSchema, { id: SETTINGS_ID });

export function selectSettings(state) {
  return selectRecord(state, 'settings', { id: SETTINGS_ID }) ?? INITIAL_SETTINGS;
}

export function updateSettings(state, values) {
  return [putRecord('settings', { ...selectSettings(state), ...values })];
}
