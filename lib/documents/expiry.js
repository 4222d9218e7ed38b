import { countDaysBetween } from '../dates/calendarDates.js';
import { formatCalendarDate } from '../dates/dateText.js';

export const EXPIRY_OFFSET_DAYS = [180, 90, 30];

const MAX_COUNTDOWN_DAYS = Math.max(...EXPIRY_OFFSET_DAYS);

/** Returns `{ text, tone, includesDate }`, or null if there is no expiry date to show. */
export function describeExpiry({ expiryDate, isArchived }, today, t) {
  if (isArchived) {
    return { text: t('documents.expiry.archived'), tone: 'neutral' };
  }
  if (expiryDate === null) {
    return null;
  }
  const count = countDaysBetween(today, expiryDate);
  if (count < 0) {
    return { text: t('documents.expiry.expired'), tone: 'danger' };
  }
  if (count === 0) {
    return { text: t('documents.expiry.today'), tone: 'warning' };
  }
  if (count <= MAX_COUNTDOWN_DAYS) {
    return { text: t('documents.expiry.inDays', { count }), tone: 'warning' };
  }
  const date = formatCalendarDate(expiryDate);
  return { text: t('documents.expiry.onDate', { date }), tone: 'neutral', includesDate: true };
}
