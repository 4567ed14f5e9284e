/** The routes of the signed-in app, listed from the file names under `app/(main)`. */
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';

const ROUTE_DIRECTORY = 'app/(main)';

/** The record that a route shows: its parameter, its table and an optional SQL condition. */
const ROUTE_RECORDS = {
  '/campaigns/[campaignId]': ['campaignId', 'campaigns', "status = 'draft'"],
  '/campaigns/edit': ['campaignId', 'campaigns', "status = 'draft'"],
  '/crm/[opportunityId]': ['opportunityId', 'opportunities'],
  '/customers/[customerId]': ['customerId', 'customers', 'balance > 0'],
  '/customers/statement': ['customerId', 'customers', 'balance > 0'],
  '/documents/[documentId]': ['documentId', 'documents', "kind = 'invoice'"],
  // A queued sale exists only on its device, so this route redirects to the queue.
  '/offline/[saleId]': ['saleId', 'sales'],
  '/orders/[orderId]': ['orderId', 'orders', "status = 'new'"],
  '/orders/[orderId]/lines': ['orderId', 'orders', "status = 'new'"],
  '/products/[productId]': ['productId', 'products'],
  '/products/[productId]/edit': ['productId', 'products'],
  '/promotions/[promotionId]': ['promotionId', 'promotions'],
  '/purchasing/[receiptId]': ['receiptId', 'goods_receipts'],
  '/register/[registerId]': ['registerId', 'registers', "status <> 'open'"],
  '/register/[registerId]/close': ['registerId', 'registers', "status = 'open'"],
  '/sales/[saleId]': ['saleId', 'sales'],
  '/sales/refund': ['saleId', 'sales', "status = 'paid'"],
  '/stock/[variantId]': ['variantId', 'variants'],
  '/stock/counts/[countId]': ['countId', 'stock_counts'],
  '/transfers/[transferId]': ['transferId', 'transfers', "status = 'discrepancy'"],
  '/transfers/edit': ['transferId', 'transfers'],
  '/wholesale/orders/[supplierOrderId]': ['supplierOrderId', 'supplier_orders'],
  '/wholesale/orders/[supplierOrderId]/repeat': ['supplierOrderId', 'supplier_orders'],
  '/wholesale/suppliers/[affiliationId]': ['affiliationId', 'affiliations', "status = 'active'"],
  '/wholesale/suppliers/[affiliationId]/link': [
    'affiliationId',
    'affiliations',
    "status = 'active'",
  ],
};

/** Route patterns, such as "/products/[productId]/edit". */
export function listRoutes() {
  return readdirSync(ROUTE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replace('(tabs)/', '').replace(/\/?(index)?\.tsx$/, '')}`)
    .sort();
}

/** A record of the viewer's business, preferably the viewer's own, or else one of the branch. */
async function findRecordId(database, viewer, table, condition = 'true') {
  const { rows } = await database.query(`SELECT * FROM ${table} WHERE ${condition}`);
  const records = rows.filter((row) => (row.business_id ?? row.reseller_id) === viewer.businessId);
  assert.ok(records.length > 0, `The demo has no row in ${table} where ${condition}`);
  const ownRecord = records.find((row) => row.user_id === viewer.userId);
  const branchRecord = records.find((row) => row.branch_id === viewer.branchId);
  return (ownRecord ?? branchRecord ?? records[0]).id;
}

/** Fills in `route` from the demo data. `viewer` is `{ businessId, branchId, userId }`. */
export async function resolveRoutePath(database, viewer, route) {
  if (!(route in ROUTE_RECORDS)) {
    assert.ok(!route.includes('['), `ROUTE_RECORDS has no entry for ${route}`);
    return route;
  }
  const [parameter, table, condition] = ROUTE_RECORDS[route];
  const id = await findRecordId(database, viewer, table, condition);
  const segment = `[${parameter}]`;
  return route.includes(segment) ? route.replace(segment, id) : `${route}?${parameter}=${id}`;
}
