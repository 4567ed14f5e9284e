import { UNIT_LABELS } from '../catalog/units';
import { formatAttributes } from '../catalog/variantName';
import { formatMoney } from '../numbers/money';
import { formatQuantityValue } from '../numbers/quantity';
import { quoteValue } from '../spreadsheets/rowIssues';
import { formatVatRate } from '../tax/vat';
import type { ProductUpdate, VariantUpdate } from './planUpdate';
import { getPriceListField } from './priceListFields';
import { formatFlag, getFieldLabel } from './productFields';

type Values = Required<ProductUpdate['values'] & VariantUpdate['values']>;
type Field = keyof Values;

const FORMATTERS: { [Key in Field]: (value: Values[Key]) => string } = {
  name: quoteValue,
  sku: quoteValue,
  barcode: quoteValue,
  description: quoteValue,
  category: quoteValue,
  brand: quoteValue,
  supplier: quoteValue,
  price: formatMoney,
  cost: formatMoney,
  stock: formatQuantityValue,
  minimum: formatQuantityValue,
  unit: (unit) => UNIT_LABELS[unit],
  vatRate: formatVatRate,
  isStoreVisible: formatFlag,
  isWholesaleVisible: formatFlag,
};

function formatValue<Key extends Field>(field: Key, value: Values[Key] | undefined): string {
  return value === undefined ? 'sin dato' : FORMATTERS[field](value);
}

function describeValues({
  current,
  values,
}: Record<'current' | 'values', Partial<Values>>): string[] {
  return (Object.keys(values) as Field[]).map(
    (field) =>
      `${getFieldLabel(field)}: de ${formatValue(field, current[field])} a ${formatValue(field, values[field])}`,
  );
}

function describeVariantUpdate(update: VariantUpdate): string[] {
  const { current, listPrices } = update;
  const listPriceLines = Object.entries(listPrices).map(
    ([listName, price]) =>
      `${getPriceListField(listName)}: de ${formatValue('price', current.listPrices?.[listName])} a ${formatMoney(price)}`,
  );
  const options = formatAttributes(current.attrs);
  return [...describeValues(update), ...listPriceLines].map((line) =>
    options ? `${options} · ${line}` : line,
  );
}

/** One line for each change, such as "Precio de venta: de $ 1.000,00 a $ 1.200,00". */
export function describeUpdate(update: ProductUpdate): string[] {
  return [
    ...describeValues(update),
    ...update.variantUpdates.flatMap(describeVariantUpdate),
    ...update.newVariants.map(({ attrs }) => `Variante nueva: ${formatAttributes(attrs)}`),
  ];
}
