import { randomInt, sum } from 'es-toolkit';

export function isGtin(text: string): boolean {
  return /^\d{8,14}$/.test(text);
}

/** In the range that GS1 leaves for use inside a shop, away from the 20 that scales default to. */
const IN_STORE_PREFIX = '299';

/**
 * The key by which barcodes are compared. Scanners add or drop the leading zeros of a GTIN (UPC-A,
 * EAN-13, GTIN-14), so those are ignored; short internal codes such as "00123" keep theirs.
 */
export function getBarcodeKey(barcode: string): string {
  const trimmed = barcode.trim().toUpperCase();
  return isGtin(trimmed) ? trimmed.padStart(14, '0') : trimmed;
}

/** A GTIN without its leading zeros. Any other text is returned as it is. */
export function stripGtinPadding(text: string): string {
  return isGtin(text) ? String(Number(text)) : text;
}

function appendEan13CheckDigit(digits: string): string {
  const weightedSum = sum([...digits].map((digit, index) => Number(digit) * (index % 2 ? 3 : 1)));
  return `${digits}${(10 - (weightedSum % 10)) % 10}`;
}

export function isValidEan13(barcode: string): boolean {
  return /^\d{13}$/.test(barcode) && appendEan13CheckDigit(barcode.slice(0, 12)) === barcode;
}

/** A random EAN-13 that no manufacturer uses. */
export function generateBarcode(): string {
  return appendEan13CheckDigit(IN_STORE_PREFIX + String(randomInt(1e9)).padStart(9, '0'));
}
