export const logger = {
  /** Writes to the device's local log only. */
  logError: (error) => console.error(error),
};
