const ID_PREFIX = 'sample-';

/** `loadId` keeps the ids apart from those of records that the user kept from an earlier load. */
export function formatSampleId(loadId, key) {
  return `${ID_PREFIX}${key}-${loadId}`;
}

/** Tells a record that came with the sample from one that the user added to a sample case. */
export function isBundledRecord({ id }) {
  return id.startsWith(ID_PREFIX);
}
