import { keyBy } from 'es-toolkit';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { wholesaleApi } from '@persiana/contracts/wholesale';
import { formatMoney } from '@persiana/domain/numbers/money';
import { computeOrderTotal, type OrderDelivery } from '@persiana/domain/orders/order';
import { priceOrderLines } from '@persiana/domain/orders/priceOrderLines';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { assertWholeUnits } from '@persiana/domain/stock/assertWholeUnits';
import type { TransactionScope } from '../../../db/scope';
import { createConflictError } from '../../../http/errors';
import { recordAudit } from '../../audit';
import { createRemoteOrder } from '../crossing/remoteOrders';
import type { SupplierAccess } from '../crossing/supplierAccess';
import { listOfferedVariants } from '../crossing/supplierCatalog';
import { SupplierOrder } from '../models';

type Input = ParsedInputOf<typeof wholesaleApi.placeSupplierOrder>;

interface NewSupplierOrder extends Pick<Input, 'branchId' | 'lines' | 'expectedTotal' | 'note'> {
  delivery: OrderDelivery;
  source?: { orderId: string; variantIds: string[] };
}

/** A reseller pays its list's prices; the supplier's retail promotions do not apply. */
export async function priceSupplierLines(
  scope: TransactionScope,
  access: SupplierAccess,
  lines: Input['lines'],
) {
  const variants = await listOfferedVariants(
    scope,
    access,
    lines.map((line) => line.variantId),
  );
  const variantsById = keyBy(variants, (variant) => variant.id);
  const requestedLines = lines.map(({ variantId, quantity }, index) => {
    const variant = variantsById[variantId];
    if (!variant) {
      throw new RuleViolation(
        'not_offered',
        `${access.supplierName} ya no ofrece uno de los productos.`,
        `lines.${index}.variantId`,
      );
    }
    assertWholeUnits(variant, quantity, `lines.${index}.quantity`);
    return { ...variant, quantity };
  });
  return priceOrderLines(requestedLines, { promotions: [], paymentOption: null });
}

export async function createSupplierOrder(
  scope: TransactionScope,
  access: SupplierAccess,
  order: NewSupplierOrder,
) {
  const { businessId, transaction } = scope;
  const { affiliationId, supplierName, minimumOrder } = access;
  const { branchId, delivery, note, source } = order;
  const lines = await priceSupplierLines(scope, access, order.lines);
  const total = computeOrderTotal(lines, delivery.cost);
  if (total !== order.expectedTotal) {
    throw createConflictError(
      'prices_changed',
      `${supplierName} cambió sus precios: el total ahora es ${formatMoney(total)}.`,
    );
  }
  if (delivery.recipient && !access.acceptsDropship) {
    throw new RuleViolation(
      'dropship_refused',
      `${supplierName} no hace envíos directos a tus clientes.`,
    );
  }
  if (!delivery.recipient && total < minimumOrder) {
    throw new RuleViolation(
      'below_minimum_order',
      `El pedido mínimo de ${supplierName} es ${formatMoney(minimumOrder)}.`,
    );
  }

  const remoteOrderId = await createRemoteOrder(scope, access, { lines, delivery, note });
  const { id, sourceOrderId } = await SupplierOrder.create(
    {
      businessId,
      branchId,
      affiliationId,
      remoteOrderId,
      sourceOrderId: source?.orderId ?? null,
      sourceVariantIds: source?.variantIds ?? [],
    },
    { transaction },
  );
  const label = `Pedido a ${supplierName}`;
  await recordAudit(scope, [
    { action: 'create', entity: 'order', entityId: id, branchId, label, after: { total } },
  ]);
  scope.publish('wholesale', branchId);
  return { supplierOrderId: id, sourceOrderId };
}
