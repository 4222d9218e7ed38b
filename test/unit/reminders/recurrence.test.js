import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { addCalendarDays } from '../../../lib/dates/calendarDates.js';
import { listOccurrences } from '../../../lib/reminders/recurrence.js';
import { setTimeZone } from '../../support/timeZone.js';

const RANGE = { afterDateTime: '2027-01-31T12:00', maxCount: 2 };

test('a monthly reminder from January 30 occurs on February 28, then March 30', () => {
  const occurrences = listOccurrences({ fireAt: '2027-01-30T09:00', repeat: 'monthly' }, RANGE);

  assert.deepEqual(occurrences, ['2027-02-28T09:00', '2027-03-30T09:00']);
});

test('a weekly reminder keeps 09:00 across a daylight-saving change', (context) => {
  setTimeZone(context, 'America/New_York');

  const occurrences = listOccurrences({ fireAt: '2027-03-08T09:00', repeat: 'weekly' }, RANGE);

  assert.deepEqual(occurrences, ['2027-03-08T09:00', '2027-03-15T09:00']);
});

test('a reminder that does not repeat occurs once', () => {
  const occurrences = listOccurrences({ fireAt: '2027-03-08T09:00', repeat: 'none' }, RANGE);

  assert.deepEqual(occurrences, ['2027-03-08T09:00']);
});

test('an occurrence at afterDateTime is excluded', () => {
  assert.deepEqual(listOccurrences({ fireAt: RANGE.afterDateTime, repeat: 'none' }, RANGE), []);
});

test('listing after any occurrence continues the same sequence', () => {
  const property = fc.property(
    fc.nat(1500),
    fc.constantFrom('weekly', 'monthly'),
    fc.nat(38),
    (dayOffset, repeat, index) => {
      const schedule = { fireAt: `${addCalendarDays('2027-01-01', dayOffset)}T02:30`, repeat };
      const sequence = listOccurrences(schedule, {
        afterDateTime: '2026-01-01T00:00',
        maxCount: 40,
      });

      const occurrences = listOccurrences(schedule, {
        afterDateTime: sequence[index],
        maxCount: 1,
      });

      assert.deepEqual(occurrences, [sequence[index + 1]]);
    },
  );
  fc.assert(property, { seed: 1 });
});
