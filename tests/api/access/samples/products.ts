import { productsApi } from '@persiana/contracts/products';
import { uploadPicture } from '../../../support/images';
import { createProduct as addProduct } from '../../../support/products';
import { defineBranchSample, defineBusinessSample } from '../sample';

async function buildReference({ shop }) {
  return { productId: (await addProduct(shop)).id };
}

export const listProducts = defineBranchSample();
export const countProducts = defineBranchSample();
export const searchVariants = defineBranchSample();
export const listCategories = defineBusinessSample();
export const listProductGroups = defineBusinessSample();
export const getProduct = defineBusinessSample(buildReference);
export const listPriceChanges = defineBusinessSample(buildReference);

export const createProduct = defineBranchSample(async ({ shop }) => ({
  name: 'Yerba',
  imageIds: [await uploadPicture(shop)],
  variants: [{ price: 100, stock: [{ branchId: shop.branchId, quantity: 1000 }] }],
}));

export const editProduct = defineBranchSample(async ({ shop }) => {
  const { id, variantId } = await addProduct(shop);
  return {
    productId: id,
    version: 0,
    name: 'Remera',
    variants: [
      { variantId, attrs: { Talle: 'S' }, price: 100 },
      { attrs: { Talle: 'M' }, price: 100, stock: [{ branchId: shop.branchId, quantity: 1000 }] },
    ],
  };
});

export const setProductArchived = defineBusinessSample(async (fixture) => ({
  ...(await buildReference(fixture)),
  isArchived: true,
}));

export const renameProductGroup = defineBusinessSample(async ({ shop }) => {
  await addProduct(shop, { category: 'Almacén' });
  const [category] = (await shop.admin.call(productsApi.listCategories)).items;
  return { kind: 'category', groupId: category.id, name: category.name.toUpperCase() };
});

export const setProductVisibility = defineBranchSample(({ shop }) => ({
  branchId: shop.branchId,
  channel: 'store',
  isVisible: true,
}));
