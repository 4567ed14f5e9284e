import { chunk, pickBy } from 'es-toolkit';
import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';
import { recordAudit } from '../audit';
import { lockProducts } from './lockProducts';
import {
  createProductRowBuilder,
  PRODUCT_FIELD_COLUMNS,
  type ProductFields,
} from './productFields';
import { reindexProducts } from './reindexProducts';
import { WRITE_BATCH_SIZE } from './writeBatchSize';

type StoredProduct = Required<ProductFields> & { id: string };

/** An absent field keeps its value. */
type ProductUpdate = Partial<ProductFields> & { id: string };

async function listEffectiveChanges(scope: TransactionScope, updates: readonly ProductUpdate[]) {
  const updatesById = new Map<string, Partial<StoredProduct>>(
    updates.map((update) => [update.id, update]),
  );
  const products = await scope.query<StoredProduct>(sql`
    SELECT p.id, ${PRODUCT_FIELD_COLUMNS} FROM products p
    WHERE p.id = ANY (${[...updatesById.keys()]}::uuid[])`);
  return products.flatMap((stored) => {
    const after = pickBy(
      updatesById.get(stored.id) ?? {},
      (value, field) => field in stored && value !== undefined && value !== stored[field],
    );
    if (Object.keys(after).length === 0) return [];
    const before = pickBy(stored, (_value, field) => field in after);
    return { product: { ...stored, ...after }, before, after };
  });
}

async function writeProducts(scope: TransactionScope, products: StoredProduct[]): Promise<void> {
  const buildRow = await createProductRowBuilder(scope, products);
  const rows = products.map(buildRow);
  const listValues = (key: keyof ReturnType<typeof buildRow>) => rows.map((row) => row[key]);
  await scope.execute(sql`
    UPDATE products p SET name = c.name, sku = c.sku, description = c.description,
      category_id = c.category_id, brand_id = c.brand_id, supplier_id = c.supplier_id,
      unit = c.unit, cost = c.cost, vat_rate = c.vat_rate, is_store_visible = c.is_store_visible,
      is_wholesale_visible = c.is_wholesale_visible, is_archived = c.is_archived,
      version = version + 1
    FROM unnest(
      ${listValues('id')}::uuid[], ${listValues('name')}::text[], ${listValues('sku')}::text[],
      ${listValues('description')}::text[], ${listValues('categoryId')}::uuid[],
      ${listValues('brandId')}::uuid[], ${listValues('supplierId')}::uuid[],
      ${listValues('unit')}::text[], ${listValues('cost')}::bigint[], ${listValues('vatRate')}::text[],
      ${listValues('isStoreVisible')}::boolean[], ${listValues('isWholesaleVisible')}::boolean[],
      ${listValues('isArchived')}::boolean[]
    ) AS c (id, name, sku, description, category_id, brand_id, supplier_id, unit, cost, vat_rate,
      is_store_visible, is_wholesale_visible, is_archived)
    WHERE p.id = c.id`);
}

async function applyBatch(
  scope: TransactionScope,
  updates: readonly ProductUpdate[],
): Promise<void> {
  await lockProducts(
    scope,
    updates.map(({ id }) => id),
  );
  const changes = await listEffectiveChanges(scope, updates);
  if (changes.length === 0) return;

  await writeProducts(
    scope,
    changes.map(({ product }) => product),
  );
  await recordAudit(
    scope,
    changes.map(({ product, before, after }) => ({
      action: 'update',
      entity: 'product',
      entityId: product.id,
      label: product.name,
      before,
      after,
    })),
  );
  const renamed = changes.filter(({ after }) => 'name' in after || 'sku' in after);
  await reindexProducts(
    scope,
    renamed.map(({ product }) => product.id),
  );
  scope.publish('catalog');
}

/** Changes any number of products with set-based statements, and audits what differs. */
export async function updateProducts(
  scope: TransactionScope,
  updates: readonly ProductUpdate[],
): Promise<void> {
  for (const batch of chunk(updates, WRITE_BATCH_SIZE)) await applyBatch(scope, batch);
}
