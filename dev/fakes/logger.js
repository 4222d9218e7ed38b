export function createFakeLogger() {
  const errors = [];
  return {
    errors,
    logError(error) {
      errors.push(error);
    },
  };
}
