import { parseISO } from 'date-fns/parseISO';

/** A clock that stands at the local time 2027-01-07T10:00, a Thursday, until a test sets it. */
export function createFakeClock() {
  let instant = parseISO('2027-01-07T10:00');
  return {
    getCurrentInstant: () => instant,
    setDateTime(dateTime) {
      instant = parseISO(dateTime);
    },
  };
}
