export const clock = {
  getCurrentInstant: () => new Date(),
};
