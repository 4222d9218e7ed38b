import { listRecords } from '../storage/selectors.js';

/** Returns `fields`, with a null `documentId` if that document has been deleted. */
export function clearMissingDocumentLink(state, fields) {
  const isLinkValid =
    !fields.documentId || listRecords(state.documents).some(({ id }) => id === fields.documentId);
  return isLinkValid ? fields : { ...fields, documentId: null };
}
