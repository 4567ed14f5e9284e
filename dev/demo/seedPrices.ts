import type { InputOf } from '@persiana/contracts/core/endpoint';
import { priceListsApi } from '@persiana/contracts/priceLists';
import { productsApi } from '@persiana/contracts/products';
import { repricingsApi } from '@persiana/contracts/repricings';
import type { ContractClient } from '../apiClient';
import type { DemoShop } from './createDemoShop';

export async function applyRepricing(
  user: ContractClient,
  request: InputOf<typeof repricingsApi.previewRepricing>,
) {
  const { checksum } = await user.call(repricingsApi.previewRepricing, request);
  return user.call(repricingsApi.applyRepricing, { ...request, checksum });
}

/** Leaves the retail prices as `seedCatalog` set them. */
export async function seedPrices({ admin, manager }: DemoShop): Promise<void> {
  const wholesale = await admin.call(priceListsApi.createPriceList, {
    name: 'Mayorista',
    kind: 'wholesale',
    adjustmentRate: -1500,
  });
  await admin.call(priceListsApi.createPriceList, {
    name: 'Jubilados',
    adjustmentRate: -1000,
    isForCounter: true,
  });

  const { items } = await admin.call(productsApi.listCategories);
  const selectCategory = (name: string) => ({
    categoryId: items.find((item) => item.name === name)?.id,
  });
  const { id: repricingId } = await applyRepricing(manager, {
    selection: selectCategory('Bebidas'),
    rule: { method: 'raise', rate: 800, roundingStep: 5000 },
  });
  await manager.call(repricingsApi.undoRepricing, { repricingId });
  await applyRepricing(admin, {
    selection: selectCategory('Regalería'),
    priceListId: wholesale.id,
    rule: { method: 'markup', rate: 2500, roundingStep: 10_000 },
  });
}
