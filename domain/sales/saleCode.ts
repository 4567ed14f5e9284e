/** The last group of a UUID. Its random bits keep a code from being guessed. */
export const SALE_CODE_LENGTH = 12;

const CODE_PATTERN = new RegExp(`^[0-9a-f]{${SALE_CODE_LENGTH}}$`);

/** The code on a receipt: "A1B2-C3D4-E5F6". It comes from the sale's id, so it prints offline too. */
export function formatSaleCode(saleId: string): string {
  return saleId
    .slice(-SALE_CODE_LENGTH)
    .toUpperCase()
    .replace(/(.{4})(?=.)/g, '$1-');
}

/** The end of the sale id that a typed code stands for, or null when `text` is not a code. */
export function parseSaleCode(text: string): string | null {
  const idSuffix = text.replace(/[\s-]/g, '').toLowerCase();
  return CODE_PATTERN.test(idSuffix) ? idSuffix : null;
}
