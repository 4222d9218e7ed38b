import { addMilliseconds } from 'date-fns/addMilliseconds';
import { parseISO } from 'date-fns/parseISO';

/** A clock that stands at the local time 2027-01-07T10:00, a Thursday, until a test moves it. */
export function createFakeClock() {
  let instant = parseISO('2027-01-07T10:00');
  let monotonicMs = 0;

  return {
    getCurrentInstant: () => instant,
    getMonotonicMs: () => monotonicMs,

    /** Changes only the wall clock, as the device's date and time settings do. */
    setDateTime(dateTime) {
      instant = parseISO(dateTime);
    },

    advanceTime(durationMs) {
      instant = addMilliseconds(instant, durationMs);
      monotonicMs += durationMs;
    },
  };
}
