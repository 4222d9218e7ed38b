import { DOCUMENT_DIRECTORY } from '../../lib/documents/documentPaths.js';
import { loadSample } from '../../lib/sample/loadSample.js';
import { seedRepository } from './repository.js';

export const SAMPLE_COLLECTIONS = [
  'cases',
  'profiles',
  'milestones',
  'checklistItems',
  'documents',
  'reminders',
  'notes',
  'prepCards',
];

/** Like `seedRepository`, with the sample loaded after `recordsByCollection`. */
export async function seedSample(recordsByCollection) {
  const seeded = await seedRepository(recordsByCollection);
  await loadSample(seeded.repository, seeded.services, { disclaimerAccepted: true });
  const getSampleId = (collection) =>
    seeded.listCollection(collection).find((record) => record.isSample).id;
  return { ...seeded, getSampleId };
}

/** Returns the sorted paths of the stored document files. */
export async function listDocumentFiles({ files }) {
  return (await files.listPaths()).filter((path) => path.startsWith(DOCUMENT_DIRECTORY)).sort();
}
