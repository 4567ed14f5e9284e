import { stageProducts } from '../../../support/productImport';
import { defineBranchSample } from '../sample';

const products = [{ name: 'Yerba', variants: [{ row: 2, attrs: {}, price: 100, stock: 1000 }] }];

async function buildStagedInput({ shop }) {
  return { importId: await stageProducts(shop, products) };
}

export const startProductImport = defineBranchSample(({ shop }) => ({
  branchId: shop.branchId,
  batchCount: 1,
}));

export const uploadProductImportBatch = defineBranchSample(async ({ shop }) => ({
  ...(await buildStagedInput({ shop })),
  batchIndex: 0,
  products,
}));

export const previewProductImport = defineBranchSample(buildStagedInput);
export const commitProductImport = defineBranchSample(buildStagedInput);
export const getProductImportProgress = defineBranchSample(buildStagedInput);
export const exportProducts = defineBranchSample();
