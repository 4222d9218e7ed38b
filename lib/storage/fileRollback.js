/**
 * Runs `task(trackFile)`, which stores files and then commits their paths. If it fails, each
 * `{ path }` that it passed to `trackFile` is deleted. `trackFile` returns its argument.
 */
export async function runWithFileRollback(files, task) {
  const newPaths = [];
  function trackFile(file) {
    newPaths.push(file.path);
    return file;
  }

  try {
    return await task(trackFile);
  } catch (error) {
    await Promise.all(newPaths.map((path) => files.deleteFile(path)));
    throw error;
  }
}
