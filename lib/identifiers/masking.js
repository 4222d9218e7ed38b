const MASK_CHARACTER = '*';

function maskExceptSuffix(text, suffixLength) {
  return text.slice(-suffixLength).padStart(text.length, MASK_CHARACTER);
}

/** "ABC1234567890" becomes "ABC******7890". */
export function maskReceiptNumber(receiptNumber) {
  return receiptNumber.slice(0, 3) + maskExceptSuffix(receiptNumber.slice(3), 4);
}

/** "A123456789" becomes "A******789". */
export function maskANumber(aNumber) {
  return `A${maskExceptSuffix(aNumber.slice(1), 3)}`;
}

/** "CDJ2027123456" becomes "*********3456". */
export function maskReferenceNumber(referenceNumber) {
  return maskExceptSuffix(referenceNumber, 4);
}

/** "1952-03-04" becomes "1952". */
export function maskBirthDate(birthDate) {
  return birthDate.slice(0, 4);
}

/** Masks the identifiers in `text`, and each date of `birthDates`. */
export function maskText(text, { birthDates = [] } = {}) {
  return text
    .replace(/\b[A-Z]{3}\d{10}\b/gi, maskReceiptNumber)
    .replace(/\bA\d{8,9}\b/gi, maskANumber)
    .replace(/\d{4}-\d{2}-\d{2}/g, (date) =>
      birthDates.includes(date) ? maskBirthDate(date) : date,
    );
}
