export const MASK_CHARACTER = '*';

function maskExceptSuffix(text, suffixLength) {
  return text.slice(-suffixLength).padStart(text.length, MASK_CHARACTER);
}

/** "ABC1234567890" becomes "ABC******7890". */
export function maskReceiptNumber(receiptNumber) {
  return receiptNumber.slice(0, 3) + maskExceptSuffix(receiptNumber.slice(3), 4);
}

/** "123456789" becomes "******789". */
export function maskANumberDigits(digits) {
  return maskExceptSuffix(digits, 3);
}

/** "A123456789" becomes "A******789". */
export function maskANumber(aNumber) {
  return `A${maskANumberDigits(aNumber.slice(1))}`;
}

/** "CDJ2027123456" becomes "*********3456". */
export function maskReferenceNumber(referenceNumber) {
  return maskExceptSuffix(referenceNumber, 4);
}

/** "1952-03-04" becomes "1952". */
export function maskBirthDate(birthDate) {
  return birthDate.slice(0, 4);
}
