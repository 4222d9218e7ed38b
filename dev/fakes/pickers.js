export function createFakePickers(files) {
  const queuedSelections = [];

  // With no queued selection, the user cancels.
  function pickNextSelection() {
    const selection = queuedSelections.shift() ?? [];
    return Promise.all(
      selection.map(async ({ name, bytes }) => ({
        name,
        uri: await files.writeTemporaryFile('picked', bytes),
      })),
    );
  }

  return {
    pickPhotos: pickNextSelection,
    pickFiles: pickNextSelection,

    /** Sets the files, each `{ name, bytes }`, that the next picker returns. */
    queueSelection(selection) {
      queuedSelections.push(selection);
    },
  };
}
