import type { ProductDetail } from '@persiana/contracts/products';
import { buildGrid } from '@persiana/domain/catalog/variantGrid';
import { sql } from '../../db/sql';
import { isPermitted, type RequestContext } from '../../http/context';
import { createNotFoundError } from '../../http/errors';
import { LIST_PRICES } from './catalogEntryColumns';
import { PRODUCT_FIELD_COLUMNS } from './productFields';

export async function getProduct(
  context: RequestContext,
  { productId }: { productId: string },
): Promise<ProductDetail> {
  // One statement, so that `version` and the prices come from the same snapshot.
  const [product] = await context.query<ProductDetail>(sql`
    SELECT p.id, p.version, ${PRODUCT_FIELD_COLUMNS},
      ARRAY(SELECT image_id FROM product_photos WHERE product_id = p.id ORDER BY position) AS image_ids,
      (SELECT json_agg(json_build_object('variantId', v.id, 'attrs', v.attrs, 'barcode', v.barcode,
          'price', v.price, 'listPrices', ${LIST_PRICES}) ORDER BY v.id)
        FROM variants v WHERE v.product_id = p.id AND NOT v.is_archived) AS variants
    FROM products p WHERE p.id = ${productId} AND p.business_id = ${context.businessId}`);
  if (!product) throw createNotFoundError('No encontramos ese producto.');
  return {
    ...product,
    cost: isPermitted(context, 'costs.view') ? product.cost : null,
    variants: buildGrid(product.variants).variants,
  };
}
