import { pick } from 'es-toolkit';
import type {
  SupplierOrderDetail,
  SupplierOrderSummary,
} from '@persiana/contracts/wholesaleSchemas';
import { formatDeliveryAddress } from '@persiana/domain/orders/order';
import { getOwnedRow } from '../../../db/model';
import { buildPage, buildPageClause } from '../../../db/paging';
import { createScope, type Scope } from '../../../db/scope';
import { sql, type Sql } from '../../../db/sql';
import { assertBranchAccess, type RequestContext } from '../../../http/context';
import { createNotFoundError } from '../../../http/errors';
import type { Reply } from '../../../http/route';
import { findSaleInvoice, renderDocumentAttachment } from '../../documents';
import { Order } from '../../orders';
import { SupplierOrder } from '../models';

type Summary = Reply<SupplierOrderSummary>;

export type SupplierOrderRow = Summary &
  Pick<SupplierOrder, 'sourceVariantIds' | 'reportedStatus'> &
  Pick<SupplierOrderDetail, 'trackingCode' | 'cancellationReason' | 'isAffiliationActive'>;

interface SupplierOrderKey {
  supplierOrderId: string;
}

function selectSupplierOrders(scope: Scope, clause: Sql) {
  return scope.query<SupplierOrderRow>(sql`
    SELECT s.id, s.affiliation_id, s.receipt_id, s.placed_at, s.source_variant_ids, s.reported_status,
      p.name AS supplier_name, a.status = 'active' AS is_affiliation_active,
      o.number, o.status, o.total, o.tracking_code, o.delivery->'recipient'->>'name' AS recipient_name,
      (SELECT note FROM order_events WHERE order_id = o.id AND kind = 'cancelled') AS cancellation_reason
    FROM supplier_orders s
    JOIN orders o ON o.id = s.remote_order_id
    JOIN affiliations a ON a.id = s.affiliation_id
    JOIN supplier_profiles p ON p.business_id = a.supplier_id
    WHERE s.business_id = ${scope.businessId} ${clause}`);
}

export function toSupplierOrderSummary(row: SupplierOrderRow): Summary {
  return pick(row, [
    'id',
    'affiliationId',
    'supplierName',
    'number',
    'status',
    'total',
    'recipientName',
    'receiptId',
    'placedAt',
  ]);
}

export async function listSupplierOrders(context: RequestContext, { cursor }: { cursor?: string }) {
  const rows = await selectSupplierOrders(
    context,
    sql`AND s.branch_id = ANY (${context.branchIds}::uuid[])
    ${buildPageClause(cursor, { columns: [sql`s.placed_at`, sql`s.id`], type: 'timestamptz', direction: 'DESC' })}`,
  );
  return buildPage(rows.map(toSupplierOrderSummary), (row) => row.placedAt);
}

/** The supplier orders that an inbox order was forwarded as, oldest first. */
export function listShipments(scope: Scope, sourceOrderId: string) {
  return selectSupplierOrders(scope, sql`AND s.source_order_id = ${sourceOrderId} ORDER BY s.id`);
}

async function loadRemoteOrder(context: RequestContext, supplierOrderId: string) {
  const supplierOrder = await getOwnedRow(context, SupplierOrder, supplierOrderId);
  assertBranchAccess(context, supplierOrder.branchId);
  const order = await Order.findByPk(supplierOrder.remoteOrderId, { rejectOnEmpty: true });
  const supplierScope = createScope(context.runtime, order.businessId);
  const invoice = order.saleId ? await findSaleInvoice(supplierScope, order.saleId) : null;
  const isIssued = invoice?.status === 'authorized' || invoice?.status === 'pending';
  return { supplierOrder, order, supplierScope, invoice: isIssued ? invoice : null };
}

export async function getSupplierOrder(
  context: RequestContext,
  { supplierOrderId }: SupplierOrderKey,
): Promise<Reply<SupplierOrderDetail>> {
  const { supplierOrder, order, invoice } = await loadRemoteOrder(context, supplierOrderId);
  const [row] = await selectSupplierOrders(context, sql`AND s.id = ${supplierOrderId}`);
  if (!row) throw createNotFoundError();
  return {
    ...toSupplierOrderSummary(row),
    ...pick(row, ['trackingCode', 'cancellationReason', 'isAffiliationActive']),
    branchId: supplierOrder.branchId,
    sourceOrderId: supplierOrder.sourceOrderId,
    address: formatDeliveryAddress(order.delivery),
    note: order.note,
    lines: order.lines.map((line) =>
      pick(line, ['variantId', 'name', 'unit', 'quantity', 'unitPrice', 'total']),
    ),
    invoice: invoice && pick(invoice, ['kind', 'letter', 'posNumber', 'number']),
  };
}

export async function getSupplierInvoicePdf(
  context: RequestContext,
  { supplierOrderId }: SupplierOrderKey,
) {
  const { supplierScope, invoice } = await loadRemoteOrder(context, supplierOrderId);
  if (!invoice) throw createNotFoundError('El proveedor todavía no facturó este pedido.');
  const { filename, content } = await renderDocumentAttachment(supplierScope, invoice.id);
  return { name: filename, base64: content.toString('base64') };
}
