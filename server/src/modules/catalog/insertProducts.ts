import { buildProductSearchText } from '@persiana/domain/catalog/productSearch';
import type { TransactionScope } from '../../db/scope';
import { writeNewVariants, type NewVariant } from './insertVariants';
import { createProductRowBuilder, type ProductFields } from './productFields';

interface NewProduct extends ProductFields {
  id: string;
  variants: NewVariant[];
}

/** Adds any number of products with their variants in a fixed number of statements. */
export async function insertProducts(scope: TransactionScope, products: NewProduct[]) {
  const buildRow = await createProductRowBuilder(scope, products);
  const rows = products.map((product) => ({
    ...buildRow(product),
    searchText: buildProductSearchText(product),
  }));
  await Promise.all([scope.insert('products', rows), writeNewVariants(scope, products)]);
  scope.publish('catalog');
}
