import times from 'lodash/times.js';
import { captureIntoDraft } from '../../lib/scans/capture.js';
import { saveDraftAsDocument } from '../../lib/scans/draftEditing.js';
import { createDraft } from '../../lib/scans/scanDrafts.js';
import { createJpegBytes } from './fileContents.js';
import { buildCase, buildDocument } from './records.js';
import { seedRepository } from './repository.js';

export function buildScan(pageCount) {
  const pagePaths = times(pageCount, (index) => `documents/page-${index}.jpg`);
  return buildDocument({
    mime: 'image/jpeg',
    filePath: pagePaths[0],
    pagePaths,
    thumbnailPath: 'documents/thumbnail.jpg',
    pages: pageCount,
  });
}

/** Returns a selection for the fake pickers. */
export function createPhotos(count) {
  return times(count, () => ({ bytes: createJpegBytes() }));
}

/** Returns a function like that of `useCommit`, which resolves to whether the change was stored. */
export function createTryCommit(repository) {
  return (operation, input) =>
    repository.commit(operation, input).then(
      () => true,
      () => false,
    );
}

/** Seeds one case and returns the result of `seedRepository` with functions that act on one draft. */
export async function createScanFixture({ records, draftFields } = {}) {
  const fixture = await seedRepository({ cases: [buildCase()], ...records });
  const { services, repository, listCollection } = fixture;
  const draft = createDraft({ id: 'scan-1', caseId: 'case-1', ...draftFields });
  const getDraft = () => listCollection('drafts')[0];

  return {
    ...fixture,
    getDraft,
    listAllFiles: async () => [
      ...(await services.files.listPaths()),
      ...services.files.listTemporaryUris(),
    ],

    captureFiles(selection, options) {
      services.pickers.queueSelection(selection);
      return captureIntoDraft(services, repository, { draft, source: 'file', ...options });
    },

    async saveAsDocument(details = { name: 'Receipt notice', type: 'notice' }) {
      await saveDraftAsDocument(services, createTryCommit(repository), {
        draft: getDraft(),
        details,
      });
      return listCollection('documents').at(-1);
    },
  };
}
