import { defineBranchSample, defineBusinessSample } from '../sample';

export const listProducts = defineBranchSample();

export const createProduct = defineBranchSample(({ shop }) => ({
  name: 'Yerba',
  variants: [{ price: 100, stock: [{ branchId: shop.branchId, quantity: 1000 }] }],
}));

export const searchVariants = defineBranchSample();
export const listCategories = defineBusinessSample();
export const listProductGroups = defineBusinessSample();
