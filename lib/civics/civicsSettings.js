import * as v from 'valibot';
import { splitDateTime } from '../dates/calendarDates.js';
import { putRecord } from '../storage/changeSet.js';
import { selectRecord } from '../storage/selectors.js';
import { CIVICS_SETTINGS_ID, civicsSettingsSchema } from './civicsSchemas.js';

const INITIAL_SETTINGS = v.parse(civicsSettingsSchema, { id: CIVICS_SETTINGS_ID });

export function selectCivicsSettings(state) {
  return selectRecord(state, 'civicsSettings', { id: CIVICS_SETTINGS_ID }) ?? INITIAL_SETTINGS;
}

export function updateCivicsSettings(state, values) {
  return [putRecord('civicsSettings', { ...selectCivicsSettings(state), ...values })];
}

export function saveVariableAnswers(state, values, { currentDateTime }) {
  const typedAnswersDate = splitDateTime(currentDateTime).date;
  return updateCivicsSettings(state, { ...values, typedAnswersDate });
}
