import { assertFreeSpace } from '../storage/freeSpace.js';
import { requireRecord, selectRecord } from '../storage/selectors.js';
import { importFiles } from './importFiles.js';
import { listScanDrafts } from './scanDrafts.js';
import { beginCapture, endCapture } from './scanOperations.js';

async function completeCapture(services, repository, { reference, pickFiles, onProgress }) {
  const { getState } = repository.store;
  try {
    const pickedFiles = await pickFiles();
    if (pickedFiles.length > 0) {
      const draft = requireRecord(getState(), 'drafts', reference);
      await importFiles(services, repository, { draft, pickedFiles, onProgress });
    }
  } finally {
    // The capture is still pending after a cancellation or a failure.
    if (selectRecord(getState(), 'drafts', reference)?.pendingCapture) {
      await repository.commit(endCapture, reference);
    }
  }
}

/**
 * Opens the picker of `source` (`camera`, `photos` or `file`) and adds its result to `draft`, which
 * may be new. The result takes the position of the page `replacedPageId`, if that is given.
 */
export async function captureIntoDraft(services, repository, request) {
  const { draft, source, replacedPageId = null, onProgress } = request;
  const { files, pickers } = services;
  const pickerBySource = {
    camera: pickers.takePhoto,
    photos: pickers.pickLibraryImages,
    file: pickers.pickFiles,
  };
  await assertFreeSpace(files, 0);
  await repository.commit(beginCapture, { draft, replacedPageId });
  const pickFiles = pickerBySource[source];
  await completeCapture(services, repository, { reference: draft, pickFiles, onProgress });
}

/** Completes the capture, if any, during which the previous process was killed. */
export async function recoverInterruptedCapture(services, repository) {
  const pickFiles = services.pickers.takePendingPhotos;
  const drafts = listScanDrafts(repository.store.getState());
  for (const draft of drafts.filter(({ pendingCapture }) => pendingCapture)) {
    await completeCapture(services, repository, { reference: draft, pickFiles });
  }
}
