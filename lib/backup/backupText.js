import ceil from 'lodash/ceil.js';
import { CASE_CONTENT_COLLECTIONS } from '../storage/collections.js';
import { BYTES_PER_MEGABYTE } from '../storage/storageFormat.js';
import { countRecords } from './backupSummary.js';

export function formatFileSize(sizeBytes, t) {
  return t('backup.fileSize', { megabytes: ceil(sizeBytes / BYTES_PER_MEGABYTE, 1) });
}

export function formatRecordCount(collection, count, t) {
  return CASE_CONTENT_COLLECTIONS.includes(collection)
    ? t(`counts.${collection}`, { count })
    : t(`backup.counts.${collection}`, { count });
}

/** Formats `records` as "2 cases, 5 documents", or as an empty string when there are none. */
export function formatRecordCounts(records, t) {
  return countRecords(records)
    .map(({ collection, count }) => formatRecordCount(collection, count, t))
    .join(', ');
}
