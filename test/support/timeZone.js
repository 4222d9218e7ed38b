const INITIAL_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Sets the process's time zone until the `node:test` test of `context` ends. */
export function setTimeZone(context, timeZone) {
  process.env.TZ = timeZone;
  context.after(() => {
    process.env.TZ = INITIAL_TIME_ZONE;
  });
}
