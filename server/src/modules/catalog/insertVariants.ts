import { groupBy } from 'es-toolkit';
import { getBarcodeKey } from '@persiana/domain/catalog/barcode';
import { formatVariantName, type VariantAttributes } from '@persiana/domain/catalog/variantName';
import type { Centavos } from '@persiana/domain/numbers/money';
import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';
import { recordAudit, type AuditEvent } from '../audit';
import { lockProducts } from './lockProducts';
import { reindexProducts } from './reindexProducts';

export interface NewVariant {
  id: string;
  attrs: VariantAttributes;
  barcode: string | null;
  price: Centavos;
}

/** Starts its writes at once, so that they travel with those that the caller starts beside it. */
export async function writeNewVariants(
  scope: TransactionScope,
  products: readonly { id: string; name: string; variants: NewVariant[] }[],
): Promise<void> {
  const rows = products.flatMap((product) =>
    product.variants.map(({ id, attrs, barcode, price }) => ({
      id,
      productId: product.id,
      attrs,
      barcode,
      barcodeKey: barcode && getBarcodeKey(barcode),
      price,
    })),
  );
  const auditEvents = products.flatMap(({ name, variants }) =>
    variants.map(({ id, attrs, price }): AuditEvent => ({
      action: 'create',
      entity: 'price',
      entityId: id,
      label: formatVariantName(name, attrs),
      after: { price },
    })),
  );
  await Promise.all([scope.insert('variants', rows), recordAudit(scope, auditEvents)]);
}

/** Adds variants to existing products in a fixed number of statements. */
export async function insertVariants(
  scope: TransactionScope,
  variants: readonly (NewVariant & { productId: string })[],
): Promise<void> {
  if (variants.length === 0) return;
  const variantsByProduct = groupBy(variants, ({ productId }) => productId);
  const productIds = Object.keys(variantsByProduct);
  await lockProducts(scope, productIds);
  const products = await scope.query<{ id: string; name: string }>(
    sql`SELECT id, name FROM products WHERE id = ANY (${productIds}::uuid[])`,
  );
  await writeNewVariants(
    scope,
    products.map((product) => ({ ...product, variants: variantsByProduct[product.id] ?? [] })),
  );
  await reindexProducts(scope, productIds);
}
