export function createFakeLinks() {
  const openedUrls = [];
  return {
    openedUrls,
    async openUrl(url) {
      openedUrls.push(url);
    },
    async openSystemSettings() {
      openedUrls.push('app-settings:');
    },
  };
}
