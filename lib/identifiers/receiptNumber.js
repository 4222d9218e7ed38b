import receiptPrefixes from '../../assets/data/receipt-prefixes.json' with { type: 'json' };
import { normalizeIdentifier } from './normalizeIdentifier.js';

const RECEIPT_NUMBER_PATTERN = /^([A-Z]{3})\d{10}$/;

/**
 * Returns `{ status, value }`. `status` is `empty`, `valid`, `unknownPrefix` or `invalid`; `value`
 * is the stored form, or null when there is none.
 */
export function parseReceiptNumber(text) {
  const value = normalizeIdentifier(text);
  if (value === '') {
    return { status: 'empty', value: null };
  }
  const match = RECEIPT_NUMBER_PATTERN.exec(value);
  if (match === null) {
    return { status: 'invalid', value: null };
  }
  return { status: receiptPrefixes.includes(match[1]) ? 'valid' : 'unknownPrefix', value };
}
