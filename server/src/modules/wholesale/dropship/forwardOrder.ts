import { uniq } from 'es-toolkit';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { wholesaleApi } from '@persiana/contracts/wholesale';
import { assertWithinCreditLimit } from '@persiana/domain/accounts/creditLimit';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import type { TransactionScope } from '../../../db/scope';
import { assertBranchAccess, type CommandContext } from '../../../http/context';
import { getCustomer } from '../../customers';
import {
  findReceivedPayment,
  lockOrder,
  reassignOrderLines,
  recordOrderEvent,
  type Order,
} from '../../orders';
import { getSupplierAccess } from '../crossing/supplierAccess';
import { attachSupplierVariants, listUnsentLines } from './getDropshipPlan';
import { sendLinesToSupplier } from './sendLinesToSupplier';

/** The supplier collects nothing from the shopper, and its shipment makes the reseller's sale. */
async function assertIsForwardable(scope: TransactionScope, order: Order): Promise<void> {
  if (order.delivery.method === 'pickup') {
    throw new RuleViolation(
      'pickup_order',
      'Este pedido se retira en el local: no tiene dirección de entrega.',
    );
  }
  if (order.total === 0 || (await findReceivedPayment(scope, order))) return;
  if (order.paymentOption !== 'account' || !order.customerId) {
    throw new RuleViolation(
      'unpaid_order',
      'Registrá el pago antes de pedirle el envío al proveedor.',
    );
  }
  assertWithinCreditLimit(await getCustomer(scope, order.customerId), order.total);
}

export async function forwardOrder(
  context: CommandContext,
  input: ParsedInputOf<typeof wholesaleApi.forwardOrder>,
) {
  const { orderId, expectedTotal } = input;
  const variantIds = uniq(input.variantIds);
  const order = await lockOrder(context, orderId);
  assertBranchAccess(context, order.branchId);
  const access = await getSupplierAccess(context, input.affiliationId);

  const unsentLines = await listUnsentLines(context, order);
  const lines = await attachSupplierVariants(
    context,
    access,
    unsentLines.filter(({ variantId }) => variantIds.includes(variantId)),
  );
  if (lines.length < variantIds.length) {
    throw new RuleViolation(
      'invalid_transition',
      `Uno de los productos ya no se le puede pedir a ${access.supplierName}.`,
    );
  }
  await assertIsForwardable(context, order);

  return sendLinesToSupplier(context, access, order, { lines, expectedTotal, note: null });
}

export async function reserveUnsentLines(scope: TransactionScope, order: Order): Promise<void> {
  const lines = (await listUnsentLines(scope, order)).filter((line) => line.isDropship);
  if (lines.length === 0) {
    throw new RuleViolation(
      'invalid_transition',
      'Este pedido no tiene productos pendientes de un proveedor.',
    );
  }
  await reassignOrderLines(
    scope,
    order,
    lines.map(({ variantId }) => ({ variantId, dropshipCost: null })),
  );
  await recordOrderEvent(scope, order, { kind: 'dropship', note: 'Sale con stock propio' });
}
