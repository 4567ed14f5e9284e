import { createProduct } from '../../../support/products';
import { defineBranchSample, defineBusinessSample } from '../sample';

export const listLabelVariants = defineBranchSample();

export const generateBarcodes = defineBusinessSample(async ({ shop }) => ({
  variantIds: [(await createProduct(shop)).variantId],
}));

export const renderLabels = defineBusinessSample(async ({ shop }) => ({
  format: 'shelf',
  items: [{ variantId: (await createProduct(shop)).variantId, copyCount: 1 }],
}));
