import { range, sample } from 'es-toolkit';

/** Without the characters that are confused when read aloud or copied by hand. */
const ALPHABET = [...'ABCDEFGHJKMNPQRSTUVWXYZ23456789'];
export const SUPPLIER_CODE_LENGTH = 8;

/** The code is no secret: it only lets a business ask to be affiliated. */
export function generateSupplierCode(): string {
  return range(SUPPLIER_CODE_LENGTH)
    .map(() => sample(ALPHABET))
    .join('');
}

export function normalizeSupplierCode(text: string): string {
  return text.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

export function formatSupplierCode(code: string): string {
  const middle = SUPPLIER_CODE_LENGTH / 2;
  return `${code.slice(0, middle)}-${code.slice(middle)}`;
}
