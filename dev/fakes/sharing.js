export function createFakeSharing(files) {
  const sharedFiles = [];
  return {
    sharedFiles,
    async shareFile(uri, mimeType) {
      sharedFiles.push({
        fileName: uri.split('/').at(-1),
        mimeType,
        bytes: await files.readBytes(uri),
      });
    },
  };
}
