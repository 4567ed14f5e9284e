import type { Unit } from '../catalog/units';
import type { Centavos } from '../numbers/money';
import type { Quantity } from '../numbers/quantity';
import type { TaxableLine } from '../tax/vat';

/** A line as a document or a receipt shows it. Amounts include VAT. */
export interface DocumentLine extends TaxableLine {
  variantId: string | null;
  name: string;
  sku?: string | null;
  unit: Unit;
  quantity: Quantity;
  unitPrice: Centavos;
  discount: Centavos;
  surcharge: Centavos;
}

/** Drops every other property, so that costs never reach a document, nor one's rounding another. */
export function toDocumentLine(line: DocumentLine): DocumentLine {
  const { variantId, name, unit, quantity, unitPrice, discount, surcharge, total, vatRate } = line;
  const sku = line.sku ?? null;
  return { variantId, name, sku, unit, quantity, unitPrice, discount, surcharge, total, vatRate };
}
