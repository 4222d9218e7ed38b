import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countDaysBetween, toLocalDate } from '../../../lib/dates/calendarDates.js';
import { formatCalendarDate } from '../../../lib/dates/dateText.js';
import { setTimeZone } from '../../support/timeZone.js';

test('a date picked in UTC+14 reads the same in UTC−10', (context) => {
  setTimeZone(context, 'Pacific/Kiritimati');
  const storedDate = toLocalDate(new Date(2027, 2, 4, 12));

  setTimeZone(context, 'Pacific/Honolulu');

  assert.equal(formatCalendarDate(storedDate), 'Mar 4, 2027');
});

test('a 23-hour day counts as one day', (context) => {
  setTimeZone(context, 'America/New_York');

  assert.equal(countDaysBetween('2027-03-14', '2027-03-15'), 1);
});
