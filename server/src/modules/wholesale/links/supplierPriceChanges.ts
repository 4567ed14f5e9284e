import { hash } from 'node:crypto';
import { keyBy } from 'es-toolkit';
import { supplierPriceChangeSchema } from '@persiana/contracts/wholesaleSchemas';
import { computeResalePrice } from '@persiana/domain/wholesale/resalePricing';
import type { Scope, TransactionScope } from '../../../db/scope';
import { sql } from '../../../db/sql';
import { createConflictError } from '../../../http/errors';
import { setPrices } from '../../catalog';
import { selectFollowingLinks } from '../crossing/readLinks';
import { listActiveSupplierAccess, type SupplierAccess } from '../crossing/supplierAccess';
import { listOfferedVariants } from '../crossing/supplierCatalog';

const PREVIEW_ROW_COUNT = 100;

async function listChangesOfSupplier(scope: Scope, access: SupplierAccess) {
  const links = await selectFollowingLinks(
    scope,
    sql`AND l.affiliation_id = ${access.affiliationId} ORDER BY sort_key, l.id`,
  );
  const variants = await listOfferedVariants(
    scope,
    access,
    links.map((link) => link.supplierVariantId),
  );
  const variantsById = keyBy(variants, (variant) => variant.id);
  return links.flatMap((link) => {
    const variant = variantsById[link.supplierVariantId];
    if (!variant || variant.unitPrice === link.supplierPrice) return [];
    const newPrice = computeResalePrice(variant, link.markupRate, access.vatConditions);
    return { ...link, newSupplierPrice: variant.unitPrice, newPrice };
  });
}

async function planPriceChanges(scope: Scope) {
  const changesBySupplier = [];
  for (const access of await listActiveSupplierAccess(scope)) {
    changesBySupplier.push(await listChangesOfSupplier(scope, access));
  }
  const changes = changesBySupplier.flat();
  const checksum = hash(
    'sha256',
    JSON.stringify(changes.map(({ id, newPrice }) => [id, newPrice])),
  );
  return { changes, checksum };
}

export async function listSupplierPriceChanges(scope: Scope) {
  const { changes, checksum } = await planPriceChanges(scope);
  const items = supplierPriceChangeSchema.array().parse(changes.slice(0, PREVIEW_ROW_COUNT));
  return { items, changeCount: changes.length, checksum };
}

export async function applySupplierPriceChanges(
  scope: TransactionScope,
  input: { checksum: string },
) {
  const { changes, checksum } = await planPriceChanges(scope);
  if (checksum !== input.checksum) {
    throw createConflictError(
      'prices_changed',
      'Los precios volvieron a cambiar. Revisalos antes de aplicarlos.',
    );
  }
  await setPrices(
    scope,
    changes.map(({ variantId, newPrice }) => ({ variantId, price: newPrice })),
  );
  await scope.execute(sql`
    UPDATE variant_links l SET supplier_price = c.price
    FROM unnest(${changes.map(({ id }) => id)}::uuid[],
      ${changes.map(({ newSupplierPrice }) => newSupplierPrice)}::bigint[]) AS c (id, price)
    WHERE l.id = c.id`);
  scope.publish('wholesale');
  return {};
}
