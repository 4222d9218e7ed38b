export function createFakePickers(files) {
  const queuedSelections = [];
  let pendingSelection = [];
  let isCameraAllowed = true;

  function writeSelection(selection) {
    return selection.map(({ name = null, bytes }) => ({
      name,
      uri: files.writeLibraryCacheFile(bytes),
    }));
  }

  // With no queued selection, the user cancels.
  const pickFiles = async () => writeSelection(queuedSelections.shift() ?? []);
  const pickLibraryImages = async () => (await pickFiles()).map(({ uri }) => ({ uri, name: null }));

  return {
    pickFiles,
    pickLargeFile: pickFiles,
    pickLibraryImages,
    requestCameraPermission: async () => isCameraAllowed,
    takePendingPhotos: async () => pendingSelection.splice(0),

    async takePhoto() {
      if (!isCameraAllowed) {
        throw new Error('takePhoto failed: isCameraAllowed=false');
      }
      return pickLibraryImages();
    },

    /** Sets the files, each `{ name, bytes }`, that the next picker returns. */
    queueSelection(selection) {
      queuedSelections.push(selection);
    },

    /** Sets the photos that Android holds for a process that was killed behind a picker. */
    setPendingSelection(selection) {
      pendingSelection = writeSelection(selection);
    },

    setCameraAllowed(value) {
      isCameraAllowed = value;
    },
  };
}
