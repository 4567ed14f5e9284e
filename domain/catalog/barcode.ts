/**
 * The key by which barcodes are compared. Scanners add or drop the leading zeros of a GTIN (UPC-A,
 * EAN-13, GTIN-14), so those are ignored; short internal codes such as "00123" keep theirs.
 */
export function getBarcodeKey(barcode: string): string {
  const trimmed = barcode.trim().toUpperCase();
  return /^\d{8,14}$/.test(trimmed) ? trimmed.padStart(14, '0') : trimmed;
}
