export const SALE_CODE_LENGTH = 8;

/** The code on a receipt. It comes from the sale's id, so a device can print it with no connection. */
export function formatSaleCode(saleId: string): string {
  return saleId.slice(-SALE_CODE_LENGTH).toUpperCase();
}
