import { imagesApi } from '@persiana/contracts/images';
import { productsApi } from '@persiana/contracts/products';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import { getBusinessDate, shiftDate } from '@persiana/domain/time';
import type { DemoShop } from './createDemoShop';
import { DEMO_CATEGORIES, type DemoProduct } from './demoProducts';
import { renderPicture } from './productPictures';

const COST_PERCENTAGE = 55;
const MINIMUM_STOCK = 5 * ONE_UNIT;

function buildDefinition(shop: DemoShop, [name, pesos, unitCount, , details = {}]: DemoProduct) {
  const { barcode, unit, vatRate, sizes, daysToExpiry } = details;
  const lot = daysToExpiry
    ? { batchCode: `L-${400 + daysToExpiry}`, expiry: shiftDate(getBusinessDate(), daysToExpiry) }
    : {};
  const quantity = unitCount * ONE_UNIT;
  const stock = [
    { branchId: shop.mainBranchId, quantity, minimum: MINIMUM_STOCK, ...lot },
    { branchId: shop.secondBranchId, quantity: quantity / 2, minimum: MINIMUM_STOCK, ...lot },
  ];
  const price = pesos * 100;
  const variants = sizes?.map((Talle) => ({ attrs: { Talle }, price, stock })) ?? [
    { barcode, price, stock },
  ];
  return {
    name,
    unit,
    vatRate,
    cost: pesos * COST_PERCENTAGE,
    isStoreVisible: true,
    isWholesaleVisible: unit !== 'kg',
    variants,
  };
}

export async function seedCatalog(shop: DemoShop): Promise<void> {
  const definitions = await Promise.all(
    DEMO_CATEGORIES.flatMap(({ products, background, ...sharedFields }) =>
      products.map(async (product) => {
        const [, , , drawing] = product;
        const content = await renderPicture(drawing, background);
        const image = await shop.admin.call(imagesApi.uploadImage, {
          content,
          isProductPhoto: true,
        });
        return { ...buildDefinition(shop, product), ...sharedFields, imageIds: [image.id] };
      }),
    ),
  );
  // One at a time, so that the catalog has the same order in every run.
  for (const [index, definition] of definitions.entries()) {
    await shop.admin.call(productsApi.createProduct, { ...definition, sku: `ART-${101 + index}` });
  }
}
