import { parseQuantity, type Quantity } from '../numbers/quantity';

export interface ProductQuery {
  term: string;
  quantity?: Quantity;
}

/** Splits an optional multiplier off what the cashier typed: "3*yerba" is three of "yerba". */
export function parseProductQuery(text: string): ProductQuery {
  const [, multiplier = '', term = ''] = /^\s*([\d.,]+)\s*\*(.*)$/.exec(text) ?? [];
  const quantity = parseQuantity(multiplier);
  return quantity ? { term: term.trim(), quantity } : { term: text.trim() };
}
