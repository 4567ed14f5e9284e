import { sumBy } from 'es-toolkit';
import { formatQuantityWithUnit, UNIT_SYMBOLS } from '@persiana/domain/catalog/units';
import { formatVariantName } from '@persiana/domain/catalog/variantName';
import { formatMoney } from '@persiana/domain/numbers/money';
import { resolveListPrice } from '@persiana/domain/pricing/priceLists';
import type { CounterData } from '@/hooks/pos/useCounterData';
import { i18n } from '@/i18n';
import type { VariantGroup } from '@/services/pos/catalogIndex';

/** The name, lowest price and stock of some variants of one product. */
export function describeVariants(
  variants: VariantGroup,
  data: CounterData,
  priceListId: string | null,
) {
  const [{ productName, attrs, unit }] = variants;
  const prices = variants.map((variant) => resolveListPrice(variant, priceListId, data.priceLists));
  const price = formatMoney(Math.min(...prices));
  const stock = sumBy(variants, ({ variantId }) => Math.max(0, data.getSellableStock(variantId)));
  const stockLabel =
    stock > 0
      ? i18n.t('pos:stock.left', { quantity: formatQuantityWithUnit(stock, unit) })
      : i18n.t('pos:stock.none');
  const isSingle = variants.length === 1;
  return {
    name: isSingle ? formatVariantName(productName, attrs) : productName,
    price: unit === 'unit' ? price : `${price}/${UNIT_SYMBOLS[unit]}`,
    detail:
      isSingle || stock === 0 ? stockLabel : i18n.t('pos:variantCount', { total: variants.length }),
    hasStock: stock > 0,
  };
}
