import pTimeout from 'p-timeout';

// Long enough for the share sheet to cover the button that opened it.
const OPENING_DURATION_MS = 1500;

/** Waits for `sharePromise` only until the sheet is open, since on iOS it may never settle. */
export function waitForShareSheet(sharePromise) {
  return pTimeout(sharePromise, { milliseconds: OPENING_DURATION_MS, message: false });
}
