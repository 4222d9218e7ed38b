export const clock = {
  getCurrentInstant: () => new Date(),

  /** Ignores changes to the device's date and time, but can pause while Android is asleep. */
  getMonotonicMs: () => performance.now(),
};
