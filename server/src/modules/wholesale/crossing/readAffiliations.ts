import { omit } from 'es-toolkit';
import type {
  AffiliatedSupplier,
  ListedSupplier,
  Reseller,
} from '@persiana/contracts/wholesaleSchemas';
import { buildPage, buildPageClause } from '../../../db/paging';
import type { Scope } from '../../../db/scope';
import { buildSearchFilter, sql, type Sql } from '../../../db/sql';
import { createNotFoundError } from '../../../http/errors';
import type { Reply } from '../../../http/route';

interface PageInput {
  cursor?: string;
}

const RESELLER_SORT_KEY = sql`
  array_position(ARRAY['pending', 'active', 'ended', 'declined'], a.status) || lower(b.name)`;

function buildSortedPage<Row extends { id: string; sortKey: string }>(rows: Row[]) {
  const { items, nextCursor } = buildPage(rows, (row) => row.sortKey);
  return { items: items.map((row) => omit(row, ['sortKey'])), nextCursor };
}

export async function searchListedSuppliers(
  scope: Scope,
  { search, cursor }: PageInput & { search?: string },
) {
  return buildSortedPage(
    await scope.query<ListedSupplier & { sortKey: string }>(sql`
      SELECT id, code, name, description, search_text AS sort_key FROM supplier_profiles
      WHERE is_listed AND business_id <> ${scope.businessId} ${buildSearchFilter(sql`search_text`, search)}
      ${buildPageClause(cursor, { columns: [sql`search_text`, sql`id`], type: 'text', direction: 'ASC' })}`),
  );
}

export async function listResellers(scope: Scope, { cursor }: PageInput) {
  return buildSortedPage(
    await scope.query<Reply<Reseller> & { sortKey: string }>(sql`
      SELECT a.id, a.status, a.requested_at, a.contact_email, a.message, a.price_list_id, a.version,
        b.name, b.cuit, ${RESELLER_SORT_KEY} AS sort_key,
        (SELECT json_build_object('id', id, 'name', name, 'balance', balance, 'creditLimit', credit_limit)
          FROM customers WHERE id = coalesce(a.customer_id, (
            SELECT id FROM customers WHERE business_id = a.supplier_id AND cuit = b.cuit AND NOT is_archived
            ORDER BY id LIMIT 1))) AS customer
      FROM affiliations a JOIN businesses b ON b.id = a.reseller_id
      WHERE a.supplier_id = ${scope.businessId}
      ${buildPageClause(cursor, { columns: [RESELLER_SORT_KEY, sql`a.id`], type: 'text', direction: 'ASC' })}`),
  );
}

function selectSuppliers(scope: Scope, clause: Sql) {
  return scope.query<Reply<AffiliatedSupplier>>(sql`
    SELECT a.id, a.status, a.requested_at, p.name, p.code,
      (SELECT json_build_object('balance', balance, 'creditLimit', credit_limit,
          'minimumOrder', p.minimum_order, 'acceptsDropship', p.accepts_dropship)
        FROM customers WHERE id = a.customer_id AND a.status = 'active') AS terms,
      (SELECT count(DISTINCT v.product_id) FROM variant_links l
        JOIN variants v ON v.id = l.variant_id AND NOT v.is_archived
        JOIN products ON products.id = v.product_id AND NOT products.is_archived
        WHERE a.status IN ('ended', 'declined') AND l.affiliation_id = a.id
          AND l.markup_rate IS NOT NULL) AS orphaned_product_count
    FROM affiliations a JOIN supplier_profiles p ON p.business_id = a.supplier_id
    WHERE a.reseller_id = ${scope.businessId} ${clause}`);
}

export async function listAffiliatedSuppliers(scope: Scope, { cursor }: PageInput) {
  const clause = buildPageClause(cursor, {
    columns: [sql`p.name`, sql`a.id`],
    type: 'text',
    direction: 'ASC',
  });
  return buildPage(await selectSuppliers(scope, clause), (supplier) => supplier.name);
}

export async function getAffiliatedSupplier(
  scope: Scope,
  { affiliationId }: { affiliationId: string },
) {
  const [supplier] = await selectSuppliers(scope, sql`AND a.id = ${affiliationId}`);
  if (!supplier) throw createNotFoundError();
  return supplier;
}
