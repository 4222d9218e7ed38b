import { findForm } from '../cases/forms.js';
import { maskANumber, maskReceiptNumber, maskReferenceNumber } from '../identifiers/masking.js';

function listAllFields(collection, record) {
  switch (collection) {
    case 'cases':
      return [
        { text: record.title },
        { text: record.formType },
        { text: findForm(record.formType)?.title },
        { text: record.receiptNumber, maskValue: maskReceiptNumber },
        { text: record.referenceNumber, maskValue: maskReferenceNumber },
        { text: record.notes },
      ];
    case 'profiles':
      return [
        { text: record.name },
        { text: record.aNumber, maskValue: maskANumber },
        { text: record.countryOfBirth },
        { text: record.notes },
      ];
    case 'milestones':
      return [{ text: record.name }, { text: record.location }];
    case 'checklistItems':
    case 'notes':
      return [{ text: record.text }];
    case 'documents':
      return [{ text: record.name }];
    case 'reminders':
      return [{ text: record.title }];
    default:
      throw new Error(`No search fields for collection=${collection}`);
  }
}

/**
 * Returns the non-empty searchable fields of `record` as `{ text, maskValue }`, its main text first.
 * Only an identifier field has `maskValue`.
 */
export function listSearchFields(collection, record) {
  return listAllFields(collection, record).filter(({ text }) => Boolean(text));
}
