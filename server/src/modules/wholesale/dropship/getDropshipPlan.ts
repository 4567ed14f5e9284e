import { pick, sumBy, uniqBy } from 'es-toolkit';
import type { DropshipPlan } from '@persiana/contracts/wholesaleSchemas';
import type { OrderLine } from '@persiana/domain/orders/order';
import type { Scope } from '../../../db/scope';
import { sql } from '../../../db/sql';
import type { RequestContext } from '../../../http/context';
import type { Reply } from '../../../http/route';
import { getAvailableStock, getPermittedOrder, type Order } from '../../orders';
import { listShipments, toSupplierOrderSummary } from '../crossing/readSupplierOrders';
import { listActiveSupplierAccess, type SupplierAccess } from '../crossing/supplierAccess';
import { listOfferedVariants } from '../crossing/supplierCatalog';

/** The lines of an open order that no supplier is shipping, one per variant. */
export async function listUnsentLines(scope: Scope, order: Order): Promise<OrderLine[]> {
  if (order.status === 'cancelled' || order.saleId) return [];
  const sentVariantIds = (await listShipments(scope, order.id))
    .filter(({ status }) => status !== 'cancelled')
    .flatMap(({ sourceVariantIds }) => sourceVariantIds);
  const lines = order.lines.filter(({ variantId }) => !sentVariantIds.includes(variantId));
  return uniqBy(lines, ({ variantId }) => variantId).map((first) => ({
    ...first,
    quantity: sumBy(lines, (line) => (line.variantId === first.variantId ? line.quantity : 0)),
  }));
}

/** Those of `lines` that the supplier offers, each with the supplier's variant. */
export async function attachSupplierVariants(
  scope: Scope,
  access: SupplierAccess,
  lines: OrderLine[],
) {
  const links = await scope.query<{ variantId: string; supplierVariantId: string }>(sql`
    SELECT variant_id, supplier_variant_id FROM variant_links
    WHERE business_id = ${scope.businessId} AND affiliation_id = ${access.affiliationId}
      AND variant_id = ANY (${lines.map(({ variantId }) => variantId)}::uuid[])`);
  if (links.length === 0) return [];
  const ownVariantIds = new Map(links.map((link) => [link.supplierVariantId, link.variantId]));
  const variants = await listOfferedVariants(scope, access, [...ownVariantIds.keys()]);
  return lines.flatMap((line) => {
    const supplierVariant = variants.find(({ id }) => ownVariantIds.get(id) === line.variantId);
    return supplierVariant ? { ...line, supplierVariant } : [];
  });
}

async function listOffers(
  scope: Scope,
  order: Order,
  unsentLines: OrderLine[],
): Promise<DropshipPlan['offers']> {
  if (order.delivery.method === 'pickup' || unsentLines.length === 0) return [];
  const ownStock = await getAvailableStock(scope, order);
  const isShort = ({ variantId, quantity }: OrderLine) =>
    order.status === 'new' && quantity > (ownStock.get(variantId) ?? 0);

  const offers = [];
  for (const access of await listActiveSupplierAccess(scope)) {
    if (!access.acceptsDropship) continue;
    const lines = (await attachSupplierVariants(scope, access, unsentLines)).map((line) => ({
      ...pick(line, ['variantId', 'name', 'unit', 'quantity']),
      ...pick(line.supplierVariant, ['available', 'unitPrice']),
      isSuggested: line.isDropship || isShort(line),
    }));
    if (lines.length > 0)
      offers.push({ ...pick(access, ['affiliationId', 'supplierName']), lines });
  }
  return offers;
}

export async function getDropshipPlan(
  context: RequestContext,
  { orderId }: { orderId: string },
): Promise<Reply<DropshipPlan>> {
  const order = await getPermittedOrder(context, orderId);
  const unsentLines = await listUnsentLines(context, order);
  return {
    offers: await listOffers(context, order, unsentLines),
    supplierOrders: (await listShipments(context, orderId)).map(toSupplierOrderSummary),
    hasUnsentLines: unsentLines.some((line) => line.isDropship),
  };
}
