import { MAX_AMOUNT, MONEY_SCALE, type Centavos } from '../numbers/money';
import { applyRate, FULL_RATE, type Rate } from '../numbers/rate';
import { quoteValue, RowError } from '../spreadsheets/rowIssues';
import { VAT_BASIS_POINTS, type VatRate } from '../tax/vat';
import type { ImportedVariant } from './importedProduct';
import type { ReadingRules } from './productQuestions';
import { readAmount, type ProductRecord } from './readOptionalCells';

const FOREIGN_CURRENCY = /usd|u\$|us\$|d[oó]l|eur|€/i;
const MISSING_PRICE_REASON = 'Falta el precio.';

function readRetailPrice(record: ProductRecord): Centavos {
  const text = record.getText('price');
  if (text === '') throw new RowError(MISSING_PRICE_REASON);
  const price = record.getNumber('price', MONEY_SCALE);
  const subject = `El precio ${quoteValue(text)}`;
  if (price === null) throw new RowError(`${subject} no es un importe en pesos.`);
  if (price <= 0) throw new RowError(`${subject} tiene que ser mayor que cero.`);
  if (price > MAX_AMOUNT) throw new RowError(`${subject} es demasiado grande.`);
  return price;
}

function addVat(netPrice: Centavos, rate: Rate): Centavos {
  const price = applyRate(netPrice, FULL_RATE + rate);
  if (price > MAX_AMOUNT) throw new RowError('El precio con IVA es demasiado grande.');
  return price;
}

/** The prices of a row, of which there is at least one. Throws `RowError`. */
export function readPrices(
  record: ProductRecord,
  { priceColumns }: ReadingRules,
  vatRate: VatRate,
) {
  const currency = record.getText('currency');
  if (FOREIGN_CURRENCY.test(currency)) {
    throw new RowError(`El precio está en ${quoteValue(currency)}. Pasalo a pesos.`);
  }

  const prices: Pick<ImportedVariant, 'price' | 'listPrices'> = {};
  for (const { field, listName, addsVat } of priceColumns) {
    const amount = listName ? readAmount(record, field) : readRetailPrice(record);
    if (amount === undefined) continue;
    const price = addsVat ? addVat(amount, VAT_BASIS_POINTS[vatRate]) : amount;
    if (listName) prices.listPrices = { ...prices.listPrices, [listName]: price };
    else prices.price = price;
  }
  if (!prices.price && !prices.listPrices) throw new RowError(MISSING_PRICE_REASON);
  return prices;
}
