import { formatMoney, type Centavos } from '../numbers/money';
import { formatQuantityValue, type Quantity } from '../numbers/quantity';
import { DEFAULT_VAT_RATE, formatVatRate, type VatRate } from '../tax/vat';

/** An item that is not in the catalog, with the description and price that the cashier typed. */
export interface CustomLine {
  variantId: null;
  name: string;
  quantity: Quantity;
  unitPrice: Centavos;
  vatRate: VatRate;
}

/** It moves no stock, has no cost, and is covered only by promotions for every product. */
const CUSTOM_PRODUCT = {
  productId: '',
  categoryId: null,
  unit: 'unit',
  unitCost: null,
  isArchived: false,
} as const;

export function expandCustomLine<Line extends CustomLine>(line: Line) {
  return { ...CUSTOM_PRODUCT, ...line };
}

/** "2 × Fotocopia a $ 150,00". The VAT rate is named only when it is not the default. */
export function describeCustomLine({ name, quantity, unitPrice, vatRate }: CustomLine): string {
  const vatNote = vatRate === DEFAULT_VAT_RATE ? '' : ` (IVA: ${formatVatRate(vatRate)})`;
  return `${formatQuantityValue(quantity)} × ${name} a ${formatMoney(unitPrice)}${vatNote}`;
}
