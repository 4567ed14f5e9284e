import type { BuyerVatCondition, SellerVatCondition } from './vatCondition';

export const INVOICE_LETTERS = ['A', 'B', 'C'] as const;
export type InvoiceLetter = (typeof INVOICE_LETTERS)[number];

interface Seller {
  vatCondition: SellerVatCondition;
  /** RG 5003. Null until the administrator answers, which counts as off. */
  issuesAToMonotributo: boolean | null;
}

export function selectInvoiceLetter(seller: Seller, buyer: BuyerVatCondition): InvoiceLetter {
  if (seller.vatCondition !== 'RI') return 'C';
  if (buyer === 'RI') return 'A';
  return buyer === 'Monotributo' && seller.issuesAToMonotributo ? 'A' : 'B';
}
