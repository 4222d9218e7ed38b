export function createFakeScreenPrivacy() {
  let isEnabled = false;
  return {
    isEnabled: () => isEnabled,
    async setEnabled(value) {
      isEnabled = value;
    },
  };
}
