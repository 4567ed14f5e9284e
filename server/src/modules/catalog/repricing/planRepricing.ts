import { hash } from 'node:crypto';
import type { PriceList } from '@persiana/contracts/priceLists';
import type { RepricingRequest } from '@persiana/contracts/repricings';
import type { CatalogEntry } from '@persiana/contracts/sync';
import { MAX_AMOUNT, type Centavos } from '@persiana/domain/numbers/money';
import { resolveListPrice } from '@persiana/domain/pricing/priceLists';
import { computeNewPrice } from '@persiana/domain/pricing/repricing';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { sql } from '../../../db/sql';
import type { RequestContext } from '../../../http/context';
import { LIST_PRICES } from '../catalogEntryColumns';
import { getPriceList, listPriceListRules } from '../prices/listPriceListRules';
import { buildSelectionCondition } from '../productFilters';
import { PRODUCT_SORT_KEY } from '../productQueries';

type SelectedVariant = Pick<
  CatalogEntry,
  'variantId' | 'productName' | 'attrs' | 'vatRate' | 'price' | 'listPrices'
> & { cost: Centavos | null };

interface PlannedChange {
  variant: SelectedVariant;
  priceList: PriceList;
  previousPrice: Centavos;
  price: Centavos;
}

/** The prices that a request changes, by product name. Equal plans have equal checksums. */
export async function planRepricing(context: RequestContext, request: RepricingRequest) {
  const { selection, rule } = request;
  const priceLists = await listPriceListRules(context);
  const targetList = getPriceList(priceLists, request.priceListId);
  const includesOwnPrices =
    request.includesOtherLists && targetList.kind === 'retail' && rule.method !== 'markup';
  const variants = await context.query<SelectedVariant>(sql`
    SELECT v.id AS variant_id, p.name AS product_name, v.attrs, p.vat_rate, p.cost, v.price,
      ${LIST_PRICES} AS list_prices
    FROM products p JOIN variants v ON v.product_id = p.id AND NOT v.is_archived
    WHERE ${buildSelectionCondition(context, selection)} ORDER BY ${PRODUCT_SORT_KEY}, v.id`);

  const changes: PlannedChange[] = [];
  let missingCostCount = 0;
  for (const variant of variants) {
    const affectedLists = priceLists.filter(
      ({ id }) => id === targetList.id || (includesOwnPrices && id in variant.listPrices),
    );
    for (const priceList of affectedLists) {
      const previousPrice = resolveListPrice(variant, priceList.id, priceLists);
      const price = computeNewPrice(
        { ...variant, price: previousPrice },
        rule,
        context.business.vatCondition,
      );
      if (price === null) missingCostCount += 1;
      else if (price !== previousPrice) changes.push({ variant, priceList, previousPrice, price });
    }
  }

  const excessive = changes.find(({ price }) => price > MAX_AMOUNT);
  if (excessive) {
    const message = `El precio de ${excessive.variant.productName} superaría el máximo admitido.`;
    throw new RuleViolation('price_too_high', message, 'rule.rate');
  }
  const content = changes.map(
    ({ variant, priceList, price }) => variant.variantId + priceList.id + price,
  );
  return { targetList, changes, missingCostCount, checksum: hash('sha256', content.join()) };
}
