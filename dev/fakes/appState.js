export function createFakeAppState() {
  const listeners = new Set();
  let status = 'active';

  return {
    getStatus: () => status,

    subscribeToStatus(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    setStatus(nextStatus) {
      status = nextStatus;
      [...listeners].forEach((listener) => listener(status));
    },
  };
}
