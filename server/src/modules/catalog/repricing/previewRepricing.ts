import type { RepricingPreview, RepricingRequest } from '@persiana/contracts/repricings';
import { formatVariantName } from '@persiana/domain/catalog/variantName';
import { computeUnitProfit, hasExcessiveRounding } from '@persiana/domain/pricing/repricing';
import type { RequestContext } from '../../../http/context';
import { planRepricing } from './planRepricing';

const LISTED_CHANGE_COUNT = 100;

export async function previewRepricing(
  context: RequestContext,
  request: RepricingRequest,
): Promise<RepricingPreview> {
  const { changes, missingCostCount, checksum } = await planRepricing(context, request);
  const profits = changes.map(({ variant, price }) =>
    computeUnitProfit({ ...variant, price }, context.business.vatCondition),
  );
  return {
    changeCount: changes.length,
    loweredCount: changes.filter(({ price, previousPrice }) => price < previousPrice).length,
    belowCostCount: profits.filter((profit) => profit !== null && profit < 0).length,
    missingCostCount,
    excessiveRoundingCount: changes.filter(({ variant, previousPrice }) =>
      hasExcessiveRounding(
        { ...variant, price: previousPrice },
        request.rule,
        context.business.vatCondition,
      ),
    ).length,
    firstChanges: changes
      .slice(0, LISTED_CHANGE_COUNT)
      .map(({ variant, priceList, ...prices }) => ({
        name: formatVariantName(variant.productName, variant.attrs),
        priceListName: priceList.name,
        ...prices,
      })),
    checksum,
  };
}
