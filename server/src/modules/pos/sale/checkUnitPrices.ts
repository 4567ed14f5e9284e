import type { PriceList } from '@persiana/contracts/priceLists';
import type { SaleCommand } from '@persiana/contracts/pos';
import { formatMoney } from '@persiana/domain/numbers/money';
import { resolveListPrice, type VariantPrices } from '@persiana/domain/pricing/priceLists';
import { listPricesInForce } from '../../catalog';
import type { CommandLine } from './loadSaleInputs';
import type { SaleScope } from './saleScope';

export async function checkUnitPrices(
  scope: SaleScope,
  { priceListId, isHandedOver }: SaleCommand,
  lines: CommandLine[],
  priceLists: PriceList[],
): Promise<void> {
  const getListPrice = (line: VariantPrices) => resolveListPrice(line, priceListId, priceLists);
  const variants = lines
    .filter((line) => line.variantId !== null)
    .filter((line) => line.unitPrice !== getListPrice(line));
  if (variants.length === 0) return;

  const since = scope.oldestCacheAt;
  const formerPrices = await listPricesInForce(scope, { variants, priceListId, since });
  for (const line of variants) {
    const listPrice = formatMoney(getListPrice(line));
    if (isHandedOver) {
      const wasInForce = formerPrices.get(line.variantId)?.includes(line.unitPrice);
      scope.reportFinding(
        wasInForce ? 'price_changed' : 'unknown_price',
        `${line.name} se cobró a ${formatMoney(line.unitPrice)} y su precio es ${listPrice}.`,
      );
    } else {
      scope.reportFinding('price_changed', `El precio de ${line.name} cambió a ${listPrice}.`);
    }
  }
}
