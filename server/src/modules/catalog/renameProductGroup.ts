import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { productsApi } from '@persiana/contracts/products';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { normalizeText } from '@persiana/domain/text/search';
import type { TransactionScope } from '../../db/scope';
import { sql } from '../../db/sql';
import { createNotFoundError } from '../../http/errors';
import { recordAudit } from '../audit';
import { lockProducts } from './lockProducts';

type Input = ParsedInputOf<typeof productsApi.renameProductGroup>;

const GROUP_TABLES = {
  category: { table: sql`categories`, productColumn: sql`category_id` },
  brand: { table: sql`brands`, productColumn: sql`brand_id` },
};

/** Throws if another group with products has `name`. An unused one gives up its unique key. */
async function claimName(scope: TransactionScope, { kind, groupId, name }: Input): Promise<void> {
  const { table, productColumn } = GROUP_TABLES[kind];
  const [duplicate] = await scope.query<{ id: string; isUsed: boolean }>(sql`
    SELECT id, EXISTS (
      SELECT 1 FROM products WHERE business_id = g.business_id AND ${productColumn} = g.id
    ) AS is_used
    FROM ${table} g
    WHERE business_id = ${scope.businessId} AND normalized_name = ${normalizeText(name)}
      AND id <> ${groupId}`);
  if (!duplicate) return;
  if (duplicate.isUsed) {
    const message = 'Ya hay otra con ese nombre, en productos activos o archivados.';
    throw new RuleViolation('duplicate_name', message, 'name');
  }
  // Not deleted, because a promotion or a store section may still hold its id.
  await scope.execute(sql`UPDATE ${table} SET normalized_name = id WHERE id = ${duplicate.id}`);
}

/** A product form holds group names, so one opened earlier would save the old name back. */
async function incrementProductVersions(scope: TransactionScope, { kind, groupId }: Input) {
  const products = await scope.query<{ id: string }>(sql`
    SELECT id FROM products
    WHERE business_id = ${scope.businessId} AND ${GROUP_TABLES[kind].productColumn} = ${groupId}`);
  const productIds = products.map(({ id }) => id);
  await lockProducts(scope, productIds);
  await scope.execute(sql`
    UPDATE products SET version = version + 1 WHERE id = ANY (${productIds}::uuid[])`);
}

/** The id stays, so promotions, segments and store sections keep applying. */
export async function renameProductGroup(scope: TransactionScope, input: Input) {
  const { kind, groupId, name } = input;
  const { table } = GROUP_TABLES[kind];
  await incrementProductVersions(scope, input);
  const [before] = await scope.query<{ name: string }>(sql`
    SELECT name FROM ${table} WHERE business_id = ${scope.businessId} AND id = ${groupId} FOR UPDATE`);
  if (!before) throw createNotFoundError();
  await claimName(scope, input);

  await scope.execute(sql`
    UPDATE ${table} SET name = ${name}, normalized_name = ${normalizeText(name)} WHERE id = ${groupId}`);
  await recordAudit(scope, [
    { action: 'update', entity: kind, entityId: groupId, label: name, before, after: { name } },
  ]);
  scope.publish('catalog');
  return {};
}
