/** Downloads the file instead of opening a share sheet. */
export function createBrowserSharing(files) {
  return {
    async shareFile(uri) {
      const anchor = document.createElement('a');
      anchor.href = URL.createObjectURL(await files.fetchBlob(uri));
      anchor.download = files.getTemporaryFileName(uri);
      anchor.click();
      URL.revokeObjectURL(anchor.href);
    },
  };
}
