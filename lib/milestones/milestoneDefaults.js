import pickBy from 'lodash/pickBy.js';
import xor from 'lodash/xor.js';
import { parseDateParameter } from '../dates/dateParameter.js';
import { MILESTONE_TYPES } from './milestoneSchema.js';

const DEFAULT_OFFSET_DAYS_BY_TYPE = {
  step: null,
  appointment: [7, 1],
  interview: [7, 1],
  deadline: [30, 7, 1],
};

/** Returns null for a `type` that has no reminder by default. */
export function getDefaultOffsetDays(type) {
  return DEFAULT_OFFSET_DAYS_BY_TYPE[type];
}

/**
 * Returns whether `offsetDays` holds the default offsets of `type`, in any order. Null and an empty
 * array are equal here, since neither holds an offset.
 */
export function hasDefaultOffsetDays(type, offsetDays) {
  return xor(offsetDays ?? [], getDefaultOffsetDays(type) ?? []).length === 0;
}

/** Returns the form values of a new milestone. An invalid `type` or `date` is ignored. */
export function getNewMilestoneValues({ type, date, documentId = null }) {
  const validType = MILESTONE_TYPES.includes(type) ? type : 'step';
  return {
    name: '',
    type: validType,
    date: parseDateParameter(date),
    startTime: null,
    location: null,
    documentId,
    state: 'planned',
    notificationOffsetDays: getDefaultOffsetDays(validType),
  };
}

/** Returns the non-empty values of a new milestone's form, which carry over to a planned one. */
export function getEnteredValues({ name, date, startTime, location, documentId }) {
  return pickBy({ name, date, startTime, location, documentId });
}

/** An undated milestone cannot store a reminder, so it gets the default along with its date. */
export function getSavedMilestoneValues(milestone, storedOffsetDays) {
  const notificationOffsetDays = milestone.date
    ? storedOffsetDays
    : getDefaultOffsetDays(milestone.type);
  return { ...milestone, notificationOffsetDays };
}
